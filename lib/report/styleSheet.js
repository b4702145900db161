import { html } from './html';
import {
  CELL_PADDING,
  COLUMN_HEADER_HEIGHT,
  CONTENT_WIDTH,
  FONT_SIZE,
  HEADING_HEIGHT,
  LINE_HEIGHT,
} from './layout';

export const PRINT_PALETTE = {
  text: '#1A1616',
  muted: '#5C5553',
  grid: '#D9D4D1',
  surface: '#FFFFFF',
  series: '#1A1616',
  episode: '#A72626',
  free: '#7FAE92',
  flag: '#A72626',
};

const { text, muted, grid, episode } = PRINT_PALETTE;

// Rows are blocks and not table rows, because WebKit applies break-inside to blocks only.
// prettier-ignore
export const STYLE_SHEET = html`<style>
  @page { @bottom-right { content: counter(page) " / " counter(pages); font: 9px sans-serif; } }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  html { -webkit-text-size-adjust: none; text-size-adjust: none; }
  body { width: ${CONTENT_WIDTH}px; margin: 0 auto; color: ${text}; overflow-wrap: break-word;
    font: ${FONT_SIZE}px/${LINE_HEIGHT}px "Helvetica Neue", Helvetica, Roboto, Arial, sans-serif; }
  svg { display: block; overflow: visible; }
  h1 { font-size: 20px; line-height: 26px; color: ${episode}; }
  h2 { padding: ${HEADING_HEIGHT - 20}px 0 2px; font-size: 14px; line-height: 18px; color: ${episode}; }
  .block { break-inside: avoid; page-break-inside: avoid; }
  .details { break-before: page; page-break-before: always; }
  .split { display: flex; justify-content: space-between; align-items: baseline; }
  .split > :first-child { min-width: 0; padding-right: 12px; }
  .split > :last-child { flex: none; }
  .masthead { padding-bottom: 5px; margin-bottom: 3px; border-bottom: 2px solid ${episode}; }
  .row { display: flex; padding: 2px 0; border-bottom: 1px solid ${grid}; }
  .row > div { flex: none; padding-right: ${CELL_PADDING}px; }
  .columns { padding: 0; height: ${COLUMN_HEADER_HEIGHT}px; font-size: 10px; color: ${muted}; white-space: nowrap; }
  .facts .row { border-color: transparent; }
  .tiles { display: flex; margin: 4px -3px; }
  .tile { flex: 1; min-width: 0; margin: 0 3px; padding: 6px 7px; border: 1px solid ${grid}; border-radius: 6px; font-size: 10px; line-height: 13px; }
  .tile b { display: block; font-size: 17px; line-height: 22px; }
  .legend { font-size: 10px; color: ${muted}; }
  .legend span { margin-right: 14px; white-space: nowrap; }
  .legend svg { display: inline-block; margin-right: 4px; vertical-align: -1px; }
  .figure { padding-top: 10px; }
  .strong { font-weight: bold; }
  .flagged { font-weight: bold; color: ${episode}; }
  .muted { color: ${muted}; }
  .small { font-size: 10px; color: ${muted}; }
  .compact { font-size: 10px; line-height: 13px; }
  .lab { display: inline-block; max-width: 100%; }
  .note { white-space: pre-line; }
  .footnote { padding-top: 10px; }
</style>`;
