import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { deviceLocationService } from '../src/services/location/deviceLocationService';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: { requestAuthorization: jest.fn(), getCurrentPosition: jest.fn() },
  PositionError: { PERMISSION_DENIED: 1 },
}));

test.each([
  ['granted', true],
  ['denied', false],
  ['disabled', false],
  ['restricted', false],
])('on iOS, authorization "%s" resolves to %s', async (result, isGranted) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Geolocation.requestAuthorization.mockResolvedValue(result);
  expect(await deviceLocationService.requestPermission()).toBe(isGranted);
  expect(Geolocation.requestAuthorization).toHaveBeenLastCalledWith('whenInUse');
});

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
])('on Android, coarse permission "%s" resolves to %s', async (result, isGranted) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
  expect(await deviceLocationService.requestPermission()).toBe(isGranted);
  expect(request).toHaveBeenLastCalledWith(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION);
});

test('resolves to the coordinates of the position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 49.3, longitude: -123.1 } }),
  );
  expect(await deviceLocationService.getPosition()).toEqual({ lat: 49.3, lon: -123.1 });
});

test.each([
  ['PERMISSION_DENIED', 'denied', 1],
  ['POSITION_UNAVAILABLE', 'unavailable', 2],
  ['TIMEOUT', 'unavailable', 3],
])('the error %s resolves to "%s"', async (_name, expectedStatus, code) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code }));
  expect(await deviceLocationService.getPosition()).toBe(expectedStatus);
});
