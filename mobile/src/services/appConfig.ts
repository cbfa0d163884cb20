import NativeAppConfig from '../specs/NativeAppConfig';

export interface AppConfig {
  /** Has no trailing slash. */
  apiUrl: string | null;
  supportEmail: string | null;
  /** Mounting the Google map without a key is a native crash. */
  hasMapsKey: boolean;
}

/** Returns the settings that the native build read from `mobile/.env`. */
export function readAppConfig(): AppConfig {
  const { apiUrl, supportEmail, hasMapsKey } = NativeAppConfig.getConstants();
  return { apiUrl: apiUrl || null, supportEmail: supportEmail || null, hasMapsKey };
}
