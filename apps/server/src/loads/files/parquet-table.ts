import { setImmediate } from 'node:timers/promises';
import { sum } from '@overline/core/numbers';
import { parquetMetadataAsync, parquetReadObjects, parquetSchema } from 'hyparquet';
import { compressors } from 'hyparquet-compressors';
import { FileFault, unreadable } from './file-fault.ts';
import { MAX_BYTES, tooLarge } from './read-bytes.ts';
import { PLAIN_STYLE, type Table } from './table.ts';

/** Parquet packs repeated values so tightly that its size says little of its rows. */
const MAX_ROWS = 1_000_000;
const ROWS_BETWEEN_PAUSES = 2000;

/** A value as the same table's CSV would have it. */
function asText(value: unknown): string {
  if (typeof value === 'string') return value;
  if (value === null || value === undefined) return '';
  if (typeof value === 'number' || typeof value === 'bigint') return String(value);
  if (value instanceof Date) return value.toISOString();
  return JSON.stringify(value, (_, part: unknown) =>
    typeof part === 'bigint' ? Number(part) : part,
  );
}

function refuse(error: unknown): never {
  throw unreadable('this Parquet file is cut off or damaged', error);
}

export async function parquetTable(bytes: Buffer): Promise<Table> {
  const file = new Uint8Array(bytes).buffer;
  const metadata = await parquetMetadataAsync(file).catch(refuse);
  const unpacked = sum(metadata.row_groups.map((group) => Number(group.total_byte_size)));
  if (unpacked > MAX_BYTES) throw tooLarge();
  if (metadata.num_rows > MAX_ROWS) {
    throw new FileFault(`it is over the limit of ${MAX_ROWS.toLocaleString('en')} rows; split it`);
  }
  const header = parquetSchema(metadata).children.map(({ element }) => element.name);
  return {
    header,
    headerAt: 'the header',
    style: PLAIN_STYLE,
    async eachRow({ places }, take) {
      const wanted = [...header.entries()].filter(([place]) => places.includes(place));
      const columns = wanted.map(([, name]) => name);
      let count = 0;
      // One group of rows at a time keeps memory flat.
      for (const group of metadata.row_groups) {
        const range = { rowStart: count, rowEnd: count + Number(group.num_rows) };
        const options = { file, metadata, columns, compressors, ...range };
        for (const row of await parquetReadObjects(options).catch(refuse)) {
          if (++count % ROWS_BETWEEN_PAUSES === 0) await setImmediate();
          const cells = new Array<string>(header.length);
          for (const [place, name] of wanted) cells[place] = asText(row[name]);
          take(cells, `row ${count}`);
        }
      }
    },
  };
}
