import { MAX_CHIP_COUNT } from '../../constants/entryLimits';
import { ClearButton } from './ClearButton';
import { FieldCard } from './FieldCard';
import { OptionChips } from './OptionChips';
import { OptionPicker } from './OptionPicker';
import { useOfferedOptions } from './useOfferedOptions';

export function ChoiceField({ module, input, savedValue, hint, errorMessage, onChange }) {
  const options = useOfferedOptions(module, [input, savedValue].flat());
  return (
    <FieldCard
      module={module}
      hint={hint}
      errorMessage={errorMessage}
      clearButton={input !== null && <ClearButton module={module} onChange={onChange} />}
    >
      {options.length > MAX_CHIP_COUNT ? (
        <OptionPicker label={module.label} options={options} code={input} onChange={onChange} />
      ) : (
        <OptionChips
          label={module.label}
          options={options}
          selectedCodes={[input]}
          chipRole="radio"
          onToggle={(code) => onChange(code === input ? null : code)}
        />
      )}
    </FieldCard>
  );
}
