import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { parse as parseWhole } from 'csv-parse/sync';
import { dateOrderIn } from '../cells/dates.ts';
import { CutOffWatch } from './cut-off.ts';
import { FileFault } from './file-fault.ts';
import type { Style, Table } from './table.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH = { bytes: 32_768, lines: 20 };
const CHUNK = 16_384;
const DIALECT = { relax_column_count: true, relax_quotes: true, max_record_size: 2 ** 22 };

/** Pauses between chunks, so that a server goes on answering while it reads a file. */
async function* inChunks(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += CHUNK) {
    yield bytes.subarray(start, start + CHUNK);
    await setImmediate();
  }
}

const isBlank = (cell: string) => !cell.trim();

function lineBreaksIn(cells: readonly string[]): number {
  let count = 0;
  for (const cell of cells) if (cell.includes('\n')) count += cell.split('\n').length - 1;
  return count;
}

async function eachRecord(
  body: Buffer,
  { delimiter, firstLine }: { delimiter: string; firstLine: number },
  take: (cells: string[], where: string) => void,
): Promise<void> {
  let line = firstLine;
  const lineEnds = body.includes('\r') ? ['\r\n', '\n', '\r'] : '\n';
  const hasQuotes = body.includes('"');
  const parser = parse({ ...DIALECT, delimiter, record_delimiter: lineEnds });
  parser.on('data', (cells: string[]) => {
    try {
      if (!parser.destroyed && !cells.every(isBlank)) take(cells, `line ${line}`);
      line += hasQuotes ? 1 + lineBreaksIn(cells) : 1;
    } catch (error) {
      parser.destroy(error as Error);
    }
  });
  await pipeline(inChunks(body), parser).catch((error: unknown) => {
    if (!(error instanceof CsvError)) throw error;
    throw new FileFault('a quote is never closed, or the file is cut off', `line ${line}`);
  });
}

function rowReader(body: Buffer, header: string[], delimiter: string, firstLine: number) {
  const miscount = (cells: string[], hint: string, where: string) =>
    new FileFault(`${cells.length} cells under a header of ${header.length}; ${hint}`, where);

  const eachRow: Table['eachRow'] = async ({ shortRows }, take) => {
    const cutOff = new CutOffWatch(header.length);
    await eachRecord(body, { delimiter, firstLine }, (cells, where) => {
      if (cells.length > header.length && !cells.slice(header.length).every(isBlank)) {
        throw miscount(cells, `put quotes around a cell that holds "${delimiter}"`, where);
      }
      if (cells.length < header.length && !shortRows) {
        throw miscount(cells, 'the file may be cut off', where);
      }
      cutOff.see(cells, where);
      // Files joined end to end repeat their header.
      if (header.every((name, place) => name === cells[place]?.trim())) return;
      take(cells, where);
    });
    cutOff.check(/[\r\n][ \t]*$/.test(body.subarray(-256).toString()));
  };
  return eachRow;
}

function splitHeader(line: string, delimiter: string): string[] {
  const options = { ...DIALECT, delimiter, bom: true, skip_records_with_error: true };
  const cells = (parseWhole(line, options)[0] ?? []).map((cell) => cell.trim());
  return cells.slice(0, cells.findLastIndex((cell) => cell !== '') + 1);
}

/** Every reading of the first lines as a header, since a title may stand above the real one. */
export function* csvTables(bytes: Buffer): Generator<Table> {
  const start = bytes.subarray(0, HEADER_SEARCH.bytes).toString();
  const lines = start.split(/(?<=\n|\r(?!\n))/, HEADER_SEARCH.lines);
  let order: ReturnType<Style['dateOrder']> | undefined;
  const dateOrder = () => (order ??= dateOrderIn(bytes.toString()));
  let offset = 0;
  for (const [index, line] of lines.entries()) {
    offset += Buffer.byteLength(line);
    for (const delimiter of DELIMITERS.filter((mark) => line.includes(mark))) {
      const header = splitHeader(line, delimiter);
      yield {
        header,
        headerAt: `line ${index + 1}`,
        style: { commaSeparated: delimiter === ',', dateOrder },
        eachRow: rowReader(bytes.subarray(offset), header, delimiter, index + 2),
      };
    }
  }
}
