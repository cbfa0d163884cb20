import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';

export interface CsvRecord {
  /** 1-based. For a record with a quoted line break, its last line. */
  line: number;
  cells: string[];
}

const MAX_FILE_MB = 20;
const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
const MAX_HEADER_LINE = 50;
const DELIMITER_PATTERN = /[,;\t]/;

/** `Drainage Class`, `drainage-class` and `drainageClass` all give `drainage_class`. */
export function toColumnName(headerCell: string): string {
  const words = headerCell.replace(/([a-z])([A-Z])/g, '$1 $2').match(/[\p{L}\d]+/gu) ?? [];
  return words.join('_').toLowerCase();
}

async function readText(path: string): Promise<string> {
  // `end` is inclusive, so at most one byte past the limit is read, also from a pipe.
  const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES }));
  if (bytes.length > MAX_FILE_BYTES) {
    throw new Error(`the file exceeds the limit of ${MAX_FILE_MB} MB`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error('the file is not UTF-8 text; save it as "CSV UTF-8"');
  }
}

/** The header is the first line that names the most `columnNames`, so a title above it is skipped. */
function findHeader(text: string, columnNames: string[]): { line: number; delimiter: string } {
  const lines = text.split(/\r\n|\n|\r/, MAX_HEADER_LINE);
  const matchCounts = lines.map(line => {
    const names = line.split(DELIMITER_PATTERN).map(toColumnName);
    return columnNames.filter(name => names.includes(name)).length;
  });
  const headerIndex = matchCounts.indexOf(Math.max(1, ...matchCounts));
  const header = lines[headerIndex];
  if (header === undefined) {
    throw new Error(
      `no header in lines 1 to ${MAX_HEADER_LINE}; expected the columns ${columnNames.join(', ')}, ` +
        'separated by commas, semicolons or tabs',
    );
  }
  // csv-parse 7.0's `delimiter_auto` throws on quoted cells and on non-ASCII text.
  const delimiter = [';', ','].find(candidate => header.includes(candidate)) ?? '\t';
  return { line: headerIndex + 1, delimiter };
}

/** Returns the non-empty records of the file at `path`, starting with its header. */
export async function readRecords(path: string, columnNames: string[]): Promise<CsvRecord[]> {
  const text = await readText(path);
  const header = findHeader(text, columnNames);
  const records: CsvRecord[] = [];
  parse(text, {
    delimiter: header.delimiter,
    from_line: header.line,
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record: (cells, { lines }) => {
      records.push({ line: lines, cells });
      return null;
    },
  });
  return records;
}
