import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../ui/IconButton';

/** Returns a field to unanswered. */
export function ClearButton({ module, onChange }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close-circle-outline"
      color="secondaryText"
      size={22}
      label={t('common.clearField', { label: module.label })}
      onPress={() => onChange(null)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the glyph, not its touch target, with the card's padding.
  button: { marginRight: -13 },
});
