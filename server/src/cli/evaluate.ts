import { readObservationFiles } from '../evaluation/observations.ts';
import { formatReport } from '../evaluation/report.ts';
import { runCommand } from './runCommand.ts';
import { parseSoilArguments } from './soilArguments.ts';

await runCommand(async () => {
  const { soil, path } = parseSoilArguments('evaluate', 'DIRECTORY');
  console.log(formatReport(await readObservationFiles(path, soil)));
});
