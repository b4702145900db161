import { parseFieldInputs } from '../values/fieldInput';

/** Returns the valid values of a draft by module ID. An invalid input counts as unanswered. */
export function getDraftValues(draft, modules, formatter) {
  return parseFieldInputs(modules, draft.inputs, formatter).values;
}
