import { ClearButton } from './ClearButton';
import { FieldCard } from './FieldCard';
import { OptionChips } from './OptionChips';
import { useOfferedOptions } from './useOfferedOptions';

export function MultichoiceField({ module, input, savedValue, hint, errorMessage, onChange }) {
  const selectedCodes = input ?? [];
  const options = useOfferedOptions(module, [input, savedValue].flat());

  // The codes keep the module's order, so equal selections are equal arrays.
  function toggleCode(toggledCode) {
    const isSelected = (code) =>
      code === toggledCode ? !selectedCodes.includes(code) : selectedCodes.includes(code);
    onChange(options.map((option) => option.code).filter(isSelected));
  }

  return (
    <FieldCard
      module={module}
      hint={hint}
      errorMessage={errorMessage}
      clearButton={selectedCodes.length > 0 && <ClearButton module={module} onChange={onChange} />}
    >
      <OptionChips
        label={module.label}
        options={options}
        selectedCodes={selectedCodes}
        chipRole="checkbox"
        onToggle={toggleCode}
      />
    </FieldCard>
  );
}
