import { parseConfig, serverConfigSchema } from '../src/config.ts';

const environment = {
  DATABASE_URL: 'postgres://treadcast:secret@127.0.0.1/treadcast',
  WEATHER_API_URL: 'http://127.0.0.1:8080',
};

test.each(['DATABASE_URL', 'WEATHER_API_URL'])('%s has no default', name => {
  expect(() => parseConfig(serverConfigSchema, { ...environment, [name]: undefined })).toThrow(
    `${name}: is not set`,
  );
});

test('an empty variable takes its default', () => {
  expect(parseConfig(serverConfigSchema, { ...environment, PORT: '' }).PORT).toBe(3000);
});

test('an invalid value is reported by variable name', () => {
  expect(() => parseConfig(serverConfigSchema, { ...environment, PORT: 'http' })).toThrow('PORT');
});

test('the error for an invalid DATABASE_URL omits its value', () => {
  const invalidEnvironment = { ...environment, DATABASE_URL: 'mysql://root:secret@127.0.0.1' };
  expect(() => parseConfig(serverConfigSchema, invalidEnvironment)).toThrow(
    new Error('Invalid configuration. DATABASE_URL: must be a postgres:// URL'),
  );
});
