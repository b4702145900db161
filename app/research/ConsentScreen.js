import { useTranslation } from 'react-i18next';

import { joinResearch } from '../../actions/research/joinResearch';
import { withdrawFromResearch } from '../../actions/research/withdrawFromResearch';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ConsentForm } from '../../components/research/ConsentForm';
import { useServices } from '../../context/ServicesContext';
import { countExistingRecords } from '../../db/research/queue';
import { useAction } from '../../hooks/useAction';
import { useInitialQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';

export function ConsentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const services = useServices();
  const today = useToday();
  const query = useInitialQuery(countExistingRecords);

  // One action for both buttons, so that neither runs while the other is pending.
  const [submitDecision] = useAction(async (options) => {
    await (options ? joinResearch(services, options) : withdrawFromResearch(services));
    if (route.params?.isOnboarding) navigation.replace('Condition');
    else navigation.goBack();
  });

  return (
    <Screen>
      <StackHeader title={t('research.consent.title')} />
      <QueryContent query={query}>
        {(existingRecordCount) => (
          <ConsentForm
            existingRecordCount={existingRecordCount}
            today={today}
            onAccept={submitDecision}
            onDecline={() => submitDecision(null)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
