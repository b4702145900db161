import { countDosesByMedicine } from '../../db/doses';
import { listEntries, listEntryAnswers } from '../../db/entries';
import { listDrafts } from '../../db/entryDrafts';
import { listEpisodeSpans, listFindingsInRange } from '../../db/findings';
import { listMedicines } from '../../db/medicines';
import { listOrderedModules } from '../../db/templates';
import { getPrecedingRange } from '../../lib/dateRanges';
import { EPISODE_MODULE_KEYS } from '../../lib/evaluation/dayStates';

/** @returns {Promise<import('../../lib/evaluation/evaluateRecords').Records>} */
export async function loadRecords(connection, range) {
  const precedingRange = getPrecedingRange(range);
  return {
    range,
    modules: await listOrderedModules(connection),
    entries: await listEntries(connection, range),
    findings: await listFindingsInRange(connection, range),
    preceding: {
      entries: await listEntryAnswers(connection, precedingRange, EPISODE_MODULE_KEYS),
      findings: await listEpisodeSpans(connection, precedingRange),
    },
    drafts: await listDrafts(connection, range),
    medicines: await listMedicines(connection),
    doseCounts: await countDosesByMedicine(connection, range),
  };
}
