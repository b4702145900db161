import { CHART_STYLES } from '../../constants/chartStyles';

/** Returns the SVG presentation attributes of a path role, with camel-case names. */
export function getPathAttributes(role, palette) {
  const { fill, stroke, ...attributes } = CHART_STYLES[role];
  return {
    ...attributes,
    fill: fill ? palette[fill] : 'none',
    stroke: stroke ? palette[stroke] : 'none',
  };
}
