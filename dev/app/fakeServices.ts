import type { Services } from '@treadcast/mobile/src/services/types';
import axios from 'axios';
import { FakeClock } from '../FakeClock';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeLocaleService } from './FakeLocaleService';
import { FakeLocationService } from './FakeLocationService';
import { FakeNetworkMap } from './FakeNetworkMap';

/** Services that need no native module, for the browser preview and for tests. */
export function createFakeServices(apiUrl: string) {
  const http = axios.create({ baseURL: apiUrl });
  return {
    http,
    clock: new FakeClock(),
    crashReporter: new FakeCrashReporter(),
    locale: new FakeLocaleService(),
    location: new FakeLocationService(),
    NetworkMap: FakeNetworkMap,
    supportEmail: 'support@treadcast.example',
  } satisfies Services;
}
