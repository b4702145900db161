import isEqual from 'fast-deep-equal';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { loadRecords } from '../../actions/evaluation/loadRecords';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../hooks/useQuery';
import { evaluateRecords } from '../../lib/evaluation/evaluateRecords';
import { getCurrentTimestamp } from '../../lib/timestamps';

async function loadOptionalRecords(connection, range) {
  return range && loadRecords(connection, range);
}

/** Returns the query of range's evaluation. Its data is null while range is null. */
export function useEvaluation(range) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const query = useQuery(loadOptionalRecords, range);
  const records = query.data;
  const evaluation = useMemo(
    () => records && evaluateRecords(records, getCurrentTimestamp(clock), t),
    [records, clock, t],
  );

  // The cards render in a later, interruptible pass, so that they and evaluateRecords do not block
  // input in one task.
  const deferredEvaluation = useDeferredValue(evaluation);
  const isLoading = query.isLoading || !isEqual(deferredEvaluation?.range, evaluation?.range);
  // Only an evaluation is deferred: null and undefined take effect at once.
  const data = evaluation && deferredEvaluation;
  return { ...query, isLoading, data: isLoading ? undefined : data };
}
