import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSharedProfile, listSharedRecords } from '../../actions/research/sharedData';
import { ListContent } from '../../components/layout/ListContent';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SharedProfileCard } from '../../components/research/SharedProfileCard';
import { SharedRecordCard } from '../../components/research/SharedRecordCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { CARD_GAP } from '../../constants/theme';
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
  const query = usePagedQuery(listSharedRecords);
  const [isRaw, setIsRaw] = useState(false);
  return (
    <QueryContent query={query}>
      {(items) => (
        <ListContent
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
              icon="flask-outline"
              title={t('research.shared.emptyTitle')}
              message={t('research.shared.emptyText')}
            />
          }
          contentContainerStyle={styles.list}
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
  list: { gap: CARD_GAP },
});
