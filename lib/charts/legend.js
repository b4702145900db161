import { mergePaths } from './paths';

const SWATCH_SIZE = 10;
const SQUARE = 'M0,0H10V10H0Z';

const SWATCH_PATHS = {
  episodeDay: 'M2,0H8V10H2Z',
  freeDay: 'M2,6H8V10H2Z',
  baseline: 'M0,9H10',
  episodeShade: SQUARE,
  referenceBand: 'M0.5,2.5H9.5V7.5H0.5Z',
  spread: SQUARE,
  changeMarker: 'M1,2H9L5,10Z',
  flagMarker: 'M0,10H10L5,0Z',
  hollowDot: 'M2,5a3,3 0 1,0 6,0a3,3 0 1,0 -6,0Z',
};

/**
 * Lists the legend entries for the path roles that occur in charts.
 * @param {import('./paths').Chart[]} charts
 * @param {Record<string, string>} [labelsByRole] Replaces default labels.
 * @returns {{role: string, label: string, swatch: import('./paths').Chart}[]}
 */
export function listLegendItems(charts, t, labelsByRole = {}) {
  const usedRoles = new Set(charts.flatMap((chart) => chart.paths.map((path) => path.role)));
  const dayCount = charts.find((chart) => chart.bucketSize > 1)?.bucketSize;
  return Object.entries(SWATCH_PATHS)
    .filter(([role]) => usedRoles.has(role))
    .map(([role, d]) => ({
      role,
      label: labelsByRole[role] ?? t(`evaluation.legend.${role}`, { dayCount }),
      swatch: {
        width: SWATCH_SIZE,
        height: SWATCH_SIZE,
        fontSize: 0,
        paths: mergePaths({ [role]: [d] }),
        labels: [],
      },
    }));
}

/** Lists the legend of a day strip. Without episode days, a short bar means only "recorded". */
export function listStripLegendItems(strip, { episodes }, t) {
  const showsEpisodeDays = episodes !== null && episodes.episodeDayCount !== null;
  const labelsByRole = showsEpisodeDays ? {} : { freeDay: t('evaluation.legend.recordedDay') };
  return listLegendItems([strip], t, labelsByRole);
}
