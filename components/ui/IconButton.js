import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color = 'text', size = 24, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
