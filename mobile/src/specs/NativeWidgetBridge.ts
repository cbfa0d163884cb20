import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores `snapshotJson` where the widget reads it, and redraws the widget. */
  saveSnapshot(snapshotJson: string): Promise<void>;
  /**
   * Stores the request of the iOS App Intent in the keychain. Android stores nothing, because its
   * shortcut opens the app.
   */
  saveSummaryRequest(url: string, bearerToken: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgetBridge');
