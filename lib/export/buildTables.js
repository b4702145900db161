import { sort } from 'd3-array';

import { getDraftValues } from '../diary/getDraftValues';
import { getLabFlag } from '../labs/getLabFlag';
import { getConditionLabel } from '../modules/conditions';
import { LIST_SEPARATOR, toValueCells } from './toValueCells';

/**
 * The cells are created row by row, so that a long table can be serialized in batches.
 * docs/csv-format.md lists the columns.
 * @typedef {{header: string[], records: object[], toRow: (record: object) => unknown[]}} Table
 */

function listModulesOfScope(modules, scope) {
  return modules.filter((module) => module.scope === scope);
}

/** A date with a saved entry has its saved values, also while it has unsaved changes. */
function buildEntryTable({ entries, drafts, modules, formatter }) {
  const dailyModules = listModulesOfScope(modules, 'daily');
  const savedDates = new Set(entries.map((entry) => entry.date));
  const draftDays = drafts
    .filter((draft) => !savedDates.has(draft.date))
    .map((draft) => ({
      ...draft,
      status: 'draft',
      values: getDraftValues(draft, dailyModules, formatter),
    }));
  return {
    header: ['date', 'status', ...dailyModules.map((module) => module.key), 'note'],
    records: sort([...entries, ...draftDays], (day) => day.date),
    toRow: ({ date, status = 'done', values, note }) => [
      date,
      status,
      ...toValueCells(dailyModules, values),
      note,
    ],
  };
}

function buildFindingTable({ findings, modules }) {
  const detailModules = listModulesOfScope(modules, 'episode');
  return {
    header: [
      ...['id', 'type', 'title', 'start', 'end', 'ongoing', 'severity', 'count'],
      ...detailModules.map((module) => module.key),
      ...['photo_count', 'description'],
    ],
    records: findings,
    toRow: (finding) => [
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
    ],
  };
}

function buildLabValueTable({ findings }) {
  return {
    header: [
      ...['finding_id', 'start', 'name', 'comparator', 'value', 'unit'],
      ...['ref_low', 'ref_high', 'flag'],
    ],
    records: findings.flatMap((finding) =>
      finding.labValues.map((labValue) => ({ finding, labValue })),
    ),
    toRow: ({ finding, labValue }) => [
      finding.id,
      finding.startAt,
      labValue.name,
      labValue.comparator,
      labValue.value,
      labValue.unit,
      labValue.refLow,
      labValue.refHigh,
      getLabFlag(labValue),
    ],
  };
}

function buildMedicineTable({ medicines }) {
  return {
    header: [
      'medicine_id',
      'name',
      'kind',
      'amount',
      'unit',
      'frequency',
      'start_date',
      'end_date',
    ],
    records: medicines.flatMap((medicine) =>
      medicine.dosages.map((dosage) => ({ medicine, dosage })),
    ),
    toRow: ({ medicine, dosage }) => [
      medicine.id,
      medicine.name,
      medicine.kind,
      dosage.amount,
      dosage.unit,
      dosage.frequency,
      dosage.startDate,
      dosage.endDate,
    ],
  };
}

function buildDoseTable({ doses }) {
  return {
    header: ['taken_at', 'medicine_id', 'name', 'amount', 'unit', 'lot_number', 'finding_id'],
    records: doses,
    toRow: (dose) => [
      dose.takenAt,
      dose.medicineId,
      dose.medicineName,
      dose.amount,
      dose.unit,
      dose.lotNumber,
      dose.findingId,
    ],
  };
}

function buildModuleTable({ modules }) {
  return {
    header: ['key', 'scope', 'label', 'type', 'unit', 'min', 'max', 'options', 'archived'],
    records: modules,
    toRow: (module) => [
      module.key,
      module.scope,
      module.label,
      module.fieldType,
      module.fieldType === 'duration' ? 'min' : module.unit,
      module.min,
      module.max ?? module.maxMinutes,
      module.options.map((option) => option.label).join(LIST_SEPARATOR),
      module.isArchived,
    ],
  };
}

function buildProfileTable({ profile, settings, t }) {
  return {
    header: ['name', 'condition', 'birth_year_range', 'questions'],
    records: [profile],
    toRow: () => [
      settings.patientName,
      getConditionLabel(profile, t),
      profile.birthYearRange,
      settings.reportQuestions.filter(Boolean).join(LIST_SEPARATOR),
    ],
  };
}

/**
 * By table name, which is also part of the file name. modules are described modules.
 * @type {Record<string, (diary: object) => Table>}
 */
export const TABLE_BUILDERS = {
  entries: buildEntryTable,
  findings: buildFindingTable,
  'lab-values': buildLabValueTable,
  medicines: buildMedicineTable,
  doses: buildDoseTable,
  modules: buildModuleTable,
  profile: buildProfileTable,
};
