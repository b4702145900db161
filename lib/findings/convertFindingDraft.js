import { convertDraftInputs, convertDraftNumber } from '../diary/convertDraftInputs';

/**
 * Converts the editor's form to a stored draft, and back: see convertDraftNumber.
 * @param {import('./findingForm').FindingForm} form
 */
export function convertFindingDraft(form, modules, formatter) {
  return {
    ...form,
    inputs: convertDraftInputs(modules, form.inputs, formatter),
    labRows: form.labRows.map((row) => ({
      ...row,
      result: convertDraftNumber(row.result, formatter),
      refLow: convertDraftNumber(row.refLow, formatter),
      refHigh: convertDraftNumber(row.refHigh, formatter),
    })),
  };
}
