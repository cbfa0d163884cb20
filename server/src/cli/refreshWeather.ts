import { refreshWeather } from '../jobs/refreshWeather.ts';
import { createProductionDependencies } from '../productionDependencies.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const dependencies = await createProductionDependencies();
  const { failedCount } = await refreshWeather(dependencies, {
    onProgress: ({ refreshedCount, totalCount }) =>
      console.log(`Refreshed ${refreshedCount} of ${totalCount} networks`),
  });
  await dependencies.pool.end();
  if (failedCount > 0) {
    throw new Error(`${failedCount} networks were not refreshed and keep their previous readings.`);
  }
});
