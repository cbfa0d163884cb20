import { MINUTE_MS } from '@treadcast/common';
import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import type { LocationService } from './types';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

export const deviceLocationService: LocationService = {
  async requestPermission() {
    const result =
      Platform.OS === 'ios'
        ? await Geolocation.requestAuthorization('whenInUse')
        : await PermissionsAndroid.request('android.permission.ACCESS_COARSE_LOCATION');
    return result === 'granted';
  },

  getPosition() {
    return new Promise(resolve => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        ({ code }) => resolve(code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable'),
        {
          accuracy: { android: 'balanced', ios: 'kilometer' },
          timeout: POSITION_TIMEOUT_MS,
          maximumAge: MAX_POSITION_AGE_MS,
          // Android's dialog would reappear on each foreground, which its own dismissal causes.
          showLocationDialog: false,
          forceRequestLocation: true,
        },
      );
    });
  },
};
