import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';
import type { FakeClock } from '../FakeClock';

const CLOCK_REQUEST_TIMEOUT_MS = 5000;

/** Sets `clock` to the dev server's time, now and on each foreground. */
export function followDevClock(http: AxiosInstance, clock: FakeClock): Promise<void> {
  function syncClock() {
    return http.get<{ nowMs: number }>('/dev/clock', { timeout: CLOCK_REQUEST_TIMEOUT_MS }).then(
      response => clock.setTime(response.data.nowMs),
      () => console.info('GET /dev/clock failed, so the clock is unchanged'),
    );
  }

  AppState.addEventListener('change', state => state === 'active' && syncClock());
  return syncClock();
}
