import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { FINDING_TYPES } from '../../constants/findingTypes';
import { useFormatter } from '../../context/FormatterContext';
import { formatFindingSummary } from '../../lib/findings/formatFindingSummary';
import { listFindingBadges } from '../../lib/findings/listFindingBadges';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

/** onPress receives the finding. Pass dateStyle 'medium' where no heading shows the year. */
export const FindingRow = memo(function FindingRow({ finding, dateStyle = 'dayMonth', onPress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const summary = formatFindingSummary(finding, dateStyle, { t, formatter });
  const badges = listFindingBadges(finding, { t, formatter });
  // Only the icon shows the type, so the spoken label has to name it.
  const spokenParts = [finding.title, t(`findings.types.${finding.type}`), summary];

  return (
    <ListRow
      {...FINDING_TYPES[finding.type]}
      title={finding.title}
      subtitle={summary}
      aria-label={[...spokenParts, ...badges.map((badge) => badge.label)].join(', ')}
      onPress={() => onPress(finding)}
    >
      {badges.length > 0 && badges.map((badge, index) => <Badge key={index} {...badge} />)}
    </ListRow>
  );
});
