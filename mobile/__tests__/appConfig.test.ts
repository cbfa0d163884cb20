import { Platform } from 'react-native';
import { readAppConfig } from '../src/services/appConfig';

let mockVariables = {};
jest.mock('react-native-config', () => ({
  __esModule: true,
  get default() {
    return mockVariables;
  },
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['no .env', {}],
  ['an unedited .env.example', { API_URL: '', SUPPORT_EMAIL: '', GOOGLE_MAPS_IOS_KEY: '' }],
])('a build with %s has no settings', (_, variables) => {
  mockVariables = variables;
  expect(readAppConfig()).toEqual({ apiUrl: null, supportEmail: null, hasMapsKey: false });
});

test('trailing spaces and slashes are removed', () => {
  mockVariables = { API_URL: 'https://example.com/api/ ', SUPPORT_EMAIL: 'help@example.com ' };
  expect(readAppConfig()).toMatchObject({
    apiUrl: 'https://example.com/api',
    supportEmail: 'help@example.com',
  });
});

test.each(['http://example.com', 'example.com', 'https://'])('API_URL=%s is rejected', url => {
  mockVariables = { API_URL: url };
  expect(readAppConfig().apiUrl).toBeNull();
});

test.each([
  ['ios', true],
  ['android', false],
] as const)('with only an iOS Maps key, hasMapsKey on %s is %s', (platform, expected) => {
  mockVariables = { GOOGLE_MAPS_IOS_KEY: 'key' };
  jest.replaceProperty(Platform, 'OS', platform);
  expect(readAppConfig().hasMapsKey).toBe(expected);
});
