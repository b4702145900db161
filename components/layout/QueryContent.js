import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { ScrollContent } from './ScrollContent';

/**
 * Renders a query's error or loading state, or children(data).
 * @param {{query: import('../../hooks/useQuery').Query, children: (data) => React.ReactNode}} props
 */
export function QueryContent({ query, children }) {
  if (query.error) {
    return (
      <ScrollContent>
        <ErrorState onRetry={query.reload} />
      </ScrollContent>
    );
  }
  return query.isLoading ? <LoadingState /> : children(query.data);
}
