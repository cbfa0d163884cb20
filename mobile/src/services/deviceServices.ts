import { systemClock } from '@treadcast/common';
import axios from 'axios';
import { Appearance } from 'react-native';
import { getCountry, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { AppConfig } from './appConfig';
import { backgroundFetchScheduler } from './background/backgroundFetchScheduler';
import { unavailableBillingService } from './billing/unavailableBillingService';
import { createCrashReporter } from './crashReporter';
import { deviceLocationService } from './location/deviceLocationService';
import { GoogleNetworkMap } from './map/GoogleNetworkMap';
import { createNotifeeNotifier } from './push/notifeeNotifier';
import { OutboxPushService } from './push/OutboxPushService';
import type { Services } from './types';
import { nativeWidgetBridge } from './widgetBridge/nativeWidgetBridge';

export function createDeviceServices({ apiUrl, hasMapsKey, supportEmail }: AppConfig): Services {
  const http = axios.create({ baseURL: apiUrl ?? undefined });
  const crashReporter = createCrashReporter();
  const notifier = createNotifeeNotifier();
  return {
    apiUrl,
    http,
    backgroundScheduler: backgroundFetchScheduler,
    billing: unavailableBillingService,
    clock: systemClock,
    crashReporter,
    locale: { getCountry, getTimeZone, uses24HourClock },
    location: deviceLocationService,
    NetworkMap: hasMapsKey ? GoogleNetworkMap : null,
    notifier,
    push: new OutboxPushService({ http, crashReporter, notifier }),
    setColorScheme: Appearance.setColorScheme,
    supportEmail,
    widgetBridge: nativeWidgetBridge,
  };
}
