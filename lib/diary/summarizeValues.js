import { sort } from 'd3-array';

import { formatValue } from '../values/formatValue';

const MAX_SUMMARY_COUNT = 3;
const FIGURE_FIELD_TYPES = ['scale', 'number', 'duration', 'time'];

const isFigure = (module) => FIGURE_FIELD_TYPES.includes(module.fieldType);

function formatShortText(module, valueText) {
  // The icon identifies these modules, and their values need the width.
  if (module.key === 'sleep' || module.fieldType === 'text') return valueText;
  return `${module.label}${isFigure(module) ? '' : ':'} ${valueText}`;
}

/**
 * Describes the first answers of a day for a list row. Figures come first, as they are short and
 * vary most; within each group the order of modules holds. spokenText always has the label.
 * @param {boolean} isEpisodeDay Omits the episode module. The row's badge would repeat a "Yes", and
 *   contradict a "No" that an episode finding or a tally overrides.
 * @returns {{module: object, text: string, spokenText: string}[]}
 */
export function summarizeValues(modules, values, isEpisodeDay, { t, formatter }) {
  const answeredModules = modules.filter(
    ({ id, key }) => id in values && !(isEpisodeDay && key === 'episode'),
  );
  return sort(answeredModules, (module) => (isFigure(module) ? 0 : 1))
    .slice(0, MAX_SUMMARY_COUNT)
    .map((module) => {
      const valueText = formatValue(module, values[module.id], { t, formatter });
      return {
        module,
        text: formatShortText(module, valueText),
        spokenText: `${module.label} ${valueText}`,
      };
    });
}
