import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { BooleanField } from './BooleanField';
import { ChoiceField } from './ChoiceField';
import { ClockTimeField } from './ClockTimeField';
import { DurationField } from './DurationField';
import { FreeTextField } from './FreeTextField';
import { MultichoiceField } from './MultichoiceField';
import { NumberField } from './NumberField';
import { ScaleField } from './ScaleField';

const FIELDS_BY_TYPE = {
  scale: ScaleField,
  boolean: BooleanField,
  number: NumberField,
  choice: ChoiceField,
  multichoice: MultichoiceField,
  duration: DurationField,
  time: ClockTimeField,
  text: FreeTextField,
};

/**
 * The card that takes the answer to one module.
 * @param {object} props
 * @param {import('../../lib/modules/describeModule').DescribedModule} props.module
 * @param {import('../../lib/values/fieldInput').FieldInput} [props.input]
 * @param {unknown} [props.savedValue] Its archived options stay on offer.
 * @param {import('../../lib/values/parseNumber').InputError} [props.error]
 * @param {string} [props.hint]
 * @param {(moduleId: string, input: unknown) => void} props.onChange
 * @param {() => void} [props.onBlur] Called when a typed number or duration loses the focus.
 */
export function ModuleField({ module, input = null, savedValue, error, hint, onChange, onBlur }) {
  const { t } = useTranslation();
  const Field = FIELDS_BY_TYPE[module.fieldType];
  const changeInput = useCallback(
    (nextInput) => onChange(module.id, nextInput),
    [onChange, module.id],
  );
  return (
    <Field
      module={module}
      input={input}
      savedValue={savedValue}
      hint={hint}
      errorMessage={error && t(`values.errors.${error.code}`, error)}
      onChange={changeInput}
      onBlur={onBlur}
    />
  );
}
