import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/ui/EmptyState';
import { PresentationProvider } from './PresentationProvider';

const REASONS = {
  openFailed: { icon: 'database-alert-outline', actionKey: 'common.retry' },
  newerDiary: { icon: 'update', actionKey: 'common.retry' },
  crashed: { icon: 'lifebuoy', actionKey: 'common.crashed.action' },
};

function RecoveryMessage({ reason, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={REASONS[reason].icon}
      title={t(`common.${reason}.title`)}
      message={t(`common.${reason}.message`)}
      actionLabel={t(REASONS[reason].actionKey)}
      onAction={onRetry}
    />
  );
}

/**
 * Follows the phone's theme and language, since the stored settings may be unreadable.
 * @param {{reason: keyof typeof REASONS, onRetry: () => void}} props
 */
export function RecoveryScreen({ reason, onRetry }) {
  return (
    <PresentationProvider appearance="system" languageSetting="system">
      <Screen>
        <ScrollContent>
          <RecoveryMessage reason={reason} onRetry={onRetry} />
        </ScrollContent>
      </Screen>
    </PresentationProvider>
  );
}
