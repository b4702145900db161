import { useTranslation } from 'react-i18next';

import { GroupRow } from '../ui/GroupRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

/** The tap alternative to dragging. It stays open, so that several steps take one tap each. */
export function MoveSheet({ label, index, moduleCount, onMove, onClose }) {
  const { t } = useTranslation();
  const position = t('setup.move.position', { number: index + 1, total: moduleCount });
  useAnnouncement(position);

  const lastIndex = moduleCount - 1;
  const moves = [
    { name: 'top', icon: 'arrow-collapse-up', toIndex: 0 },
    { name: 'up', icon: 'arrow-up', toIndex: Math.max(0, index - 1) },
    { name: 'down', icon: 'arrow-down', toIndex: Math.min(lastIndex, index + 1) },
    { name: 'bottom', icon: 'arrow-collapse-down', toIndex: lastIndex },
  ];
  return (
    <Sheet title={t('setup.move.title', { label })} onClose={onClose}>
      <Text color="secondaryText">{position}</Text>
      <RowGroup>
        {moves.map(({ name, icon, toIndex }) => (
          <GroupRow
            key={name}
            icon={icon}
            label={t(`setup.move.${name}`)}
            trailing={null}
            disabled={toIndex === index}
            onPress={() => onMove(index, toIndex)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
