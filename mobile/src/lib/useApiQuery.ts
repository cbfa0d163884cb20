import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsOnline } from '../hooks/useIsOnline';
import { getRejectionCode } from './api';

interface ApiQueryOptions<T> {
  queryKey: QueryKey;
  fetchData(): Promise<T>;
  /** Its result is displayed until `fetchData` first succeeds. */
  readCache?(): Promise<T | null>;
  staleTime?: number;
}

export interface ApiQuery<T> {
  /** Undefined while nothing has been fetched or found in the cache. */
  data: T | undefined;
  /** The error of the last fetch. A failed fetch keeps `data`. */
  error: Error | null;
  /** The device has no connection, or the API gave no usable answer. */
  isOffline: boolean;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

export function useApiQuery<T>({
  queryKey,
  fetchData,
  readCache,
  ...queryOptions
}: ApiQueryOptions<T>): ApiQuery<T> {
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = useQuery({
    ...queryOptions,
    queryKey,
    async queryFn({ client }) {
      if (readCache && client.getQueryData(queryKey) === undefined) {
        const cachedData = await readCache();
        client.setQueryData(queryKey, cachedData ?? undefined, { updatedAt: 0 });
      }
      return fetchData();
    },
  });
  const isOffline = !isOnline || (error !== null && getRejectionCode(error) === null);
  return { data, error, isOffline, isFetching, refetch };
}
