import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '../../components/ui/GroupRow';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { useSettings } from '../../context/SettingsContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

/** A row that shows one setting, and offers its values in a sheet. */
export function PreferenceRow({ settingKey, icon, values }) {
  const { t } = useTranslation();
  const currentValue = useSettings()[settingKey];
  const storeSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);

  const label = t(`settings.${settingKey}`);
  const getValueLabel = (value) => t(`settings.${settingKey}Options.${value}`);

  return (
    <>
      <GroupRow
        icon={icon}
        label={label}
        value={getValueLabel(currentValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={values.map((value) => ({ value, label: getValueLabel(value) }))}
          value={currentValue}
          onChange={(value) => storeSettings({ [settingKey]: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
