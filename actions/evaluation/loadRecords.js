import { countDosesByMedicine } from '../../db/doses';
import { listEntries, listEntryAnswers } from '../../db/entries';
import { listDrafts } from '../../db/entryDrafts';
import { listEpisodeSpans, listFindingsInRange } from '../../db/findings';
import { listMedicines } from '../../db/medicines';
import { listOrderedModules } from '../../db/templates';
import { awaitProperties } from '../../lib/awaitProperties';
import { getPrecedingRange } from '../../lib/dateRanges';
import { EPISODE_MODULE_KEYS } from '../../lib/evaluation/dayStates';

/** @returns {Promise<import('../../lib/evaluation/evaluateRecords').Records>} */
export function loadRecords(connection, range) {
  const precedingRange = getPrecedingRange(range);
  return awaitProperties({
    range,
    modules: listOrderedModules(connection),
    entries: listEntries(connection, range),
    findings: listFindingsInRange(connection, range),
    preceding: awaitProperties({
      entries: listEntryAnswers(connection, precedingRange, EPISODE_MODULE_KEYS),
      findings: listEpisodeSpans(connection, precedingRange),
    }),
    drafts: listDrafts(connection, range),
    medicines: listMedicines(connection),
    doseCounts: countDosesByMedicine(connection, range),
  });
}
