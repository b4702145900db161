import { StyleSheet } from 'react-native';

import { Text } from './Text';

export function SectionTitle({ children, style }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="overline"
      color="secondaryText"
      style={[styles.title, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 8, paddingHorizontal: 4 },
});
