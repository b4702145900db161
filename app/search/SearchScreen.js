import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from '../../components/layout/Screen';
import { SearchHeader } from '../../components/search/SearchHeader';
import { SearchMessage } from '../../components/search/SearchMessage';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { PAGE_PADDING } from '../../constants/theme';
import { parseSearchTerms } from '../../lib/search/searchTerms';
import { SearchResults } from './SearchResults';

const SCOPES = ['all', 'entries', 'findings'];

export function SearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedScope, setSelectedScope] = useState(route.params?.scope ?? 'all');
  // The field shows a keystroke before the results render again.
  const deferredText = useDeferredValue(searchText);
  const terms = useMemo(() => parseSearchTerms(deferredText), [deferredText]);
  return (
    <Screen>
      <SearchHeader
        value={searchText}
        placeholder={t(`search.placeholder.${selectedScope}`)}
        onChange={setSearchText}
        onBack={() => navigation.goBack()}
      />
      <ChipGroup label={t('search.scope.label')} style={styles.scopes}>
        {SCOPES.map((scope) => (
          <Chip
            key={scope}
            label={t(`search.scope.${scope}`)}
            isSelected={scope === selectedScope}
            onPress={() => setSelectedScope(scope)}
          />
        ))}
      </ChipGroup>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        {terms.length === 0 ? (
          <SearchMessage
            icon="magnify"
            sideIcons={['test-tube', 'book-open-variant']}
            title={t('search.prompt.title')}
            message={t(`search.prompt.message.${selectedScope}`)}
          />
        ) : (
          <SearchResults
            terms={terms}
            searchText={deferredText}
            scope={selectedScope}
            onSelectScope={setSelectedScope}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: { paddingHorizontal: PAGE_PADDING, paddingVertical: 4 },
  results: { flex: 1 },
});
