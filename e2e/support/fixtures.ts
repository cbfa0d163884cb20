import { test as baseTest, expect } from '@playwright/test';
import { startDevServer } from '@treadcast/dev/server/devServer.ts';
import { readCatalog, SHIPPED_CATALOG_PATH } from '@treadcast/server/src/catalog/catalogCsv.ts';

/** A Thursday, at 12:10 in Asheville, which is the preview's location. */
export const START_TIME_MS = Date.parse('2027-01-07T17:10:00Z');

const REGIONS = ['NC', 'QC'];

export const test = baseTest.extend({
  /** Options of `startDevServer`. Set them with `test.use`. */
  serverOptions: [{}, { option: true }],

  /** The real API in its own database, with weather loaded for part of the shipped catalog. */
  server: async ({ serverOptions }, provideFixture) => {
    const catalog = await readCatalog(SHIPPED_CATALOG_PATH);
    const server = await startDevServer({
      networks: catalog.filter(network => REGIONS.includes(network.region)),
      startTimeMs: START_TIME_MS,
      ...serverOptions,
    });
    await server.runJobs();
    await provideFixture(server);
    await server.stop();
  },

  /** Calls a dev control, as in `postControl('/dev/fault', { status: 503 })`. */
  postControl: async ({ server, request }, provideFixture) => {
    await provideFixture((path, data = {}) =>
      request.post(server.url + path, { data, failOnStatusCode: true }),
    );
  },

  /** Starts the app with the given preview parameters. An uncaught error fails the test. */
  openApp: async ({ server, page }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provideFixture(({ shouldSkipOnboarding = true, ...parameters } = {}) => {
      const query = new URLSearchParams({
        apiUrl: server.url,
        ...(shouldSkipOnboarding && { onboarding: 'skip' }),
        ...parameters,
      });
      return page.goto(`${process.env.PREVIEW_URL}?${query}`);
    });
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
