import type { Clock } from '@treadcast/common';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { BackgroundScheduler } from './background/types';
import type { BillingService } from './billing/types';
import type { LocationService } from './location/types';
import type { NetworkMapProps } from './map/types';
import type { Notifier, PushService } from './push/types';
import type { WidgetBridge } from './widgetBridge/types';

export interface CrashReporter {
  recordError(error: Error): void;
}

export interface LocaleService {
  /** An ISO 3166-1 code, such as `US`. */
  getCountry(): string;
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

/** Everything outside the app. Each entry point constructs these and passes them to `App`. */
export interface Services {
  /** Null in a build without a valid `API_URL`. */
  apiUrl: string | null;
  /** Has `apiUrl` as its `baseURL`. Only `callApi` uses it. */
  http: AxiosInstance;
  backgroundScheduler: BackgroundScheduler;
  billing: BillingService;
  clock: Clock;
  crashReporter: CrashReporter;
  locale: LocaleService;
  location: LocationService;
  /** Null in a build without a Google Maps key. */
  NetworkMap: ComponentType<NetworkMapProps> | null;
  notifier: Notifier;
  push: PushService;
  /** Applies to the system's parts of the UI, such as the keyboard and the pickers. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
  supportEmail: string | null;
  widgetBridge: WidgetBridge;
}
