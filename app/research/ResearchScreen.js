import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getResearchStatus } from '../../actions/research/getResearchStatus';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../hooks/useQuery';
import { Participation } from './Participation';

export function ResearchScreen({ navigation }) {
  const { t } = useTranslation();
  const services = useServices();
  const query = useQuery(
    useCallback((connection) => getResearchStatus(services, connection), [services]),
  );

  return (
    <Screen>
      <StackHeader title={t('research.title')} />
      <QueryContent query={query}>
        {(status) => (
          // The key resets the scroll position, so a withdrawal's banner is in view.
          <ScrollContent key={status.state}>
            {status.isWithdrawalPending && (
              <Banner
                icon="clock-outline"
                title={t('research.withdrawal.pendingTitle')}
                message={t('research.withdrawal.pending')}
              />
            )}
            {status.state === 'off' ? (
              <EmptyState
                icon="shield-lock-outline"
                sideIcons={['flask-outline', 'account-group-outline']}
                title={t('research.modes.documentation')}
                message={t('research.off.text')}
                actionLabel={t('research.off.action')}
                onAction={() => navigation.navigate('Consent')}
              />
            ) : (
              <Participation status={status} />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
