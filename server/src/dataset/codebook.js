import { readFile } from 'node:fs/promises';
import { TABLES } from './tables.js';

// Generated from the app's catalog by scripts/generate-codebook.js in the repository root.
const CATALOG_URL = new URL('catalog.json', import.meta.url);

export const CODEBOOK_COLUMNS = [
  'kind',
  'parent',
  'code',
  'label',
  'field_type',
  'unit',
  'min',
  'max',
  'description',
];

const PARTICIPANT_DEFINED_ROWS = [
  {
    kind: 'module',
    code: 'custom_<n>',
    label: 'Module defined by the participant',
    description:
      'Its label and unit are never uploaded. The same key means different things for ' +
      'different participants: never pool it across participants.',
  },
  {
    kind: 'option',
    code: 'option_<n>',
    label: 'Option typed by the participant',
    description:
      'Its text is never uploaded. The same code means different things for different ' +
      'participants and modules: never pool it across them.',
  },
];

export async function buildCodebookRows() {
  const columnRows = TABLES.flatMap(({ fileName, columns }) =>
    Object.entries(columns).map(([code, description]) => ({
      kind: 'column',
      parent: fileName,
      code,
      description,
    })),
  );
  const catalogRows = JSON.parse(await readFile(CATALOG_URL, 'utf8'));
  return [...columnRows, ...PARTICIPANT_DEFINED_ROWS, ...catalogRows];
}
