import { setTimeout } from 'node:timers/promises';
import { DAY_MS, type Clock, type Coordinates } from '@treadcast/common';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { ServerConfig } from '../config.ts';
import {
  HOURLY_VARIABLE_NAMES,
  parseForecastResponse,
  type LocationWeather,
} from './forecastResponse.ts';

/** Today counts as a day, so 12 keep 240 hours ahead until well after the next refresh. */
const FORECAST_DAYS = 12;
const MAX_ATTEMPTS = 4;
const FIRST_BACKOFF_MS = 500;
const MAX_JITTER_MS = 250;

const errorBodySchema = z.object({ reason: z.string() });

export interface WeatherClient {
  /** Fetches the hours from the UTC day of `sinceMs` to the end of the forecast, with retries. */
  fetchWeather(
    locations: Coordinates[],
    sinceMs: number,
    signal: AbortSignal,
  ): Promise<LocationWeather[]>;
}

interface WeatherClientOptions {
  config: ServerConfig;
  clock: Clock;
  logger: Logger;
  sleep?: (delayMs: number, signal: AbortSignal) => Promise<void>;
}

class WeatherStatusError extends Error {
  readonly isRetryable: boolean;
  readonly retryAfterMs: number;

  constructor({ status, headers }: Response, reason: string) {
    super(`status ${status}: ${reason}`);
    this.isRetryable = status === 429 || status >= 500;
    this.retryAfterMs = Math.min(DAY_MS, Number(headers.get('Retry-After')) * 1000 || 0);
  }
}

async function readErrorReason(response: Response): Promise<string> {
  const body = errorBodySchema.safeParse(await response.json().catch(() => null));
  if (response.status < 400) {
    return 'redirected; check WEATHER_API_URL and WEATHER_API_KEY';
  }
  return body.data?.reason ?? response.statusText;
}

export function createWeatherClient({
  config,
  clock,
  logger,
  sleep = (delayMs, signal) => setTimeout(delayMs, undefined, { signal }),
}: WeatherClientOptions): WeatherClient {
  function buildUrl(locations: Coordinates[], sinceMs: number): string {
    const query = new URLSearchParams({
      latitude: locations.map(location => location.lat).join(),
      longitude: locations.map(location => location.lon).join(),
      hourly: HOURLY_VARIABLE_NAMES.join(),
      past_days: String(Math.floor(clock.now() / DAY_MS) - Math.floor(sinceMs / DAY_MS)),
      forecast_days: String(FORECAST_DAYS),
      timeformat: 'unixtime',
      timezone: 'GMT',
      ...(config.WEATHER_MODEL && { models: config.WEATHER_MODEL }),
    });
    return `${config.WEATHER_API_URL.replace(/\/$/, '')}/v1/forecast?${query}`;
  }

  async function sendRequest(locations: Coordinates[], sinceMs: number, signal: AbortSignal) {
    const timeoutSignal = AbortSignal.timeout(config.WEATHER_TIMEOUT_SECONDS * 1000);
    try {
      const response = await fetch(buildUrl(locations, sinceMs), {
        headers: config.WEATHER_API_KEY ? { 'X-Api-Key': config.WEATHER_API_KEY } : {},
        // Following a redirect would send the key to another host.
        redirect: 'manual',
        signal: AbortSignal.any([signal, timeoutSignal]),
      });
      if (!response.ok) {
        throw new WeatherStatusError(response, await readErrorReason(response));
      }
      return parseForecastResponse(await response.json(), locations.length);
    } catch (error) {
      throw timeoutSignal.aborted
        ? new Error(`no response within ${config.WEATHER_TIMEOUT_SECONDS} s`)
        : error;
    }
  }

  return {
    async fetchWeather(locations, sinceMs, signal) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await sendRequest(locations, sinceMs, signal);
        } catch (error) {
          signal.throwIfAborted();
          const statusError = error instanceof WeatherStatusError ? error : null;
          // fetch reports a network failure as "fetch failed", with the reason in `cause`.
          const { message: reason } = ((error as Error).cause ?? error) as Error;
          const shouldRetry = attempt < MAX_ATTEMPTS && statusError?.isRetryable !== false;
          const backoffMs = shouldRetry ? FIRST_BACKOFF_MS * 2 ** (attempt - 1) : 0;
          // Retry-After holds after the last attempt too, since the next batch shares the quota.
          const delayMs = statusError?.retryAfterMs || backoffMs;
          if (delayMs > 0) {
            logger.warn({ attempt, delayMs, reason }, 'Weather request failed; waiting');
            await sleep(delayMs + Math.random() * MAX_JITTER_MS, signal);
          }
          if (!shouldRetry) {
            throw new Error(`Weather request failed: ${reason}`);
          }
        }
      }
    },
  };
}
