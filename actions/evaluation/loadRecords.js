import { countDosesByMedicine } from '../../db/doses';
import { listEntries } from '../../db/entries';
import { listDrafts } from '../../db/entryDrafts';
import { listFindingsInRange } from '../../db/findings';
import { listMedicines } from '../../db/medicines';
import { listOrderedModules } from '../../db/templates';
import { getPrecedingRange } from '../../lib/dateRanges';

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
