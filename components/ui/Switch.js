import { Pressable, StyleSheet, Switch as NativeSwitch, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';

export function Switch({ label, value, onValueChange, disabled }) {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function changeValue(nextValue) {
    haptics.signalSelection();
    onValueChange(nextValue);
  }

  return (
    <View style={styles.container}>
      {/* A native switch is smaller than a touch target, so the area around it also toggles. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => changeValue(!value)}
        style={StyleSheet.absoluteFill}
      />
      <NativeSwitch
        accessible
        aria-label={label}
        value={value}
        onValueChange={changeValue}
        disabled={disabled}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        ios_backgroundColor={colors.inputBorder}
        thumbColor={colors.onPrimary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -7,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
