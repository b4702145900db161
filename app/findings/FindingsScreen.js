import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FindingList } from '../../components/findings/FindingList';
import { TypeFilter } from '../../components/findings/TypeFilter';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { IconButton } from '../../components/ui/IconButton';
import { FINDING_TYPES } from '../../constants/findingTypes';
import { FLOATING_BUTTON_CLEARANCE } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { listFindingsPage } from '../../db/findings';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';

function NoFindings({ onAdd }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="clipboard-pulse-outline"
        sideIcons={[FINDING_TYPES.lab.icon, FINDING_TYPES.visit.icon]}
        title={t('findings.empty.title')}
        message={t('findings.empty.message')}
        actionLabel={t('findings.add')}
        onAction={onAdd}
      />
    </ScrollContent>
  );
}

function NoMatches({ type, onShowAll }) {
  const { t } = useTranslation();
  return (
    <ScrollContent contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}>
      <EmptyState
        {...FINDING_TYPES[type]}
        title={t(`findings.noMatch.${type}`)}
        actionLabel={t('findings.filter.showAll')}
        onAction={onShowAll}
      />
    </ScrollContent>
  );
}

export function FindingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const today = useToday();
  const [type, setType] = useState(null);
  const query = usePagedQuery(listFindingsPage, { type });
  // The controls stay while another filter loads, and are absent until the first page has loaded.
  const hasNoFindings = type === null && query.data?.length === 0;
  const hasControls = !hasNoFindings && (query.latestData !== undefined || type !== null);

  const addFinding = () => navigation.navigate('FindingEditor', { type });
  const openFinding = useCallback(
    (finding) => navigation.navigate('FindingEditor', { findingId: finding.id }),
    [navigation],
  );

  function selectType(nextType) {
    haptics.signalSelection();
    setType(nextType);
  }

  function renderFindings(findings) {
    if (hasNoFindings) return <NoFindings onAdd={addFinding} />;
    if (findings.length === 0) return <NoMatches type={type} onShowAll={() => setType(null)} />;
    return (
      <FindingList
        findings={findings}
        today={today}
        onOpen={openFinding}
        onEndReached={query.loadMore}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('findings.title')} subtitle={t('findings.subtitle')}>
        {hasControls && (
          <IconButton
            icon="magnify"
            label={t('findings.search')}
            onPress={() => navigation.navigate('Search', { scope: 'findings' })}
          />
        )}
      </TabHeader>
      {hasControls && <TypeFilter selectedType={type} onSelect={selectType} />}
      <QueryContent query={query}>{renderFindings}</QueryContent>
      {hasControls && <FloatingButton icon="plus" label={t('findings.add')} onPress={addFinding} />}
    </Screen>
  );
}
