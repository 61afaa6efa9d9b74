import {CsvError, parse} from 'csv-parse/sync';
import {z} from 'zod';

import type {PositionFix} from '@/models/PositionFix';

import {InputError} from './InputError';

const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** Only a decimal part shows that the other separator groups thousands, as in `1,068.1`. */
const GROUPED_NUMBER = /^([+-]?\d{1,3})([,. '])(\d{3})(?!\2)[.,](\d+)$/;
const COMPACT_UTC_OFFSET = /([+-]\d\d)(\d\d)$/;
const UNKNOWN_VALUE = /^(|nan|null|n\/?a)$/i;

function createNumberSchema(decimalSeparator: string) {
  return z
    .string()
    .overwrite(text =>
      text
        .normalize('NFKC')
        .replace('−', '-')
        .replace(GROUPED_NUMBER, '$1$3.$4')
        .replace(decimalSeparator, '.'),
    )
    .regex(DECIMAL_NUMBER, 'expected a number such as 1257.5')
    .transform(Number);
}

function createRangeSchema(limitDeg: number) {
  const message = `expected degrees from -${limitDeg} to ${limitDeg}`;
  return z.number().min(-limitDeg, message).max(limitDeg, message);
}

const timestampSchema = z
  .string()
  .overwrite(text =>
    text.toUpperCase().replace(' ', 'T').replace(COMPACT_UTC_OFFSET, '$1:$2'),
  )
  .pipe(
    z.iso.datetime({
      offset: true,
      error:
        'expected an ISO 8601 time with a time zone, such as 2027-06-01T10:00:00Z',
    }),
  )
  .transform(Date.parse);

function createRowSchema(decimalSeparator: string) {
  const numberSchema = createNumberSchema(decimalSeparator);
  const optionalNumberSchema = z
    .string()
    .transform(text => (UNKNOWN_VALUE.test(text) ? null : text))
    .pipe(numberSchema.nullable());
  return z.object({
    t: timestampSchema,
    lat: numberSchema.pipe(createRangeSchema(90)),
    lon: numberSchema.pipe(createRangeSchema(180)),
    altM: optionalNumberSchema,
    speedMs: optionalNumberSchema,
    courseDeg: optionalNumberSchema,
    hAccM: optionalNumberSchema,
  });
}

interface Row {
  cells: string[];
  /** The line in the file, counted from 1. */
  rowNumber: number;
}

/** The header is the first line that names `lat`, so title and metadata lines are skipped. */
function findHeader(text: string) {
  const lines = text.split(/\r\n|\n|\r/);
  const index = Math.max(
    0,
    lines.findIndex(line => /\blat\b/i.test(line)),
  );
  const delimiter = /[,;\t]/.exec(lines[index])?.[0] ?? ',';
  return {rowNumber: index + 1, delimiter};
}

function readRows(
  text: string,
  delimiter: string,
  firstRowNumber: number,
): Row[] {
  const rows: Row[] = [];
  try {
    parse(text, {
      bom: true,
      delimiter,
      from_line: firstRowNumber,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record(cells, {lines}) {
        rows.push({cells: cells.map(cell => cell.trim()), rowNumber: lines});
        return null;
      },
    });
  } catch (error) {
    if (error instanceof CsvError) {
      throw new InputError(
        `row ${error.lines}, column ${Number(error.index) + 1}: ${error.message}`,
      );
    }
    throw error;
  }
  return rows;
}

function findColumnIndex(header: Row, column: string): number {
  const names = header.cells.map(name =>
    name.toLowerCase().replace(/[ _]/g, ''),
  );
  const index = names.indexOf(column.toLowerCase());
  if (index === -1 || index !== names.lastIndexOf(column.toLowerCase())) {
    throw new InputError(
      `row ${header.rowNumber}, column ${column}: expected once in the header, found "${header.cells.join(',')}"`,
    );
  }
  return index;
}

function checkCellCount(header: Row, {cells, rowNumber}: Row): void {
  const expectedCount = header.cells.length;
  if (
    cells.length < expectedCount ||
    cells.slice(expectedCount).some(cell => cell !== '')
  ) {
    const column = header.cells[cells.length] ?? expectedCount + 1;
    throw new InputError(
      `row ${rowNumber}, column ${column}: expected ${expectedCount} cells, found ${cells.length}`,
    );
  }
}

/** Throws an `InputError` that names the row and column of the first fault. */
export function parseTrack(text: string): PositionFix[] {
  const {rowNumber, delimiter} = findHeader(text);
  const [header, ...rows] = readRows(text, delimiter, rowNumber);
  if (header === undefined) {
    throw new InputError('the file is empty');
  }
  // Spreadsheets that write decimal commas separate cells with semicolons.
  const rowSchema = createRowSchema(delimiter === ';' ? ',' : '.');
  const columns = Object.keys(rowSchema.shape).map(name => ({
    name,
    index: findColumnIndex(header, name),
  }));
  if (rows.length === 0) {
    throw new InputError('the file has a header but no fixes');
  }

  return rows.map(row => {
    checkCellCount(header, row);
    const record = Object.fromEntries(
      columns.map(({name, index}) => [name, row.cells[index]]),
    );
    const result = rowSchema.safeParse(record);
    if (!result.success) {
      const [{path, message}] = result.error.issues;
      const column = String(path[0]);
      throw new InputError(
        `row ${row.rowNumber}, column ${column}: ${message}, found "${record[column]}"`,
      );
    }
    return result.data;
  });
}
