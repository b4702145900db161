import { parseFieldInputs } from '../values/fieldInput';
import { convertDraftInputs } from './convertDraftInputs';

/** Returns the valid values of a draft by module ID. An invalid input counts as unanswered. */
export function getDraftValues(draft, modules, formatter) {
  const inputs = convertDraftInputs(modules, draft.inputs, formatter);
  return parseFieldInputs(modules, inputs, formatter).values;
}
