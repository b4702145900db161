import { StyleSheet } from 'react-native';

import { ScrollContent } from '../layout/ScrollContent';
import { EmptyState } from '../ui/EmptyState';

/** An EmptyState at the top of the screen, where the open keyboard does not cover it. */
export function SearchMessage(emptyStateProps) {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <EmptyState {...emptyStateProps} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 0 },
});
