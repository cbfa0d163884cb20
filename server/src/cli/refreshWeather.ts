import { assertMigrated } from '../db/migrations.ts';
import { refreshWeather } from '../jobs/refreshWeather.ts';
import { sendDueMessages } from '../jobs/sendDueMessages.ts';
import { createProductionDependencies } from '../productionDependencies.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const dependencies = await createProductionDependencies();
  await assertMigrated(dependencies.pool);
  const { failedCount } = await refreshWeather(dependencies, {
    onProgress: ({ refreshedCount, totalCount }) =>
      console.log(`Refreshed ${refreshedCount} of ${totalCount} networks`),
  });
  const { alertCount, roundupCount } = await sendDueMessages(dependencies);
  console.log(`Sent ${alertCount} alerts and ${roundupCount} roundups`);
  await dependencies.pool.end();
  if (failedCount > 0) {
    throw new Error(`${failedCount} networks were not refreshed and keep their previous readings.`);
  }
});
