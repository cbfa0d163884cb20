import { DAY_MS } from '@treadcast/common';
import { startFakeWeatherServer } from '@treadcast/dev/weather/fakeWeatherServer.ts';
import { buildForecastBody } from '@treadcast/dev/weather/forecastProtocol.ts';
import { DRY_WEATHER } from '@treadcast/dev/weather/weatherSource.ts';
import { createLogger } from '../src/logger.ts';
import { HOURLY_VARIABLE_NAMES, parseForecastResponse } from '../src/weather/forecastResponse.ts';
import { createWeatherClient } from '../src/weather/weatherClient.ts';

const clock = { now: () => Date.parse('2027-01-07T17:00:00Z') };

let weatherServer;
let delaysMs;
beforeEach(async () => {
  weatherServer = await startFakeWeatherServer(clock, ({ lat }) => ({
    ...DRY_WEATHER,
    tempC: lat,
  }));
  delaysMs = [];
});
afterEach(() => weatherServer.stop());

function fetchWeather(latitudes = [35], config = {}) {
  const client = createWeatherClient({
    config: { WEATHER_API_URL: weatherServer.url, WEATHER_TIMEOUT_SECONDS: 30, ...config },
    clock,
    logger: createLogger('silent'),
    sleep: async delayMs => delaysMs.push(delayMs),
  });
  const locations = latitudes.map(lat => ({ lat, lon: -82 }));
  return client.fetchWeather(locations, clock.now() - 2 * DAY_MS, new AbortController().signal);
}

test.each([[[35]], [[37, 35, 36]]])(
  'the locations %j come back in request order',
  async latitudes => {
    const locations = await fetchWeather(latitudes);
    expect(locations.map(location => location.series.tempC[0])).toEqual(latitudes);
  },
);

test('the API key is sent in a header', async () => {
  await fetchWeather([35], { WEATHER_API_KEY: 'test-key' });
  expect(weatherServer.requests[0].apiKey).toBe('test-key');
});

test.each([[{ status: 503 }], [{ status: 429 }], ['truncated-json']])(
  '%j is retried',
  async fault => {
    weatherServer.faults = [fault];
    expect(await fetchWeather()).toHaveLength(1);
  },
);

test('a request with no response times out and is retried', async () => {
  weatherServer.faults = ['no-response'];
  expect(await fetchWeather([35], { WEATHER_TIMEOUT_SECONDS: 1 })).toHaveLength(1);
});

test.each([302, 400, 401, 403, 404])('status %i is not retried', async status => {
  weatherServer.faults = [{ status }];
  await expect(fetchWeather()).rejects.toThrow(`status ${status}`);
});

test('the retry after a 429 waits for Retry-After', async () => {
  weatherServer.faults = [{ status: 429, headers: { 'Retry-After': '60' } }];
  await fetchWeather();
  expect(delaysMs.map(delayMs => Math.floor(delayMs / 1000))).toEqual([60]);
});

test('retries stop after four attempts', async () => {
  weatherServer.faults = Array(5).fill({ status: 500 });
  await expect(fetchWeather()).rejects.toThrow('status 500: Simulated fault');
  expect(weatherServer.requests).toHaveLength(4);
});

test('a response in other units is rejected', () => {
  const query = {
    latitude: [35],
    longitude: [-82],
    hourly: HOURLY_VARIABLE_NAMES,
    past_days: 0,
    forecast_days: 1,
  };
  const body = buildForecastBody(query, () => DRY_WEATHER, clock.now());
  body.hourly_units.precipitation = 'inch';
  expect(() => parseForecastResponse(body, 1)).toThrow('hourly_units.precipitation');
});
