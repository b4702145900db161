import { RowGroup } from '../ui/RowGroup';
import { SectionTitle } from '../ui/SectionTitle';
import { SwitchRow } from '../ui/SwitchRow';

/**
 * One switch per item, which is on while the item is in the report.
 * @param {{items: {id: string, icon: string, label: string, description?: string}[]}} props
 */
export function ExclusionSwitches({ title, items, excludedIds, onChange }) {
  if (items.length === 0) return null;

  function setIncluded(id, isIncluded) {
    const otherIds = excludedIds.filter((excludedId) => excludedId !== id);
    onChange(isIncluded ? otherIds : [...otherIds, id]);
  }

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>
        {items.map(({ id, icon, label, description }) => (
          <SwitchRow
            key={id}
            icon={icon}
            label={label}
            description={description}
            value={!excludedIds.includes(id)}
            onValueChange={(isIncluded) => setIncluded(id, isIncluded)}
          />
        ))}
      </RowGroup>
    </>
  );
}
