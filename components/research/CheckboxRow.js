import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, PAGE_PADDING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A row of a RowGroup. The whole row is the control, because the box alone is under 48 dp. */
export function CheckboxRow({ label, description, isChecked, onChange }) {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function toggleCheckbox() {
    haptics.signalSelection();
    onChange(!isChecked);
  }

  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={toggleCheckbox} style={styles.row}>
      <View aria-hidden inert style={styles.boxFrame}>
        <Checkbox
          value={isChecked}
          color={isChecked ? colors.primary : colors.inputBorder}
          style={styles.box}
        />
      </View>
      <View style={styles.texts}>
        <Text>{label}</Text>
        {description && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: PAGE_PADDING,
  },
  boxFrame: { pointerEvents: 'none' },
  box: { width: 24, height: 24, borderRadius: 6 },
  texts: { flex: 1, gap: 2 },
});
