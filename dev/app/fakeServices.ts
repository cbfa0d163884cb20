import type { Services } from '@treadcast/mobile/src/services/types';
import axios from 'axios';
import { FakeClock } from '../FakeClock';
import { FakeBackgroundScheduler } from './FakeBackgroundScheduler';
import { FakeBillingService } from './FakeBillingService';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeLocaleService } from './FakeLocaleService';
import { FakeLocationService } from './FakeLocationService';
import { FakeNetworkMap } from './FakeNetworkMap';
import { FakeNotifier } from './FakeNotifier';
import { FakePushService } from './FakePushService';
import { FakeWidgetBridge } from './FakeWidgetBridge';

/** Services that need no native module, for the browser preview and for tests. */
export function createFakeServices(apiUrl: string) {
  const http = axios.create({ baseURL: apiUrl });
  const crashReporter = new FakeCrashReporter();
  const notifier = new FakeNotifier();
  return {
    apiUrl,
    http,
    backgroundScheduler: new FakeBackgroundScheduler(),
    billing: new FakeBillingService(http),
    clock: new FakeClock(),
    crashReporter,
    locale: new FakeLocaleService(),
    location: new FakeLocationService(),
    NetworkMap: FakeNetworkMap,
    notifier,
    push: new FakePushService({ http, crashReporter, notifier }),
    setColorScheme: () => undefined,
    supportEmail: 'support@treadcast.example',
    widgetBridge: new FakeWidgetBridge(),
  } satisfies Services;
}
