import { cellReader, foldHeader, type Columns, type Row } from '../cells/columns.ts';
import type { Collector } from '../collector.ts';
import { FileFault, locate } from '../files/file-fault.ts';
import type { Table } from '../files/table.ts';

interface Definition<C extends Columns> {
  kind: string;
  columns: C;
  /** The header must have at least one of these. */
  anyOf?: (keyof C & string)[];
  /** People type it, and leave off the empty cells at the end of a row. */
  typed?: boolean;
  read: (row: Row<C>, found: Collector, where: string) => void;
}

export interface Format {
  kind: string;
  /** How many of the required columns a header has, and which it lacks. */
  fit(header: readonly string[]): { has: number; lacks: string[] };
  read(table: Table, found: Collector): Promise<void>;
}

function placeIn(folded: readonly string[], name: string, columns: Columns): number {
  const names = [name, ...(columns[name]?.otherNames ?? [])];
  return names.map((own) => folded.indexOf(foldHeader(own))).find((place) => place >= 0) ?? -1;
}

function readTable<C extends Columns>(format: Definition<C>, table: Table, found: Collector) {
  const folded = table.header.map(foldHeader);
  const fields = Object.entries(format.columns).map(([name, column]) => {
    const place = placeIn(folded, name, format.columns);
    if (place >= 0 && folded.includes(folded[place] ?? '', place + 1)) {
      throw new FileFault(`the column "${name}" is there twice`, table.headerAt);
    }
    return { name, place, read: cellReader(column, table.style) };
  });
  const given = fields.filter(({ place }) => place >= 0);
  // Filling in a copy is much quicker than growing each row a field at a time.
  const blank = Object.fromEntries<unknown>(fields.map(({ name }) => [name, undefined]));
  const wanted = { places: given.map(({ place }) => place), shortRows: format.typed ?? false };
  return table.eachRow(wanted, (cells, where) => {
    const row = { ...blank };
    let column = '';
    try {
      for (const { name, place, read } of given) row[(column = name)] = read(cells[place] ?? '');
      column = '';
      format.read(row as Row<C>, found, where);
    } catch (error) {
      throw locate(error, column ? `${where}, column "${column}"` : where);
    }
  });
}

export function defineFormat<C extends Columns>(format: Definition<C>): Format {
  const { kind, columns, anyOf } = format;
  const required = Object.keys(columns).filter((name) => columns[name]?.need !== 'nothing');
  const needs = [...required.map((name) => [name]), ...(anyOf ? [anyOf] : [])];
  return {
    kind,
    fit(header) {
      const folded = header.map(foldHeader);
      const lacks = needs
        .filter((names) => names.every((name) => placeIn(folded, name, columns) < 0))
        .map((names) => names.map((name) => `"${name}"`).join(' or '));
      return { has: needs.length - lacks.length, lacks };
    },
    read: (table, found) => readTable(format, table, found),
  };
}
