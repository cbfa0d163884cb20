import { fileURLToPath } from 'node:url';
import {
  boundarySchema,
  DRAINAGE_CLASSES,
  latitudeSchema,
  longitudeSchema,
  networkIdSchema,
  networkSchema,
  TERRAINS,
} from '@treadcast/common';
import { z } from 'zod';
import { decimalSchema, readCsv } from '../csv/readCsv.ts';
import { REGION_NAMES } from './regions.ts';
import { findTimeZone } from './timeZones.ts';

export const SHIPPED_CATALOG_PATH = fileURLToPath(
  new URL('../../data/networks.csv', import.meta.url),
);

const lowercaseSchema = z.string().toLowerCase();
const uppercaseSchema = z.string().toUpperCase();

/** What a UTF-8 `é` or `’` becomes when a spreadsheet opens it as Windows-1252 or Mac Roman. */
const MOJIBAKE_PATTERN = /[ÂÃ√]\P{ASCII}|â€|‚Ä/u;

const labelSchema = z
  .string()
  .normalize()
  .max(200)
  .regex(/^[^\p{Control}\uFFFD]+$/u, 'expected one line without control or replacement characters')
  .refine(
    label => !MOJIBAKE_PATTERN.test(label),
    'the text was decoded with the wrong encoding; open the original file as UTF-8',
  );

/** A spreadsheet with a French locale saves a boolean as VRAI or FAUX. */
const booleanSchema = z.stringbool({
  truthy: ['true', 'yes', 'y', '1', 'vrai'],
  falsy: ['false', 'no', 'n', '0', 'faux'],
  error: 'expected true or false',
});

const jsonSchema = z.string().transform((cell, context): unknown => {
  try {
    return JSON.parse(cell);
  } catch {
    context.addIssue('expected a GeoJSON Polygon');
    return z.NEVER;
  }
});

const catalogRowSchema = z
  .object({
    id: lowercaseSchema.pipe(networkIdSchema),
    name: labelSchema,
    town: labelSchema,
    region: uppercaseSchema,
    country: uppercaseSchema.pipe(networkSchema.shape.country),
    lat: decimalSchema.pipe(latitudeSchema),
    lon: decimalSchema.pipe(longitudeSchema),
    drainage_class: lowercaseSchema.pipe(z.enum(DRAINAGE_CLASSES)),
    terrain: lowercaseSchema.pipe(z.enum(TERRAINS)),
    has_exposure_split: booleanSchema,
    soil_basis: lowercaseSchema.pipe(z.enum(['network', 'regional'])).optional(),
    land_manager: labelSchema.optional(),
    status_url: z.httpUrl('expected an http:// or https:// URL').optional(),
    boundary: jsonSchema.pipe(boundarySchema).optional(),
  })
  .refine(row => findTimeZone(row, row.country) !== undefined, {
    path: ['lat'],
    error: 'lat and lon are outside the US and Canada, or not in the country of the row',
    when: ({ issues }) => issues.length === 0,
  })
  .refine(row => row.region in REGION_NAMES[row.country], {
    path: ['region'],
    error: 'expected the two-letter code of a state or province in the country of the row',
    when: ({ issues }) => issues.length === 0,
  });

/** Keyed by the column names of the `networks` table. */
export type CatalogNetwork = z.infer<typeof catalogRowSchema> & { time_zone: string };

export async function readCatalog(path: string): Promise<CatalogNetwork[]> {
  const rows = await readCsv(path, catalogRowSchema);
  const linesById = new Map<string, number>();
  for (const { line, row } of rows) {
    if (linesById.has(row.id)) {
      throw new Error(
        `${path}: line ${line}, column id: duplicate of line ${linesById.get(row.id)}`,
      );
    }
    linesById.set(row.id, line);
  }
  return rows.map(({ row }) => ({ ...row, time_zone: findTimeZone(row, row.country)! }));
}
