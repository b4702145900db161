import { LAB_FLAG_STYLES } from '../../constants/labFlags';
import { formatNamedLabValue } from '../labs/formatLabValue';
import { getLabFlag, isOutOfRange } from '../labs/getLabFlag';

const MAX_LAB_BADGE_COUNT = 2;

/** Shows the out-of-range values, or the first values if there is none, and counts the rest. */
function listLabBadges(labValues, { t, formatter }) {
  const flaggedValues = labValues.filter((labValue) =>
    isOutOfRange({ flag: getLabFlag(labValue) }),
  );
  const hasFlags = flaggedValues.length > 0;
  const candidates = hasFlags ? flaggedValues : labValues;

  const badges = candidates.slice(0, MAX_LAB_BADGE_COUNT).map((labValue) => {
    const label = formatNamedLabValue(labValue, formatter);
    const flag = getLabFlag(labValue);
    return hasFlags
      ? { ...LAB_FLAG_STYLES[flag], label: `${label} · ${t(`labs.flags.${flag}`)}` }
      : { label };
  });
  const count = candidates.length - badges.length;
  if (count === 0) return badges;
  const moreBadge = hasFlags
    ? { label: t('findings.row.moreFlags', { count }), color: 'amber' }
    : { label: t('findings.row.moreValues', { count }) };
  return [...badges, moreBadge];
}

/** @returns {{label: string, icon?: string, color?: string}[]} The props of each Badge. */
export function listFindingBadges(finding, { t, formatter }) {
  const { isOngoing, severity, episodeCount, doseCount, labValues } = finding;
  return [
    isOngoing && { label: t('findings.row.ongoing'), icon: 'timer-outline', color: 'red' },
    severity !== null && { label: t('findings.row.severity', { severity }), color: 'red' },
    episodeCount > 1 && { label: t('findings.row.cluster', { count: episodeCount }), color: 'red' },
    doseCount > 0 && { label: t('findings.row.medicineTaken'), icon: 'pill' },
    ...listLabBadges(labValues, { t, formatter }),
  ].filter(Boolean);
}
