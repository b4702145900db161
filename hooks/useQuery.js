import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { reuseEqualMembers } from '../lib/reuseEqualMembers';
import { useReloadCallback } from './useReloadCallback';

// Each hook here runs load(connection, parameters). load must be a module-level function, and
// parameters a JSON value, which is compared by content.

/**
 * @typedef {object} Query
 * @property {unknown} data The result for the current parameters; undefined while loading.
 * @property {unknown} latestData The last result, also while other parameters are loading.
 * @property {Error | undefined} error
 * @property {boolean} isLoading
 * @property {() => Promise<void>} reload
 */

function useManualQuery(load, parameters) {
  const { database } = useServices();
  const key = JSON.stringify(parameters ?? null);
  const [result, setResult] = useState(null);
  const resultRef = useRef(null);

  // The database runs tasks in order, so the last result always belongs to the last request.
  const reload = useCallback(async () => {
    const nextResult = await database
      .read((connection) => load(connection, JSON.parse(key)))
      .then(
        (data) => ({ key, data: reuseEqualMembers(resultRef.current?.data, data) }),
        (error) => ({ key, error }),
      );
    if (nextResult.error) console.warn(`Query ${load.name} failed`, nextResult.error);
    if (isEqual(resultRef.current, nextResult)) return;
    resultRef.current = nextResult;
    setResult(nextResult);
  }, [database, load, key]);

  const isLoading = result?.key !== key;
  const { data, error } = isLoading ? {} : result;
  return { data, latestData: result?.data, error, isLoading, reload };
}

/** Stays current while its screen is focused. @returns {Query} */
export function useQuery(load, parameters) {
  const query = useManualQuery(load, parameters);
  useFocusEffect(useReloadCallback(query.reload));
  return query;
}

/** Stays current all the time, for components outside a screen. @returns {Query} */
export function useLiveQuery(load, parameters) {
  const query = useManualQuery(load, parameters);
  const subscribeToCommits = useReloadCallback(query.reload);
  useEffect(() => subscribeToCommits(), [subscribeToCommits]);
  return query;
}

/** Loads once per parameters value, for the initial state of an editor. @returns {Query} */
export function useInitialQuery(load, parameters) {
  const query = useManualQuery(load, parameters);
  const { reload } = query;
  useEffect(() => {
    reload();
  }, [reload]);
  return query;
}
