import { useServices } from '../../context/ServicesContext';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

/** @param {{chipRole: 'radio' | 'checkbox', onToggle: (code: string) => void}} props */
export function OptionChips({ label, options, selectedCodes, chipRole, onToggle }) {
  const { haptics } = useServices();

  function toggleOption(code) {
    haptics.signalSelection();
    onToggle(code);
  }

  return (
    <ChipGroup role={chipRole === 'radio' ? 'radiogroup' : 'group'} label={label}>
      {options.map((option) => (
        <Chip
          key={option.code}
          role={chipRole}
          label={option.label}
          isSelected={selectedCodes.includes(option.code)}
          onPress={() => toggleOption(option.code)}
        />
      ))}
    </ChipGroup>
  );
}
