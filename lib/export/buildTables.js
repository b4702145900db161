import { sort } from 'd3-array';

import { getDraftValues } from '../diary/getDraftValues';
import { getLabFlag } from '../labs/getLabFlag';
import { getConditionLabel } from '../modules/conditions';
import { LIST_SEPARATOR, toValueCells } from './toValueCells';

// Each function returns the header row, then the data rows. docs/csv-format.md lists the columns.

function listModulesOfScope(modules, scope) {
  return modules.filter((module) => module.scope === scope);
}

/** A date with a saved entry has its saved values, also while it has unsaved changes. */
function buildEntryTable({ entries, drafts, modules, formatter }) {
  const dailyModules = listModulesOfScope(modules, 'daily');
  const savedDates = new Set(entries.map((entry) => entry.date));
  const toRow = ({ date, note }, status, values) => [
    date,
    status,
    ...toValueCells(dailyModules, values),
    note,
  ];
  const rows = [
    ...entries.map((entry) => toRow(entry, 'done', entry.values)),
    ...drafts
      .filter((draft) => !savedDates.has(draft.date))
      .map((draft) => toRow(draft, 'draft', getDraftValues(draft, dailyModules, formatter))),
  ];
  return [
    ['date', 'status', ...dailyModules.map((module) => module.key), 'note'],
    ...sort(rows, ([date]) => date),
  ];
}

function buildFindingTable({ findings, modules }) {
  const detailModules = listModulesOfScope(modules, 'episode');
  return [
    [
      ...['id', 'type', 'title', 'start', 'end', 'ongoing', 'severity', 'count'],
      ...detailModules.map((module) => module.key),
      ...['photo_count', 'description'],
    ],
    ...findings.map((finding) => [
      finding.id,
      finding.type,
      finding.title,
      finding.startAt,
      finding.endAt,
      finding.isOngoing,
      finding.severity,
      finding.type === 'episode' ? finding.episodeCount : null,
      ...toValueCells(detailModules, finding.values),
      finding.attachments.length,
      finding.description,
    ]),
  ];
}

function buildLabValueTable({ findings }) {
  return [
    ['finding_id', 'start', 'name', 'comparator', 'value', 'unit', 'ref_low', 'ref_high', 'flag'],
    ...findings.flatMap((finding) =>
      finding.labValues.map((labValue) => [
        finding.id,
        finding.startAt,
        labValue.name,
        labValue.comparator,
        labValue.value,
        labValue.unit,
        labValue.refLow,
        labValue.refHigh,
        getLabFlag(labValue),
      ]),
    ),
  ];
}

function buildMedicineTable({ medicines }) {
  return [
    ['medicine_id', 'name', 'kind', 'amount', 'unit', 'frequency', 'start_date', 'end_date'],
    ...medicines.flatMap((medicine) =>
      medicine.dosages.map((dosage) => [
        medicine.id,
        medicine.name,
        medicine.kind,
        dosage.amount,
        dosage.unit,
        dosage.frequency,
        dosage.startDate,
        dosage.endDate,
      ]),
    ),
  ];
}

function buildDoseTable({ doses }) {
  return [
    ['taken_at', 'medicine_id', 'name', 'amount', 'unit', 'lot_number', 'finding_id'],
    ...doses.map((dose) => [
      dose.takenAt,
      dose.medicineId,
      dose.medicineName,
      dose.amount,
      dose.unit,
      dose.lotNumber,
      dose.findingId,
    ]),
  ];
}

function buildModuleTable({ modules }) {
  return [
    ['key', 'scope', 'label', 'type', 'unit', 'min', 'max', 'options', 'archived'],
    ...modules.map((module) => [
      module.key,
      module.scope,
      module.label,
      module.fieldType,
      module.fieldType === 'duration' ? 'min' : module.unit,
      module.min,
      module.max,
      module.options.map((option) => option.label).join(LIST_SEPARATOR),
      module.isArchived,
    ]),
  ];
}

function buildProfileTable({ profile, settings, t }) {
  return [
    ['name', 'condition', 'birth_year_range', 'questions'],
    [
      settings.patientName,
      getConditionLabel(profile, t),
      profile.birthYearRange,
      settings.reportQuestions.filter(Boolean).join(LIST_SEPARATOR),
    ],
  ];
}

/** By table name, which is also part of the file name. modules are described modules. */
export const TABLE_BUILDERS = {
  entries: buildEntryTable,
  findings: buildFindingTable,
  'lab-values': buildLabValueTable,
  medicines: buildMedicineTable,
  doses: buildDoseTable,
  modules: buildModuleTable,
  profile: buildProfileTable,
};
