import { GroupRow } from '../ui/GroupRow';

/** A row of a RowGroup that a screen reader reads as one item. */
export function FactRow({ icon, label, value }) {
  return (
    <GroupRow
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      icon={icon}
      label={label}
      value={String(value)}
    />
  );
}
