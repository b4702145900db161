import { GroupRow } from './GroupRow';
import { Icon } from './Icon';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/**
 * A single choice in a sheet, which closes on selection.
 * @param {{options: {value: unknown, label: string, icon?: string, description?: string}[]}} props
 */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <GroupRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            icon={option.icon}
            label={option.label}
            description={option.description}
            trailing={option.value === value && <Icon name="check" color="red" />}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
