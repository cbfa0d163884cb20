import { systemClock } from '@treadcast/common';
import axios from 'axios';
import { getCountry, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { AppConfig } from './appConfig';
import { createCrashReporter } from './crashReporter';
import { deviceLocationService } from './location/deviceLocationService';
import { GoogleNetworkMap } from './map/GoogleNetworkMap';
import type { Services } from './types';

export function createDeviceServices({ apiUrl, hasMapsKey, supportEmail }: AppConfig): Services {
  return {
    http: axios.create({ baseURL: apiUrl ?? undefined }),
    clock: systemClock,
    crashReporter: createCrashReporter(),
    locale: { getCountry, getTimeZone, uses24HourClock },
    location: deviceLocationService,
    NetworkMap: hasMapsKey ? GoogleNetworkMap : null,
    supportEmail,
  };
}
