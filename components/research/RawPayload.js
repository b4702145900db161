import { Platform, StyleSheet } from 'react-native';

import { Text } from '../ui/Text';

export function RawPayload({ payload }) {
  return (
    <Text selectable variant="caption" style={styles.code}>
      {JSON.stringify(payload, null, 2)}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
