import { buildCatalogNetwork, startTestServer } from './testServer.ts';

const MAX_STEP_COUNT = 200;
const RAIN_STEP_MM = 2;
const CLOCK_STEP_HOURS = 2;

/** A test server with three PRIME networks, whose verdict is driven by the weather and the clock. */
export async function startAlertScenario() {
  const server = await startTestServer({
    networks: ['bent-creek', 'dupont', 'pisgah'].map(id => buildCatalogNetwork({ id })),
  });
  const client = server.createClient();
  await server.runJobs();

  /** Returns the number of steps that it took to reach `expectedVerdict`. */
  async function repeatUntil(expectedVerdict, runStep) {
    for (let stepCount = 1; stepCount <= MAX_STEP_COUNT; stepCount++) {
      await runStep(stepCount);
      const { body } = await client.get('/networks/search').query({ q: 'Bent Creek' });
      if (body.networks[0].conditions.verdict === expectedVerdict) {
        return stepCount;
      }
    }
    throw new Error(`The verdict is not ${expectedVerdict} after ${MAX_STEP_COUNT} steps`);
  }

  /** Increases the rain of the current hour. */
  function addRainUntil(expectedVerdict) {
    return repeatUntil(expectedVerdict, stepCount =>
      client.post('/dev/rain').send({ precipMm: stepCount * RAIN_STEP_MM }),
    );
  }

  /** Advances the clock and runs the jobs. Returns the number of hours. */
  async function advanceUntil(expectedVerdict) {
    const stepCount = await repeatUntil(expectedVerdict, () => {
      server.advanceHours(CLOCK_STEP_HOURS);
      return server.runJobs();
    });
    return stepCount * CLOCK_STEP_HOURS;
  }

  return { ...server, addRainUntil, advanceUntil };
}
