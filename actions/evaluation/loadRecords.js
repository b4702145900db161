import { sort } from 'd3-array';
import { listEntries } from '../../db/entries';
import { listDrafts } from '../../db/entryDrafts';
import { countDosesByMedicine } from '../../db/evaluation';
import { listFindingsInRange } from '../../db/findings';
import { listMedicines } from '../../db/medicines';
import { listModules } from '../../db/modules';
import { getCurrentTemplate } from '../../db/templates';
import { getPrecedingRange } from '../../lib/evaluation/ranges';

/** Lists the modules in the order of the current templates, and the archived ones last. */
export async function listOrderedModules(connection) {
  const templates = [
    await getCurrentTemplate(connection, 'daily'),
    await getCurrentTemplate(connection, 'episode'),
  ];
  const activeIds = templates.flatMap((template) => template?.modules ?? []).map(({ id }) => id);
  return sort(await listModules(connection), ({ id }) =>
    activeIds.includes(id) ? activeIds.indexOf(id) : activeIds.length,
  );
}

/** Reads the records that the evaluation of range needs, which include the preceding range. */
export async function loadRecords(connection, range) {
  const bothRanges = { startDate: getPrecedingRange(range).startDate, endDate: range.endDate };
  const drafts = await listDrafts(connection, range);
  return {
    range,
    modules: await listOrderedModules(connection),
    entries: await listEntries(connection, bothRanges),
    findings: await listFindingsInRange(connection, bothRanges),
    draftDates: drafts.map((draft) => draft.date),
    medicines: await listMedicines(connection),
    doseCounts: await countDosesByMedicine(connection, range),
  };
}
