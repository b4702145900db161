import { StyleSheet, Text as NativeText } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Text } from '../ui/Text';

/** @param {{segments: import('../../lib/search/createExcerpt').Segment[]}} props */
export function HighlightedText({ segments, ...textProps }) {
  const { colors, getTint } = useTheme();
  const matchStyle = [styles.match, { color: colors.red, backgroundColor: getTint('red') }];
  return (
    <Text {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} style={matchStyle}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '700' },
});
