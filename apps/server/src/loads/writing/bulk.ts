import { pipeline } from 'node:stream/promises';
import { getTableColumns, getTableName, sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { from as copyFrom } from 'pg-copy-streams';
import type { Tx } from '../../database/database.ts';

type Row<Table extends PgTable> = Table['$inferInsert'];
type Field<Table extends PgTable> = keyof Row<Table> & string;

/** A column's cell in the row before. Most cells equal it, and its text then serves again. */
interface LastCell {
  field: string;
  column: Column;
  end: string;
  value?: unknown;
  text: string;
}

const CHUNK = 65_536;
const SPECIAL = /[\\\t\n\r]/g;

function copyText(column: Column, value: unknown): string {
  if (value === null || value === undefined) return '\\N';
  const sent = column.mapToDriverValue(value) as string | number | boolean;
  if (typeof sent !== 'string') return String(sent);
  return sent.search(SPECIAL) < 0 ? sent : sent.replace(SPECIAL, '\\$&');
}

function* copyChunks(columns: [string, Column][], rows: Iterable<Record<string, unknown>>) {
  const cells = columns.map(([field, column], place): LastCell => {
    const end = place + 1 < columns.length ? '\t' : '\n';
    return { field, column, end, text: copyText(column, null) + end };
  });
  let chunk = '';
  for (const row of rows) {
    for (const cell of cells) {
      const value = row[cell.field];
      if (value !== cell.value) cell.text = copyText(cell.column, value) + cell.end;
      cell.value = value;
      chunk += cell.text;
    }
    if (chunk.length < CHUNK) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

/** Rows that come from a generator are made while the database takes in those before them. */
export async function copyRows<Table extends PgTable>(
  tx: Tx,
  table: Table,
  rows: readonly Row<Table>[] | Generator<Row<Table>>,
) {
  if ('length' in rows && !rows.length) return;
  const columns = Object.entries<Column>(getTableColumns(table));
  const names = columns.map(([, { name, keyAsName }]) => (keyAsName ? toSnakeCase(name) : name));
  const copy = copyFrom(`copy "${getTableName(table)}" ("${names.join('", "')}") from stdin`);
  await pipeline(copyChunks(columns, rows), tx.$client.query(copy));
}

/** Like `inArray`, but with one parameter however long the list. */
export function among(column: Column | SQL, values: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...values])})`;
}

/** Holds for the rows that equal one of these in the fields given. */
export function sameAs<Table extends PgTable, Key extends Field<Table>>(
  table: Table,
  fields: readonly Key[],
  rows: readonly Pick<Row<Table>, Key>[],
): SQL {
  const all: Record<string, Column> = getTableColumns(table);
  const columns = fields.flatMap((field) => (all[field] ? [{ field, column: all[field] }] : []));
  const lists = columns.map(({ field, column }) => {
    const values = rows.map((row) => column.mapToDriverValue(row[field]));
    return sql`${sql.param(values)}::${sql.raw(column.getSQLType().replace(/ collate.*/, ''))}[]`;
  });
  const own = columns.map(({ column }) => column);
  return sql`(${sql.join(own, sql`, `)}) in (select * from unnest(${sql.join(lists, sql`, `)}))`;
}

/** Writes rows in the place of those with the same key. */
export async function replaceRows<Table extends PgTable>(
  tx: Tx,
  table: Table,
  key: readonly Field<Table>[],
  rows: readonly Row<Table>[],
): Promise<void> {
  if (!rows.length) return;
  await tx.delete(table).where(sameAs(table, key, rows));
  await copyRows(tx, table, rows);
}
