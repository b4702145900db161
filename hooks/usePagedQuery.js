import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { reuseEqualMembers } from '../lib/reuseEqualMembers';
import { useReloadCallback } from './useReloadCallback';

const PAGE_SIZE = 20;

/**
 * Loads a list by keyset paging, and keeps the loaded items current while the screen is focused.
 * @param {(connection, parameters: {after: object | null, limit: number}) => Promise<object[]>} loadPage
 *   A module-level function. It also receives the fields of parameters; after is the last item.
 * @param {object} [parameters] A JSON object, compared by content.
 * @returns {import('./useQuery').Query & {loadMore: () => Promise<void>}}
 */
export function usePagedQuery(loadPage, parameters = {}) {
  const { database } = useServices();
  const key = JSON.stringify(parameters);
  const [result, setResult] = useState(null);
  const resultRef = useRef(null);

  const loadItems = useCallback(
    (shouldAppend) =>
      // The task reads resultRef when it runs, so it builds on the tasks queued before it.
      database
        .read(async (connection) => {
          const previous = resultRef.current?.key === key ? resultRef.current : null;
          const loadedItems = previous?.items ?? [];
          if (shouldAppend && !previous?.hasMore) return;

          const keptItems = shouldAppend ? loadedItems : [];
          const limit = shouldAppend ? PAGE_SIZE : Math.max(PAGE_SIZE, loadedItems.length);
          const after = keptItems.at(-1) ?? null;
          const page = await loadPage(connection, { ...JSON.parse(key), after, limit });

          const items = reuseEqualMembers(loadedItems, [...keptItems, ...page]);
          const nextResult = { key, items, hasMore: page.length === limit };
          if (isEqual(previous, nextResult)) return;
          resultRef.current = nextResult;
          setResult(nextResult);
        })
        .catch((error) => {
          console.warn(`Query ${loadPage.name} failed`, error);
          resultRef.current = null;
          setResult({ key, error });
        }),
    [database, loadPage, key],
  );

  const reload = useCallback(() => loadItems(false), [loadItems]);
  const loadMore = useCallback(() => loadItems(true), [loadItems]);
  useFocusEffect(useReloadCallback(reload));

  const isLoading = result?.key !== key;
  const { items, error } = isLoading ? {} : result;
  return { data: items, latestData: result?.items, error, isLoading, reload, loadMore };
}
