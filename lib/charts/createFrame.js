/**
 * The plot area of a chart. The margins depend on fontSize only, so that all charts of one width
 * place a date at the same x.
 * @typedef {ReturnType<typeof createFrame>} Frame
 */

export function createFrame({ width, height, fontSize }) {
  return {
    size: { width, height, fontSize },
    left: Math.round(fontSize * 3.4),
    right: width - 6,
    top: fontSize + 2,
    bottom: height - Math.round(fontSize * 1.9),
    labelBaseline: height - Math.round(fontSize * 0.4),
  };
}
