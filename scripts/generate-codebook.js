// Writes the app's catalog to server/, which imports nothing outside itself.
// Usage: npx jiti scripts/generate-codebook.js [--check]
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { format, resolveConfig } from 'prettier';

import labels from '../assets/i18n/en/catalog.json';
import { LAB_ANALYTES, LAB_UNITS } from '../constants/labCatalog';
import { MODULE_CATALOG } from '../constants/moduleCatalog';
import { STARTER_SETS } from '../constants/starterSets';

const OUTPUT_PATH = fileURLToPath(new URL('../server/src/dataset/catalog.json', import.meta.url));

// The app uploads a duration in minutes, and only the hour of a time.
const UPLOAD_FORMATS = {
  duration: { unit: 'min', min: 0 },
  time: { unit: 'hour of day', min: 0, max: 23 },
};

function getLabel(group, key) {
  const label = labels[group][key];
  if (label === undefined) throw new Error(`catalog.json has no label for ${group}.${key}`);
  return label;
}

function formatDescription(item) {
  const scopeNote =
    item.scope === 'daily' ? 'In entry_values.csv.' : 'In finding_values.csv, for episodes.';
  if (item.isEpisodeTally) return `${scopeNote} Counts episodes that are not in findings.csv.`;
  if (!item.scaleEnds) return scopeNote;
  const { low, high } = getLabel('scaleEnds', item.scaleEnds);
  return `${scopeNote} ${item.min} = ${low}, ${item.max} = ${high}.`;
}

function buildModuleRows([key, item]) {
  const moduleRow = {
    kind: 'module',
    code: key,
    label: getLabel('modules', key),
    field_type: item.fieldType,
    unit: item.unit,
    min: item.min,
    max: item.max ?? item.maxMinutes,
    ...UPLOAD_FORMATS[item.fieldType],
    description: formatDescription(item),
  };
  const optionRows = (item.optionCodes ?? []).map((code) => ({
    kind: 'option',
    parent: key,
    code,
    label: getLabel('options', code),
  }));
  return [moduleRow, ...optionRows];
}

function buildCodebookRows() {
  const uploadedModules = Object.entries(MODULE_CATALOG).filter(
    ([, item]) => item.fieldType !== 'text',
  );
  return [
    ...uploadedModules.flatMap(buildModuleRows),
    ...Object.entries(STARTER_SETS).map(([code, { orphaCode }]) => ({
      kind: 'condition',
      code,
      label: getLabel('conditions', code),
      description: orphaCode ? `ORPHA:${orphaCode}` : undefined,
    })),
    ...Object.entries(LAB_ANALYTES).map(([code, { names }]) => ({
      kind: 'analyte',
      code,
      label: names.en,
    })),
    ...Object.entries(LAB_UNITS).map(([code, [symbol]]) => ({ kind: 'unit', code, label: symbol })),
  ];
}

async function generateCodebook() {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const expectedText = await format(JSON.stringify(buildCodebookRows()), {
    ...(await resolveConfig(OUTPUT_PATH)),
    filepath: OUTPUT_PATH,
  });

  if (!options.check) {
    await writeFile(OUTPUT_PATH, expectedText);
  } else if ((await readFile(OUTPUT_PATH, 'utf8')) !== expectedText) {
    console.error(`${OUTPUT_PATH} is stale: run \`npm run generate\`.`);
    process.exitCode = 1;
  }
}

await generateCodebook();
