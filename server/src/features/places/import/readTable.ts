import { CsvError, type Options, parse } from 'csv-parse/sync';

import { OperatorProblem } from '../../../settings';
import { fieldReader, type FileRecord } from './records';

const DELIMITERS = [',', ';', '\t', '|'];
/** A title or notes may stand above the header. */
const HEADER_WITHIN_LINES = 30;
const DIALECT: Options = {
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

interface Header {
  names: string[];
  delimiter: string;
  line: number;
}

function findHeader(lines: string[]): Header {
  for (const [at, line] of lines.slice(0, HEADER_WITHIN_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const [names = []] = parse(line, {
        ...DIALECT,
        delimiter,
        skip_records_with_error: true,
      });
      const { name, lat, lng } = fieldReader(names)(names);
      if (name && lat && lng) return { names, delimiter, line: at + 1 };
    }
  }
  throw new OperatorProblem(
    `It is not JSON, and has no header with the columns name, latitude and longitude. It begins: ${JSON.stringify(lines.find(Boolean)?.slice(0, 80))}`
  );
}

interface Row {
  line: number;
  /** Missing where the row opens a quote that it doesn't close. */
  cells?: string[];
}

/** An unclosed quote would swallow the rows after it, so parsing starts again on the next line. */
function rowsOf(body: string, { delimiter, line: headerLine }: Header): Row[] {
  const rows: Row[] = [];
  let rest = Buffer.from(`${body}\n`);
  let line = headerLine + 1;

  for (;;) {
    const firstLine = line;
    let bytesRead = 0;
    try {
      parse(rest, {
        ...DIALECT,
        delimiter,
        on_record(cells: string[], info) {
          if (
            cells.some((cell) => cell.startsWith('"') && cell.includes('\n'))
          ) {
            throw new CsvError(
              'CSV_QUOTE_NOT_CLOSED',
              'Another row’s quote closed it.'
            );
          }
          rows.push({ line, cells });
          line = firstLine + info.lines;
          bytesRead = info.bytes;
          return null;
        },
      });
      return rows;
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      rows.push({ line: line++ });
      rest = rest.subarray(rest.indexOf('\n', bytesRead) + 1);
    }
  }
}

function flawOf(
  cells: string[] | undefined,
  columns: number
): string | undefined {
  if (!cells) return 'a quote is not closed at the end of its cell';
  return cells.slice(columns).some(Boolean)
    ? 'more cells than the header has; quote a cell that holds the separator'
    : undefined;
}

/** CSV or TSV. */
export function readTable(text: string): FileRecord[] {
  const lines = text.split(/\r\n?|\n/);
  const header = findHeader(lines);
  const read = fieldReader(header.names);

  return rowsOf(lines.slice(header.line).join('\n'), header)
    .filter(({ cells }) => !cells || cells.some(Boolean))
    .map(({ line, cells }) => ({
      place: `line ${line}`,
      fields: read(cells ?? []),
      flaw: flawOf(cells, header.names.length),
    }));
}
