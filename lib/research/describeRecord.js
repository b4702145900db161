import { LAB_ANALYTES, LAB_UNITS } from '../../constants/labCatalog';
import { formatLabValue } from '../labs/formatLabValue';
import { describeModule } from '../modules/describeModule';
import { formatValue } from '../values/formatValue';
import { COMPARATOR_CODES } from './buildRecord';

/** Typed text is not sent, so a typed label or option is shown as the code that replaces it. */
function removeTypedText(module) {
  return {
    ...module,
    label: module.isCustom ? module.key : null,
    unit: module.isCustom ? null : module.unit,
    options: module.options.map(({ code }) => ({
      code,
      label: code.startsWith('option_') ? code : null,
    })),
  };
}

function describeModuleValue(module, value, { t, formatter }) {
  const sharedModule = describeModule(removeTypedText(module), t);
  return {
    label: sharedModule.label,
    localLabel: module.label,
    text:
      module.fieldType === 'time'
        ? t('research.shared.hour', { hour: value })
        : formatValue(sharedModule, value, { t, formatter }),
  };
}

function describeLabValue({ analyte, unit, value, comparator }, { formatter, language }) {
  const symbol = Object.keys(COMPARATOR_CODES).find((key) => COMPARATOR_CODES[key] === comparator);
  return {
    label: LAB_ANALYTES[analyte].names[language],
    text: formatLabValue({ comparator: symbol, value, unit: LAB_UNITS[unit][0] }, formatter),
  };
}

/**
 * Returns one row per value of an entry or finding record.
 * @param {{modules: object[], formatter: object, language: 'en' | 'de', t: Function}} context
 * @returns {{label: string, text: string, localLabel?: string | null}[]}
 */
export function describeRecord(record, context) {
  const { modules, formatter, t } = context;
  return Object.entries(record.values).flatMap(([key, value]) => {
    switch (key) {
      case 'severity':
      case 'count':
        return { label: t(`research.shared.${key}`), text: formatter.formatNumber(value) };
      case 'duration_minutes':
        return { label: t('research.shared.duration'), text: formatter.formatDuration(value) };
      case 'lab_values':
        return value.map((labValue) => describeLabValue(labValue, context));
      default: {
        const module = modules.find((candidate) => candidate.key === key);
        return describeModuleValue(module, value, context);
      }
    }
  });
}
