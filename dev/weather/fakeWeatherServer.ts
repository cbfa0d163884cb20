import type { Clock } from '@treadcast/common';
import { startHttpServer } from '@treadcast/server/src/httpServer.ts';
import express, { type Response } from 'express';
import { z } from 'zod';
import { buildForecastBody, forecastQuerySchema, type ForecastQuery } from './forecastProtocol.ts';
import type { WeatherSource } from './weatherSource.ts';

type WeatherFault =
  'no-response' | 'truncated-json' | { status: number; headers?: Record<string, string> };

export interface FakeWeatherServer {
  url: string;
  source: WeatherSource;
  /** Each request consumes the first entry. Null answers that request normally. */
  faults: (WeatherFault | null)[];
  requests: (ForecastQuery & { apiKey: string | undefined })[];
  /** Ends the connections of the requests that got the `no-response` fault. */
  closeHangingRequests(): void;
  stop(): Promise<void>;
}

function sendFault(response: Response, fault: Exclude<WeatherFault, 'no-response'>): void {
  if (fault === 'truncated-json') {
    response.type('json').send('[{"latitude":35.5,"hourly":{"time":[17Internal error');
  } else {
    response
      .status(fault.status)
      .set(fault.headers ?? {})
      .json({ error: true, reason: 'Simulated fault' });
  }
}

/** Serves `source` on loopback through the Open-Meteo forecast protocol. */
export async function startFakeWeatherServer(
  clock: Clock,
  source: WeatherSource,
): Promise<FakeWeatherServer> {
  const app = express().set('etag', false);
  const { port, stop } = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const hangingResponses: Response[] = [];
  const server: FakeWeatherServer = {
    url: `http://127.0.0.1:${port}`,
    source,
    faults: [],
    requests: [],
    closeHangingRequests() {
      hangingResponses.splice(0).forEach(response => response.destroy());
    },
    stop() {
      server.closeHangingRequests();
      return stop();
    },
  };

  app.get('/v1/forecast', (request, response) => {
    const query = forecastQuerySchema.safeParse(request.query);
    if (!query.success) {
      response.status(400).json({ error: true, reason: z.prettifyError(query.error) });
      return;
    }
    server.requests.push({ ...query.data, apiKey: request.get('X-Api-Key') });
    const fault = server.faults.shift();
    if (fault === 'no-response') {
      hangingResponses.push(response);
    } else if (fault) {
      sendFault(response, fault);
    } else {
      response.json(buildForecastBody(query.data, server.source, clock.now()));
    }
  });

  return server;
}
