import { FIELD_TYPE_ICONS } from '../../constants/fieldTypes';
import { MODULE_CATALOG } from '../../constants/moduleCatalog';
import { getCustomKeyNumber, hasOptions } from './definitions';

const CUSTOM_COLORS = ['red', 'teal', 'plum', 'amber', 'indigo', 'green'];

/**
 * A module with label and option labels as display text.
 * @typedef {import('./definitions').Module & {
 *   icon: string,
 *   color: 'red' | 'amber' | 'green' | 'teal' | 'indigo' | 'plum',
 *   lowLabel: string | null,
 *   highLabel: string | null,
 *   maxMinutes: number | null,
 *   isInteger: boolean,
 *   isEpisodeTally: boolean,
 *   isRepeatable: boolean,
 * }} DescribedModule isRepeatable is true where "Same as yesterday" may copy the value.
 */

export function getModuleLabel(module, t) {
  return module.label ?? t(`catalog.modules.${module.key}`);
}

export function getOptionLabel(option, t) {
  return option.label ?? t(`catalog.options.${option.code}`);
}

/** @returns {DescribedModule} */
export function describeModule(module, t) {
  const {
    icon = FIELD_TYPE_ICONS[module.fieldType],
    color = CUSTOM_COLORS[getCustomKeyNumber(module.key) % CUSTOM_COLORS.length],
    scaleEnds = 'custom',
    maxMinutes = null,
    isInteger = false,
    isEpisodeTally = false,
    isEvent = false,
  } = MODULE_CATALOG[module.key] ?? {};
  const isScale = module.fieldType === 'scale';

  return {
    ...module,
    label: getModuleLabel(module, t),
    options: module.options.map((option) => ({ ...option, label: getOptionLabel(option, t) })),
    icon,
    color,
    lowLabel: isScale ? t(`catalog.scaleEnds.${scaleEnds}.low`) : null,
    highLabel: isScale ? t(`catalog.scaleEnds.${scaleEnds}.high`) : null,
    maxMinutes,
    isInteger: isScale || isInteger,
    isEpisodeTally,
    isRepeatable: (isScale || hasOptions(module.fieldType)) && !isEvent,
  };
}
