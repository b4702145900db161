import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryContent } from '../../components/layout/QueryContent';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SearchResultRow } from '../../components/search/SearchResultRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { CARD_GAP, PAGE_PADDING } from '../../constants/theme';
import { searchRecords } from '../../db/search';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { parseSearchTerms } from '../../lib/search/searchTerms';

// The message stays at the top, where the open keyboard does not cover it.
function SearchMessage(emptyStateProps) {
  return (
    <ScrollContent contentContainerStyle={styles.message}>
      <EmptyState {...emptyStateProps} />
    </ScrollContent>
  );
}

export function SearchResults({ searchText, scope, onSearchAll }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const terms = useMemo(() => parseSearchTerms(searchText), [searchText]);
  const query = usePagedQuery(searchRecords, { terms, scope });

  const openResult = useCallback(
    ({ kind, id, occurredAt }) => {
      if (kind === 'entry') navigation.navigate('EntryEditor', { date: occurredAt });
      else navigation.navigate('FindingEditor', { findingId: id });
    },
    [navigation],
  );

  if (terms.length === 0) {
    return (
      <SearchMessage
        icon="magnify"
        sideIcons={['test-tube', 'book-open-variant']}
        title={t('search.prompt.title')}
        message={t('search.prompt.message')}
      />
    );
  }

  // The previous results stay while a keystroke's query runs, so the list does not flicker.
  if (query.latestData?.length > 0) {
    return (
      <FlatList
        data={query.latestData}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SearchResultRow result={item} terms={terms} onPress={openResult} />
        )}
        onEndReached={query.loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + PAGE_PADDING }]}
      />
    );
  }

  return (
    <QueryContent query={query}>
      {() => (
        <SearchMessage
          icon="magnify-close"
          title={t('search.noMatch.title')}
          message={t('search.noMatch.message', { query: searchText.trim() })}
          actionLabel={scope === 'all' ? null : t('search.noMatch.widen')}
          onAction={onSearchAll}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  list: { gap: CARD_GAP, paddingHorizontal: PAGE_PADDING, paddingTop: 4 },
  message: { flexGrow: 0 },
});
