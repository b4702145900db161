import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** A labeled button in a header. Large text leaves room for the icon only. */
export function HeaderButton({ icon, label, onPress }) {
  const { isLargeText } = useTheme();
  const buttonProps = { icon, label, onPress };
  return isLargeText ? (
    <IconButton color="red" {...buttonProps} />
  ) : (
    <Button variant="text" isCompact style={styles.button} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: 8 },
});
