import { useTranslation } from 'react-i18next';

import { ScrollContent } from '../layout/ScrollContent';
import { EmptyState } from '../ui/EmptyState';

export function NoMedicines({ onAdd }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="pill"
        sideIcons={['needle', 'clock-check-outline']}
        title={t('medicines.empty.title')}
        message={t('medicines.empty.message')}
        actionLabel={t('medicines.add')}
        onAction={onAdd}
      />
    </ScrollContent>
  );
}
