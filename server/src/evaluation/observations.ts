import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '@treadcast/common';
import { z } from 'zod';
import { allowEmptyCells, decimalSchema, readCsv } from '../csv/readCsv.ts';
import { createInitialState } from '../model/modelState.ts';
import { scoreHours } from '../model/scoreModel.ts';
import { sumTerms } from '../model/scoreTerms.ts';
import type { Soil } from '../model/soil.ts';
import { toWeatherRecord, weatherRowSchema } from '../weather/weatherCsv.ts';

/** One hour that has an estimate, with the number of times it was observed wet and dry. */
export interface Observation {
  timeMs: number;
  score: number;
  /** The score without `coldPenalty` and the surface cap. */
  baseScore: number;
  wetCount: number;
  dryCount: number;
}

export interface ObservationFile {
  fileName: string;
  observations: Observation[];
}

const countSchema = allowEmptyCells(
  decimalSchema.pipe(z.int('expected a whole number').min(0, 'expected 0 or more')),
);
const labelledRowSchema = weatherRowSchema.extend({
  wet_count: countSchema,
  dry_count: countSchema,
});

async function readObservations(path: string, soil: Soil): Promise<Observation[]> {
  const rows = await readCsv(path, labelledRowSchema);
  const { startMs, series } = toWeatherRecord(path, rows);
  const hours = scoreHours(series, soil, createInitialState(series, null));
  return rows.flatMap(({ row }) => {
    const hour = hours[(row.time - startMs) / HOUR_MS];
    if (!hour) {
      return [];
    }
    return {
      timeMs: row.time,
      score: hour.score,
      baseScore: Math.max(0, sumTerms({ ...hour, coldPenalty: 0 })),
      wetCount: row.wet_count ?? 0,
      dryCount: row.dry_count ?? 0,
    };
  });
}

/** Scores every labelled CSV file in `directory` as `soil`. */
export async function readObservationFiles(
  directory: string,
  soil: Soil,
): Promise<ObservationFile[]> {
  const fileNames = (await readdir(directory)).filter(name => /^[^.].*\.csv$/i.test(name)).sort();
  if (fileNames.length === 0) {
    throw new Error(`${directory}: the directory has no .csv file`);
  }
  const files: ObservationFile[] = [];
  for (const fileName of fileNames) {
    files.push({ fileName, observations: await readObservations(join(directory, fileName), soil) });
  }
  return files;
}
