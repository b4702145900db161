import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TimeField } from '../ui/DateTimeField';
import { FieldCard } from './FieldCard';

export function ClockTimeField({ module, input, hint, errorMessage, onChange }) {
  const { t } = useTranslation();
  return (
    <FieldCard
      module={module}
      hint={hint}
      errorMessage={errorMessage}
      trailing={
        <TimeField
          label={module.label}
          isLabelHidden
          placeholder={t('common.choose')}
          value={input}
          onChange={onChange}
          onClear={() => onChange(null)}
          style={styles.field}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: '100%' },
});
