import { z } from 'zod';
import { readRecords, toColumnName, type CsvRecord } from './readRecords.ts';

export interface CsvRow<Row> {
  line: number;
  row: Row;
}

const MAX_REPORTED_ERRORS = 20;
const MAX_QUOTED_CELL_LENGTH = 60;

/** A cell that holds a number with a decimal point or a decimal comma, and no digit grouping. */
export const decimalSchema = z
  .string()
  .regex(/^[+−-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i, 'expected a number such as 12.5 or 12,5')
  .transform(cell => Number(cell.replace(',', '.').replace('−', '-')))
  .pipe(z.number());

/** Unlike `.optional()`, this keeps the column itself required. */
export function allowEmptyCells<Output>(cellSchema: z.ZodType<Output, string>) {
  return z.custom<string | undefined>().pipe(cellSchema.optional());
}

function parseHeader({ line, cells }: CsvRecord, rowSchema: z.ZodObject): string[] {
  const names = cells.map(toColumnName);
  const duplicateName = names.find((name, index) => name !== '' && names.indexOf(name) < index);
  if (duplicateName) {
    throw new Error(`line ${line}: duplicate column ${duplicateName}`);
  }
  const requiredNames =
    rowSchema.safeParse({}).error?.issues.map(issue => String(issue.path[0])) ?? [];
  const missingNames = requiredNames.filter(name => !names.includes(name));
  if (missingNames.length > 0) {
    throw new Error(`line ${line}: missing column ${missingNames.join(', ')}`);
  }
  return names;
}

function formatIssue(
  line: number,
  issue: z.core.$ZodIssue,
  cellsByName: Record<string, string | undefined>,
): string {
  if (issue.path.length === 0) {
    return `line ${line}: ${issue.message}`;
  }
  const name = String(issue.path[0]);
  const cell = cellsByName[name]?.slice(0, MAX_QUOTED_CELL_LENGTH);
  const cause =
    cell === undefined ? 'the cell is empty' : `${issue.message}, found ${JSON.stringify(cell)}`;
  return `line ${line}, column ${name}: ${cause}`;
}

function parseRows<Schema extends z.ZodObject>(
  [header, ...records]: CsvRecord[],
  rowSchema: Schema,
): CsvRow<z.output<Schema>>[] {
  if (!header || records.length === 0) {
    throw new Error('the file has no rows below its header');
  }
  const names = parseHeader(header, rowSchema);
  const rows: CsvRow<z.output<Schema>>[] = [];
  const errors: string[] = [];
  for (const { line, cells } of records) {
    if (errors.length >= MAX_REPORTED_ERRORS) {
      errors.push(`line ${line} and later lines were not checked`);
      break;
    }
    if (cells.length !== names.length) {
      errors.push(`line ${line}: expected ${names.length} cells, found ${cells.length}`);
      continue;
    }
    const cellsByName = Object.fromEntries(
      names.map((name, index) => [name, cells[index]?.trim() || undefined]),
    );
    const result = rowSchema.safeParse(cellsByName);
    if (result.success) {
      rows.push({ line, row: result.data });
    } else {
      errors.push(...result.error.issues.map(issue => formatIssue(line, issue, cellsByName)));
    }
  }
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
  return rows;
}

/**
 * Reads a CSV file as spreadsheets save it. The keys of `rowSchema` are lower_snake_case column
 * names; an optional key is an optional column, and an empty cell is undefined. Other columns are
 * ignored. Each line of a thrown error starts with `path`.
 */
export async function readCsv<Schema extends z.ZodObject>(
  path: string,
  rowSchema: Schema,
): Promise<CsvRow<z.output<Schema>>[]> {
  try {
    return parseRows(await readRecords(path, Object.keys(rowSchema.shape)), rowSchema);
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    throw new Error(
      message.replace(/^/gm, () => `${path}: `),
      { cause: error },
    );
  }
}
