import fc from 'fast-check';

import { toFieldInput } from '../../../lib/values/fieldInput';
import { indexArbitrary } from './createCommand';
import { createAnswer, findModelModule, selectItem } from './diaryModel';

/** A null seed clears the field. */
export const answersArbitrary = fc.array(
  fc.record({ index: indexArbitrary, seed: fc.option(fc.nat(1000)) }),
  { maxLength: 5 },
);

function toStoredValue(module, answer) {
  if (!Array.isArray(answer)) return answer;
  const codes = answer.map(
    ({ label }) => module.options.find((option) => option.label === label).code,
  );
  return module.fieldType === 'choice' ? codes[0] : codes;
}

/**
 * Answers the fields that an editor shows.
 * @returns {{inputs: object, values: object}} The changes to the editor's inputs, by module ID,
 *   and to the model's values, by module key. null stands for a cleared field in both.
 */
export function answerFields(model, modules, answers, formatter) {
  const inputs = {};
  const values = {};
  for (const { index, seed } of modules.length > 0 ? answers : []) {
    const module = selectItem(modules, index);
    const answer = seed === null ? null : createAnswer(findModelModule(model, module.key), seed);
    values[module.key] = answer;
    inputs[module.id] = toFieldInput(module, toStoredValue(module, answer), formatter);
  }
  return { inputs, values };
}
