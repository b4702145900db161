import { StyleSheet, View } from 'react-native';

import { PAGE_PADDING, RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Touchable } from './Touchable';

/** A flat, bordered card. With onPress it is a button. */
export function Card({ borderColor = 'border', style, ...containerProps }) {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors[borderColor] },
        style,
      ]}
      {...containerProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card, padding: PAGE_PADDING },
});
