import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getSharedProfile, listSharedRecords } from '../../actions/research/sharedData';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SharedProfileCard } from '../../components/research/SharedProfileCard';
import { SharedRecordCard } from '../../components/research/SharedRecordCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { CARD_GAP, PAGE_PADDING } from '../../constants/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';

function SharedDataHeader({ profile, isRaw, onChangeIsRaw }) {
  const { t } = useTranslation();
  const viewOptions = [
    { value: false, label: t('research.shared.readable') },
    { value: true, label: t('research.shared.raw') },
  ];
  return (
    <View style={styles.header}>
      <Text color="secondaryText">{t('research.shared.intro')}</Text>
      <SegmentedControl
        label={t('research.shared.view')}
        options={viewOptions}
        value={isRaw}
        onChange={onChangeIsRaw}
      />
      <SectionTitle>{t('research.shared.aboutYou')}</SectionTitle>
      <SharedProfileCard profile={profile} isRaw={isRaw} />
      <SectionTitle>{t('research.shared.records')}</SectionTitle>
    </View>
  );
}

function SharedRecordList({ profile }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = usePagedQuery(listSharedRecords);
  const [isRaw, setIsRaw] = useState(false);
  return (
    <QueryContent query={query}>
      {(items) => (
        <FlatList
          data={items.filter(({ record }) => record?.values)}
          keyExtractor={({ sourceId }) => sourceId}
          renderItem={({ item }) => (
            <SharedRecordCard item={item} modules={profile.modules} isRaw={isRaw} />
          )}
          onEndReached={query.loadMore}
          ListHeaderComponent={
            <SharedDataHeader profile={profile} isRaw={isRaw} onChangeIsRaw={setIsRaw} />
          }
          ListEmptyComponent={
            <EmptyState
              icon="tray"
              title={t('research.shared.emptyTitle')}
              message={t('research.shared.emptyText')}
            />
          }
          contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + PAGE_PADDING }]}
        />
      )}
    </QueryContent>
  );
}

export function SharedDataScreen() {
  const { t } = useTranslation();
  const query = useQuery(getSharedProfile);
  return (
    <Screen>
      <StackHeader title={t('research.shared.title')} />
      <QueryContent query={query}>
        {(profile) =>
          profile ? (
            <SharedRecordList profile={profile} />
          ) : (
            <EmptyState icon="shield-lock-outline" title={t('research.modes.documentation')} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
  list: { gap: CARD_GAP, paddingHorizontal: PAGE_PADDING, paddingTop: 4 },
});
