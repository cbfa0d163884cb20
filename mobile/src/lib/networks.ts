import { hashKey, useQuery } from '@tanstack/react-query';
import {
  networkListSchema,
  type Coordinates,
  type NetworkList,
  type NetworkSummary,
} from '@treadcast/common';
import { readCachedNearby, writeCachedNearby } from '../offline/nearbyCache';
import { listCachedNetworks } from '../offline/readingCache';
import { useServices } from '../services/ServicesContext';
import { mergeNetworkLists } from '../utils/networkLists';
import { callApi } from './api';
import { useApiQuery, type ApiQuery } from './useApiQuery';

export function useNearbyNetworks(
  center: Coordinates | null,
  radiusKm: number,
): ApiQuery<NetworkList | null> {
  const services = useServices();
  const { clock, crashReporter } = services;
  const area = center && { ...center, radius: radiusKm };
  return useApiQuery({
    queryKey: ['networks', 'nearby', area],
    async fetchData() {
      if (!area) {
        return null;
      }
      const list = await callApi(services, {
        method: 'GET',
        route: '/networks',
        query: area,
        responseSchema: networkListSchema,
      });
      const fetchedAt = new Date(clock.now()).toISOString();
      await writeCachedNearby({ area, list, fetchedAt }).catch(error =>
        crashReporter.recordError(error),
      );
      return list;
    },
    async readCache() {
      const cachedNearby = await readCachedNearby(clock.now());
      return cachedNearby && hashKey([cachedNearby.area]) === hashKey([area])
        ? cachedNearby.list
        : null;
    },
  });
}

export function useNetworkSearch(searchText: string): ApiQuery<NetworkList> {
  const services = useServices();
  return useApiQuery({
    queryKey: ['networks', 'search', searchText],
    fetchData: () =>
      callApi(services, {
        method: 'GET',
        route: '/networks/search',
        query: { q: searchText },
        responseSchema: networkListSchema,
      }),
  });
}

/** While `isOffline`, the networks with a cached reading, then the rest of the last Nearby list. */
export function useCachedNetworks(isOffline: boolean): NetworkSummary[] {
  const { clock } = useServices();
  const { data = [] } = useQuery({
    queryKey: ['networks', 'cached'],
    enabled: isOffline,
    staleTime: 0,
    async queryFn() {
      const nearbyNetworks = (await readCachedNearby(clock.now()))?.list.networks ?? [];
      return mergeNetworkLists(
        await listCachedNetworks(clock.now()),
        // The distances were measured from an earlier location.
        nearbyNetworks.map(network => ({ ...network, distanceKm: null })),
      );
    },
  });
  return isOffline ? data : [];
}
