import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListContent } from '../../components/layout/ListContent';
import { QueryContent } from '../../components/layout/QueryContent';
import { SearchMessage } from '../../components/search/SearchMessage';
import { SearchResultRow } from '../../components/search/SearchResultRow';
import { CARD_GAP } from '../../constants/theme';
import { searchRecords } from '../../db/search';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export const SearchResults = memo(function SearchResults({
  searchText,
  terms,
  scope,
  onSelectScope,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(searchRecords, { terms, scope });

  const openResult = useCallback(
    ({ kind, id, occurredAt }) => {
      if (kind === 'finding') navigation.navigate('FindingEditor', { findingId: id });
      else navigation.navigate('EntryEditor', { date: occurredAt });
    },
    [navigation],
  );

  // The previous results stay while a keystroke's query runs, so the list does not flicker.
  if (query.latestData?.length > 0) {
    return (
      <ListContent
        // A new query starts at the top.
        key={`${scope} ${terms}`}
        data={query.latestData}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SearchResultRow result={item} terms={terms} onPress={openResult} />
        )}
        onEndReached={query.loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <QueryContent query={{ ...query, isLoading: query.latestData === undefined }}>
      {() => (
        <SearchMessage
          icon="magnify-close"
          title={t('search.noMatch.title')}
          message={t('search.noMatch.message', { query: searchText.trim() })}
          actionLabel={scope === 'all' ? null : t('search.noMatch.widen')}
          onAction={() => onSelectScope('all')}
        />
      )}
    </QueryContent>
  );
});

const styles = StyleSheet.create({
  list: { gap: CARD_GAP },
});
