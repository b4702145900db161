import { GroupRow } from './GroupRow';
import { Switch } from './Switch';

export function SwitchRow({ icon, label, description, ...switchProps }) {
  return (
    <GroupRow
      icon={icon}
      label={label}
      description={description}
      trailing={<Switch label={label} {...switchProps} />}
    />
  );
}
