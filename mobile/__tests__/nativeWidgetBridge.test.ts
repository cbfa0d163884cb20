import { buildWidgetSnapshot } from '@treadcast/common';
import { nativeWidgetBridge } from '../src/services/widgetBridge/nativeWidgetBridge';
import NativeWidgetBridge from '../src/specs/NativeWidgetBridge';

jest.mock('../src/specs/NativeWidgetBridge', () => ({
  saveSnapshot: jest.fn(),
  saveSummaryRequest: jest.fn(),
}));

const nativeModule = jest.mocked(NativeWidgetBridge);
const snapshot = buildWidgetSnapshot([], 0, '12h');

test('saveSnapshot passes the snapshot as JSON', async () => {
  await nativeWidgetBridge.saveSnapshot(snapshot);
  expect(JSON.parse(nativeModule.saveSnapshot.mock.lastCall![0])).toEqual(snapshot);
});

test('saveSnapshot rejects if the native module does', async () => {
  nativeModule.saveSnapshot.mockRejectedValueOnce(new Error('No App Group'));
  await expect(nativeWidgetBridge.saveSnapshot(snapshot)).rejects.toThrow('No App Group');
});

test('saveApiCredentials passes the summary URL and the bearer id', async () => {
  await nativeWidgetBridge.saveApiCredentials({
    apiUrl: 'https://example.com/api',
    installId: 'id',
  });
  expect(nativeModule.saveSummaryRequest).toHaveBeenCalledWith(
    'https://example.com/api/watches/summary',
    'id',
  );
});
