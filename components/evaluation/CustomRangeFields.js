import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import { getTrailingMonths } from '../../lib/dateRanges';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { DateField } from '../ui/DateTimeField';
import { FieldError } from '../ui/FieldError';
import { FieldRow } from '../ui/FieldRow';

const SHORTCUT_MONTH_COUNTS = [6, 12];

/** error is a result of findRangeError. The visit shortcut appears once there is a past visit. */
export function CustomRangeFields({ range, error, today, lastVisitDate, onChange }) {
  const { t } = useTranslation();
  const shortcuts = SHORTCUT_MONTH_COUNTS.map((monthCount) => ({
    label: t('evaluation.range.months', { monthCount }),
    range: getTrailingMonths(monthCount, today),
  }));
  if (lastVisitDate) {
    shortcuts.push({
      label: t('evaluation.range.sinceLastVisit'),
      range: { startDate: lastVisitDate, endDate: today },
    });
  }

  return (
    <>
      <ChipGroup label={t('evaluation.range.shortcuts')}>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            isSelected={isEqual(shortcut.range, range)}
            onPress={() => onChange(shortcut.range)}
          />
        ))}
      </ChipGroup>
      <FieldRow>
        {['startDate', 'endDate'].map((bound) => (
          <DateField
            key={bound}
            label={t(`evaluation.range.${bound}`)}
            value={range[bound]}
            maximumDate={today}
            onChange={(date) => onChange({ ...range, [bound]: date })}
          />
        ))}
      </FieldRow>
      <FieldError message={error && t(`evaluation.range.errors.${error}`)} />
    </>
  );
}
