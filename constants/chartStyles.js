/**
 * The paint of each path role. fill and stroke name a color of the renderer's palette. Roles
 * differ in shape or lightness too, so that a chart reads in grayscale.
 */
export const CHART_STYLES = {
  episodeShade: { fill: 'episode', fillOpacity: 0.14 },
  referenceBand: { fill: 'muted', fillOpacity: 0.08, stroke: 'muted', strokeWidth: 0.75 },
  grid: { stroke: 'grid', strokeWidth: 1 },
  tickMark: { stroke: 'muted', strokeWidth: 0.75 },
  changeLine: { stroke: 'muted', strokeWidth: 1, strokeDasharray: '3 3' },
  changeMarker: { fill: 'text' },
  spread: { fill: 'series', fillOpacity: 0.4 },
  line: { stroke: 'series', strokeWidth: 1.75, strokeLinejoin: 'round' },
  thinLine: { stroke: 'series', strokeWidth: 1.1, strokeLinejoin: 'round' },
  dot: { fill: 'series' },
  hollowDot: { fill: 'surface', stroke: 'series', strokeWidth: 1.5 },
  flagMarker: { fill: 'flag' },
  bar: { fill: 'episode' },
  episodeDay: { fill: 'episode' },
  freeDay: { fill: 'free', fillOpacity: 0.7 },
  baseline: { stroke: 'muted', strokeWidth: 1, strokeDasharray: '1 3' },
  cursor: { stroke: 'text', strokeWidth: 1 },
  selectedDot: { fill: 'surface', stroke: 'text', strokeWidth: 2 },
};
