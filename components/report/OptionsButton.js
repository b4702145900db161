import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** Opens the report's options. Large text leaves the header room for the icon only. */
export function OptionsButton({ onPress }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const buttonProps = { icon: 'tune-variant', label: t('report.options.title'), onPress };
  return isLargeText ? (
    <IconButton color="red" {...buttonProps} />
  ) : (
    <Button variant="text" isCompact style={styles.button} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: 8 },
});
