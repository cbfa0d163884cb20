import NativeWidgetBridge from '../../specs/NativeWidgetBridge';
import type { WidgetBridge } from './types';

export const nativeWidgetBridge: WidgetBridge = {
  saveSnapshot: snapshot => NativeWidgetBridge.saveSnapshot(JSON.stringify(snapshot)),
  saveApiCredentials: ({ apiUrl, installId }) =>
    NativeWidgetBridge.saveSummaryRequest(`${apiUrl}/watches/summary`, installId),
};
