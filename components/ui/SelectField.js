import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

/** A field that opens an OptionSheet. The other props are those of PickerField. */
export function SelectField({ options, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      icon="menu-down"
      text={options.find((option) => option.value === value)?.label}
      placeholder={t('common.choose')}
      onPress={() => setIsOpen(true)}
      {...fieldProps}
    >
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}
