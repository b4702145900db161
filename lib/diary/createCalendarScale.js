import { extent } from 'd3-array';
import { scaleQuantize } from 'd3-scale';

import { SCALE_RANGE } from '../../constants/moduleCatalog';
import { formatValue } from '../values/formatValue';

export const SHADE_LEVELS = [0, 1, 2, 3];
const OPTION_COLORS = ['teal', 'amber', 'indigo', 'green', 'plum', 'red'];

/**
 * How a calendar cell shows a value. text or icon repeats what the color says.
 * @typedef {{color: string, level: number, text?: string, icon?: string}} CalendarMark
 */

/**
 * @typedef {object} CalendarScale
 * @property {(value: unknown) => CalendarMark} getMark
 * @property {{mark: CalendarMark, label: string}[]} categories The legend of discrete values.
 * @property {{lowLabel: string, highLabel: string} | null} gradient The legend of ordered values.
 */

function createGradientScale({ color, domain, gradient, formatText, toNumber = Number }) {
  const getLevel = domain[0] === domain[1] ? () => 0 : scaleQuantize(domain, SHADE_LEVELS);
  const getMark = (value) => ({ color, level: getLevel(toNumber(value)), text: formatText(value) });
  return { getMark, categories: [], gradient };
}

function createCategoryScale(values, getMark, getLabel) {
  const categories = values.map((value) => ({ mark: getMark(value), label: getLabel(value) }));
  return { getMark, categories, gradient: null };
}

function formatHoursAndMinutes(minuteCount) {
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
}

/**
 * Numbers and durations have no meaningful fixed range, so their shades span monthValues.
 * @param {import('../modules/describeModule').DescribedModule} module
 * @param {unknown[]} monthValues The module's answers in the displayed month.
 * @returns {CalendarScale}
 */
export function createCalendarScale(module, monthValues, { t, formatter }) {
  const { color } = module;
  const getLabel = (value) => formatValue(module, value, { t, formatter });

  switch (module.fieldType) {
    case 'scale': {
      const { min, max } = SCALE_RANGE;
      const gradient = {
        lowLabel: `${min} ${module.lowLabel}`,
        highLabel: `${max} ${module.highLabel}`,
      };
      return createGradientScale({ color, domain: [min, max], gradient, formatText: String });
    }
    case 'number':
    case 'duration': {
      const domain = extent(monthValues);
      const gradient =
        domain[0] === domain[1]
          ? null
          : { lowLabel: getLabel(domain[0]), highLabel: getLabel(domain[1]) };
      const formatText =
        module.fieldType === 'duration'
          ? formatHoursAndMinutes
          : (value) => formatter.formatNumber(value, 1);
      return createGradientScale({ color, domain, gradient, formatText });
    }
    case 'multichoice': {
      const domain = [1, module.options.length];
      const [lowLabel, highLabel] = domain.map((count) => t('diary.calendar.chosen', { count }));
      return createGradientScale({
        color,
        domain,
        gradient: { lowLabel, highLabel },
        formatText: (codes) => String(codes.length),
        toNumber: (codes) => codes.length,
      });
    }
    case 'boolean': {
      const getMark = (value) => ({ color, level: value ? 3 : 0, text: getLabel(value) });
      return createCategoryScale([true, false], getMark, getLabel);
    }
    case 'choice': {
      const codes = module.options
        .filter((option) => !option.isArchived || monthValues.includes(option.code))
        .map((option) => option.code);
      const getMark = (code) => {
        const index = codes.indexOf(code);
        return {
          color: OPTION_COLORS[index % OPTION_COLORS.length],
          level: 1,
          text: `${index + 1}`,
        };
      };
      return createCategoryScale(codes, getMark, getLabel);
    }
    default: {
      const mark = { color, level: 1, icon: module.icon };
      const getMark = (value) =>
        module.fieldType === 'time' ? { color, level: 1, text: getLabel(value) } : mark;
      return {
        getMark,
        categories: [{ mark, label: t('diary.calendar.answered') }],
        gradient: null,
      };
    }
  }
}
