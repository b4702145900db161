import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';

export function IconCircle({ icon, color = 'red', size = 44 }) {
  const { getTint } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: getTint(color) }]}>
      <Icon name={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
