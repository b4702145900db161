import { Switch as NativeSwitch } from 'react-native';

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
    <NativeSwitch
      accessible
      aria-label={label}
      value={value}
      onValueChange={changeValue}
      disabled={disabled}
      trackColor={{ false: colors.inputBorder, true: colors.primary }}
      ios_backgroundColor={colors.inputBorder}
      thumbColor={colors.onPrimary}
      hitSlop={12}
    />
  );
}
