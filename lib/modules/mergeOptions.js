import { foldText } from '../foldText';
import { getOptionLabel } from './describeModule';

function getNextOptionCode(options) {
  const numbers = options.map(({ code }) => Number(code.match(/^option_(\d+)$/)?.[1] ?? 0));
  return `option_${Math.max(0, ...numbers) + 1}`;
}

/** Lists the edited options that have a stored code and a different label. */
export function listRenamedOptions(storedOptions, editedOptions, t) {
  return editedOptions.flatMap(({ code, label }) => {
    const storedOption = storedOptions.find((option) => option.code === code);
    const previousLabel = storedOption ? getOptionLabel(storedOption, t) : label;
    return previousLabel === label ? [] : [{ code, label, previousLabel }];
  });
}

/**
 * Returns the edited options followed by the omitted ones as archived, so that stored answers keep
 * their label and no code is assigned twice. Typing an omitted option's label restores its code.
 * @param {{code: string | null, label: string}[]} editedOptions
 */
export function mergeOptions(storedOptions, editedOptions, t) {
  const keptCodes = editedOptions.map(({ code }) => code);
  const omittedOptions = storedOptions.filter(({ code }) => !keptCodes.includes(code));
  const activeOptions = [];

  for (const { code, label } of editedOptions) {
    const storedOption = code
      ? storedOptions.find((option) => option.code === code)
      : omittedOptions.find((option) => foldText(getOptionLabel(option, t)) === foldText(label));
    const isLabelUnchanged = storedOption && getOptionLabel(storedOption, t) === label;
    activeOptions.push({
      code: storedOption?.code ?? getNextOptionCode([...storedOptions, ...activeOptions]),
      label: isLabelUnchanged ? storedOption.label : label,
      isArchived: false,
    });
  }

  const archivedOptions = omittedOptions
    .filter(({ code }) => !activeOptions.some((option) => option.code === code))
    .map((option) => ({ ...option, isArchived: true }));
  return [...activeOptions, ...archivedOptions];
}
