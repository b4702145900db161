import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAGE_PADDING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { describeModule } from '../../lib/modules/describeModule';
import { summarizeModule } from '../../lib/modules/summarizeModule';
import { IconCircle } from '../ui/IconCircle';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A module with its switch. handle is an optional leading control. */
export function ModuleRow({ module, isActive, handle, onEdit, onToggle }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { label, icon, color } = describeModule(module, t);
  const summary = summarizeModule(module, t);
  // Large text between two controls would break within words.
  const isStacked = isLargeText && Boolean(handle);
  return (
    <View
      style={[styles.row, (!handle || isStacked) && styles.padded, isStacked && styles.stacked]}
    >
      {!isStacked && handle}
      <Touchable
        aria-label={t('setup.list.edit', { label, summary })}
        onPress={() => onEdit(module)}
        style={[styles.button, isStacked && styles.fullWidth]}
      >
        {!isLargeText && <IconCircle icon={icon} color={color} size={36} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="secondaryText">
            {summary}
          </Text>
        </View>
      </Touchable>
      {isStacked && handle}
      <Switch label={label} value={isActive} onValueChange={(value) => onToggle(module, value)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: PAGE_PADDING },
  padded: { paddingLeft: 12 },
  button: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
    paddingRight: 12,
  },
  stacked: { flexWrap: 'wrap', justifyContent: 'space-between' },
  fullWidth: { flexBasis: '100%', paddingRight: 0 },
  texts: { flex: 1 },
});
