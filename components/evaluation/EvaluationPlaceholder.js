import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';

/** The error, loading or empty state of an evaluation. A refused range has none of them. */
export function EvaluationPlaceholder({ query, onRecord }) {
  const { t } = useTranslation();
  if (query.error) return <ErrorState onRetry={query.reload} />;
  if (query.isLoading) return <LoadingState />;
  if (query.data === null) return null;

  const count = query.data.unsavedDraftCount;
  return (
    <EmptyState
      icon="chart-line"
      sideIcons={['calendar-check-outline', 'file-pdf-box']}
      title={t('evaluation.empty.title')}
      message={count > 0 ? t('evaluation.unsavedDrafts', { count }) : t('evaluation.empty.message')}
      actionLabel={t('evaluation.empty.action')}
      onAction={onRecord}
    />
  );
}
