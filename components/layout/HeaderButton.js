import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** A labeled button in a header. A narrow layout leaves room for the icon only. */
export function HeaderButton({ icon, label, onPress }) {
  const { isNarrow } = useTheme();
  const buttonProps = { icon, label, onPress };
  return isNarrow ? (
    <IconButton color="red" {...buttonProps} />
  ) : (
    <Button variant="text" isCompact style={styles.button} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: 8 },
});
