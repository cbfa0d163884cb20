import { setTimeout } from 'node:timers/promises';
import { floorToHour } from '@treadcast/common';
import { HttpError } from '@treadcast/server/src/httpError.ts';
import { WEATHER_VARIABLES } from '@treadcast/server/src/model/weatherSeries.ts';
import { parseInput } from '@treadcast/server/src/routes/requestInput.ts';
import express, { Router } from 'express';
import { z } from 'zod';
import type { FakeClock } from '../FakeClock.ts';
import type { FakeWeatherServer } from '../weather/fakeWeatherServer.ts';

const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse);
const clockBodySchema = z.object({ time: timeSchema, shouldRunJobs: z.boolean().default(true) });
const rainBodySchema = z.object({ precipMm: z.number().min(0) });
const weatherBodySchema = z.object({
  from: timeSchema.default(-Infinity),
  to: timeSchema.default(Infinity),
  values: z.partialRecord(z.enum(WEATHER_VARIABLES), z.number().nullable()),
});
const faultBodySchema = z.object({
  delayMs: z.int().min(0).default(0),
  status: z.int().min(400).max(599).optional(),
});

interface DevControlOptions {
  clock: FakeClock;
  weatherServer: FakeWeatherServer;
  /** Refreshes every network, then runs the jobs that follow a refresh. */
  runJobs(): Promise<void>;
}

/** Routes under /dev that change the clock and the weather, and that delay or fail API calls. */
export function createDevControls({ clock, weatherServer, runJobs }: DevControlOptions): Router {
  const router = Router();
  let fault = faultBodySchema.parse({});

  function overrideWeather({ from, to, values }: z.infer<typeof weatherBodySchema>) {
    const previousSource = weatherServer.source;
    weatherServer.source = (location, timeMs) => {
      const hour = previousSource(location, timeMs);
      return timeMs >= from && timeMs <= to ? { ...hour, ...values } : hour;
    };
    return runJobs();
  }

  router.use('/dev', express.json());

  router.get('/dev/clock', (_request, response) => {
    response.json({ nowMs: clock.now() });
  });

  router.post('/dev/clock', async (request, response) => {
    const { time, shouldRunJobs } = parseInput(clockBodySchema, request.body);
    if (time < clock.now()) {
      throw new HttpError(400, 'INVALID_REQUEST', 'time: must not be before the dev clock');
    }
    clock.setTime(time);
    if (shouldRunJobs) {
      await runJobs();
    }
    response.status(204).end();
  });

  router.post('/dev/rain', async (request, response) => {
    const hourMs = floorToHour(clock.now());
    await overrideWeather({
      from: hourMs,
      to: hourMs,
      values: parseInput(rainBodySchema, request.body),
    });
    response.status(204).end();
  });

  router.post('/dev/weather', async (request, response) => {
    await overrideWeather(parseInput(weatherBodySchema, request.body));
    response.status(204).end();
  });

  router.post('/dev/fault', (request, response) => {
    fault = parseInput(faultBodySchema, request.body);
    response.status(204).end();
  });

  router.use(async (request, _response, next) => {
    if (!request.path.startsWith('/dev/')) {
      await setTimeout(fault.delayMs);
      if (fault.status) {
        throw new HttpError(fault.status, 'SIMULATED_FAULT', 'Simulated fault');
      }
    }
    next();
  });

  return router;
}
