import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BAR_MAX_FONT_SCALE, PAGE_PADDING } from '../../constants/theme';
import { BackButton } from '../layout/BackButton';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

/** The header of the search screen, in which the field replaces the title. */
export function SearchHeader({ value, placeholder, onChange, onBack }) {
  const { t } = useTranslation();
  const label = t('search.label');
  return (
    <View style={styles.header}>
      <BackButton onPress={onBack} />
      <TextField
        isLabelHidden
        role="searchbox"
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        trailing={
          value !== '' && (
            <IconButton
              icon="close-circle"
              color="secondaryText"
              size={20}
              label={t('search.clear')}
              onPress={() => onChange('')}
              style={styles.clearButton}
            />
          )
        }
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingRight: PAGE_PADDING },
  field: { flex: 1 },
  clearButton: { marginVertical: -1, marginRight: -12 },
});
