import { LAB_ANALYTES, LAB_UNITS } from '../../constants/labCatalog';
import { foldText } from '../foldText';

function foldUnit(unit) {
  return foldText(unit).replaceAll(' ', '');
}

const ANALYTE_CODES_BY_NAME = new Map(
  Object.entries(LAB_ANALYTES).flatMap(([code, { names, aliases = [] }]) =>
    [...Object.values(names), ...aliases].map((name) => [foldText(name), code]),
  ),
);

const UNIT_CODES_BY_SPELLING = new Map(
  Object.entries(LAB_UNITS).flatMap(([code, spellings]) =>
    spellings.map((spelling) => [foldUnit(spelling), code]),
  ),
);

function findAnalyteCode(name) {
  return ANALYTE_CODES_BY_NAME.get(foldText(name)) ?? null;
}

/** Returns the catalog codes of a lab value, or null unless both name and unit are in the catalog. */
export function findLabCodes({ name, unit }) {
  const analyteCode = findAnalyteCode(name);
  const unitCode = UNIT_CODES_BY_SPELLING.get(foldUnit(unit));
  return analyteCode && unitCode ? { analyte: analyteCode, unit: unitCode } : null;
}

/** Returns a key that is equal for all spellings and translations of one analyte name. */
export function getLabNameKey(name) {
  return findAnalyteCode(name) ?? foldText(name);
}

/** Returns a key that is equal for lab values of the same analyte in the same unit. */
export function getLabSeriesKey({ name, unit }) {
  const foldedUnit = foldUnit(unit);
  return `${getLabNameKey(name)}\n${UNIT_CODES_BY_SPELLING.get(foldedUnit) ?? foldedUnit}`;
}
