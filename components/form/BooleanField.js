import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../ui/SegmentedControl';
import { FieldCard } from './FieldCard';

/** A second tap on the selected answer clears it. */
export function BooleanField({ module, input, hint, errorMessage, onChange }) {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
  return (
    <FieldCard
      module={module}
      hint={hint}
      errorMessage={errorMessage}
      trailing={
        <SegmentedControl
          label={module.label}
          options={options}
          value={input}
          onChange={(value) => onChange(value === input ? null : value)}
          style={styles.control}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1 },
});
