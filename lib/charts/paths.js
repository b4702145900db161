import { line } from 'd3-shape';

/**
 * A chart as drawing instructions, which react-native-svg and the report's inline SVG both
 * render. A path's role selects its entry in CHART_STYLES.
 * @typedef {object} Chart
 * @property {number} width
 * @property {number} height
 * @property {number} fontSize
 * @property {{role: string, d: string}[]} paths In painting order.
 * @property {{x: number, y: number, anchor: 'start' | 'middle' | 'end', text: string}[]} labels
 */

export function roundCoordinate(coordinate) {
  return Math.round(coordinate * 10) / 10;
}

function formatPoint(x, y) {
  return `${roundCoordinate(x)},${roundCoordinate(y)}`;
}

export function createRectanglePath(left, top, right, bottom) {
  const [x1, y1, x2, y2] = [left, top, right, bottom].map(roundCoordinate);
  return `M${x1},${y1}H${x2}V${y2}H${x1}Z`;
}

export function createSegmentPath(x1, y1, x2, y2) {
  return `M${formatPoint(x1, y1)}L${formatPoint(x2, y2)}`;
}

export function createCirclePath(x, y, radius) {
  const arc = `a${radius},${radius} 0 1,0`;
  return `M${formatPoint(x - radius, y)}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`;
}

/** The triangle points up for a positive size and down for a negative one. */
export function createTrianglePath(x, y, size) {
  const base = `${formatPoint(x + size, y + size)}L${formatPoint(x - size, y + size)}`;
  return `M${formatPoint(x, y - size)}L${base}Z`;
}

/** Joins [x, y] pairs with straight segments. A null element breaks the line. */
export const createLinePath = line()
  .defined((point) => point !== null)
  .digits(1);

/** Merges the subpaths of each role into one path, and omits roles that have none. */
export function mergePaths(subpathsByRole) {
  return Object.entries(subpathsByRole)
    .map(([role, subpaths]) => ({ role, d: subpaths.join('') }))
    .filter((path) => path.d !== '');
}
