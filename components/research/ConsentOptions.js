import { useTranslation } from 'react-i18next';

import { formatBirthYearRange, listBirthYearRanges } from '../../lib/research/birthYearRanges';
import { RowGroup } from '../ui/RowGroup';
import { SectionTitle } from '../ui/SectionTitle';
import { SelectField } from '../ui/SelectField';
import { CheckboxRow } from './CheckboxRow';

/** The optional parts of a consent. onChange receives the changed fields of options. */
export function ConsentOptions({ options, existingRecordCount, today, onChange }) {
  const { t } = useTranslation();
  const birthYearOptions = [
    { value: null, label: t('research.notGiven') },
    ...listBirthYearRanges(today).map((value) => ({ value, label: formatBirthYearRange(value) })),
  ];
  return (
    <>
      <SectionTitle>{t('research.consent.optional')}</SectionTitle>
      <SelectField
        label={t('research.birthYear')}
        hint={t('research.consent.birthYearHint')}
        options={birthYearOptions}
        value={options.birthYearRange}
        onChange={(birthYearRange) => onChange({ birthYearRange })}
      />
      <RowGroup>
        <CheckboxRow
          label={t('research.consent.condition')}
          description={t('research.consent.conditionHint')}
          isChecked={options.sharesCondition}
          onChange={(sharesCondition) => onChange({ sharesCondition })}
        />
        {existingRecordCount > 0 && (
          <CheckboxRow
            label={t('research.consent.history')}
            description={t('research.consent.historyHint', { count: existingRecordCount })}
            isChecked={options.includesHistory}
            onChange={(includesHistory) => onChange({ includesHistory })}
          />
        )}
      </RowGroup>
    </>
  );
}
