import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';
import { formatLabRange, formatNamedLabValue } from '../../lib/labs/formatLabValue';
import { getLabFlag } from '../../lib/labs/getLabFlag';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { LabFlagBadge } from './LabFlagBadge';

/** A valid lab value in its collapsed form. */
export function LabValueRow({ labValue, onPress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const range = formatLabRange(labValue, formatter);
  const flag = getLabFlag(labValue);
  return (
    <ListRow
      title={formatNamedLabValue(labValue, formatter)}
      subtitle={range && t('labs.range', { range })}
      trailing={!isLargeText && <Icon name="pencil-outline" color="secondaryText" size={20} />}
      aria-expanded={false}
      onPress={onPress}
    >
      {flag && <LabFlagBadge flag={flag} />}
    </ListRow>
  );
}
