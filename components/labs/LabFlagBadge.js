import { useTranslation } from 'react-i18next';

import { LAB_FLAG_STYLES } from '../../constants/labFlags';
import { Badge } from '../ui/Badge';

/** @param {{flag: 'above' | 'below' | 'inside' | null}} props Renders nothing for null. */
export function LabFlagBadge({ flag }) {
  const { t } = useTranslation();
  return flag && <Badge label={t(`labs.flags.${flag}`)} {...LAB_FLAG_STYLES[flag]} />;
}
