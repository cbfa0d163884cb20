import { Platform } from 'react-native';
import Config from 'react-native-config';

export interface AppConfig {
  /** Null unless `API_URL` is an https address, since requests carry the bearer id. */
  apiUrl: string | null;
  supportEmail: string | null;
  /** Mounting the Google map without a key is a native crash. */
  hasMapsKey: boolean;
}

/** Returns the settings that the native build read from `mobile/.env`. */
export function readAppConfig(): AppConfig {
  const apiUrl = Config.API_URL?.trim().replace(/\/+$/, '');
  const mapsKey =
    Platform.OS === 'ios' ? Config.GOOGLE_MAPS_IOS_KEY : Config.GOOGLE_MAPS_ANDROID_KEY;
  return {
    apiUrl: apiUrl?.startsWith('https://') ? apiUrl : null,
    supportEmail: Config.SUPPORT_EMAIL?.trim() || null,
    hasMapsKey: Boolean(mapsKey?.trim()),
  };
}
