import { dayPlanSchema, type Coordinates, type DayPlan } from '@treadcast/common';
import { useServices } from '../services/ServicesContext';
import { callApi } from './api';
import { syncInstallation } from './installation';
import { useApiQuery, type ApiQuery } from './useApiQuery';

export function useDayPlan(
  center: Coordinates | null,
  radiusKm: number,
  date: string,
): ApiQuery<DayPlan | null> {
  const services = useServices();
  const query = center && { lat: center.lat, lon: center.lon, radius: radiusKm, date };
  return useApiQuery({
    queryKey: ['plans', 'planner', query],
    fetchData: async () =>
      query &&
      callApi(services, { method: 'GET', route: '/planner', query, responseSchema: dayPlanSchema }),
  });
}

export function useRoundup(): ApiQuery<DayPlan> {
  const services = useServices();
  return useApiQuery({
    queryKey: ['plans', 'roundup'],
    // It depends on the watches and the area that the server holds, which can change at any time.
    staleTime: 0,
    async fetchData() {
      await syncInstallation(services);
      return callApi(services, { method: 'GET', route: '/roundup', responseSchema: dayPlanSchema });
    },
  });
}
