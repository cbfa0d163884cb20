import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { DRAINAGE_CLASSES, TERRAINS } from '@treadcast/common';
import { z } from 'zod';
import type { Soil } from '../model/soil.ts';

/** Parses `--terrain T --drainage D PATH`. `pathName` is the name of PATH in the usage line. */
export function parseSoilArguments(
  commandName: string,
  pathName: string,
): { soil: Soil; path: string } {
  const { values, positionals } = parseArgs({
    options: { terrain: { type: 'string' }, drainage: { type: 'string' } },
    allowPositionals: true,
  });
  const result = z
    .object({
      terrain: z.enum(TERRAINS, `--terrain must be one of ${TERRAINS.join(', ')}`),
      drainage: z.enum(
        DRAINAGE_CLASSES,
        `--drainage must be one of ${DRAINAGE_CLASSES.join(', ')}`,
      ),
      positionals: z.tuple([z.string()], `Expected one ${pathName}, found ${positionals.length}`),
    })
    .safeParse({ ...values, positionals });
  if (!result.success) {
    const usage = `Usage: npm run ${commandName} -- --terrain TERRAIN --drainage DRAINAGE ${pathName}`;
    throw new Error([...result.error.issues.map(issue => issue.message), usage].join('\n'));
  }
  const {
    terrain,
    drainage,
    positionals: [path],
  } = result.data;
  // npm runs scripts in the project root, and passes the caller's directory in INIT_CWD.
  return {
    soil: { terrain, drainageClass: drainage },
    path: resolve(process.env.INIT_CWD ?? '', path),
  };
}
