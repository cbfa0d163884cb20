import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Values that the build read from `mobile/.env`. A missing string is empty. */
  getConstants(): { apiUrl: string; supportEmail: string; hasMapsKey: boolean };
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAppConfig');
