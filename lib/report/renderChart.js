import { getPathAttributes } from '../charts/getPathAttributes';
import { html } from './html';
import { PRINT_PALETTE } from './styleSheet';

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function renderPath({ role, d }) {
  const attributes = Object.entries(getPathAttributes(role, PRINT_PALETTE)).map(
    ([name, value]) => html` ${toKebabCase(name)}="${value}"`,
  );
  return html`<path d="${d}" ${attributes} />`;
}

function renderLabel({ x, y, anchor, text }) {
  return html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}

/** @param {import('../charts/paths').Chart} chart */
export function renderChart({ width, height, fontSize, paths, labels }) {
  return html`<svg width="${width}" height="${height}" font-size="${fontSize}">
    ${paths.map(renderPath)}
    <g fill="${PRINT_PALETTE.muted}">${labels.map(renderLabel)}</g>
  </svg>`;
}

export function renderLegend(legendItems) {
  return html`<p class="legend">
    ${legendItems.map(({ swatch, label }) => html`<span>${renderChart(swatch)}${label}</span> `)}
  </p>`;
}
