import { useMemo } from 'react';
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
  return { ...query, data: evaluation };
}
