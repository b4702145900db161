import { StyleSheet, Text as NativeText } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Text } from '../ui/Text';

/** @param {{segments: import('../../lib/search/createExcerpt').Segment[]}} props */
export function HighlightedText({ segments, ...textProps }) {
  const { colors, getTint } = useTheme();
  const matchStyle = [styles.match, { color: colors.red, backgroundColor: getTint('red') }];
  return (
    <Text {...textProps}>
      {segments.map(({ text, isMatch }, index) => (
        <NativeText key={index} style={isMatch && matchStyle}>
          {text}
        </NativeText>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '700' },
});
