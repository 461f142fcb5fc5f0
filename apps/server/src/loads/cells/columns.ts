import { FileFault } from '../files/file-fault.ts';
import type { Style } from '../files/table.ts';

/** Reads a cell that is not empty, or throws a fault that says what it should hold. */
export type Cell<T> = (text: string, style: Style) => T;

export interface Column<T> {
  read: Cell<T>;
  /** Whether the header must have it, and whether each row must too. */
  need: 'value' | 'header' | 'nothing';
  /** Its names in other seasons' files. */
  otherNames: string[];
}

export type Columns = Record<string, Column<unknown>>;
export type Row<C extends Columns> = { [Name in keyof C]: ReturnType<C[Name]['read']> };

/** A column with a value in every row. */
export function filled<T>(read: Cell<T>, ...otherNames: string[]): Column<T> {
  return { read, need: 'value', otherNames };
}

/** A column that must be there, though its cells may be empty. */
export function present<T>(read: Cell<T>, ...otherNames: string[]): Column<T | undefined> {
  return { read, need: 'header', otherNames };
}

export function optional<T>(read: Cell<T>, ...otherNames: string[]): Column<T | undefined> {
  return { read, need: 'nothing', otherNames };
}

/** "Game Date", "gameDate" and "game_date" are one name. */
export function foldHeader(name: string): string {
  return name.toLowerCase().replace(/[\s_.-]/g, '');
}

export function refuse(text: string, expected: string): never {
  throw new FileFault(`${JSON.stringify(text.slice(0, 60))} is not ${expected}`);
}

const EMPTY = /^(|na|n\/a|#n\/a|nan|null|none|-+|–|—)$/i;
const MAX_REMEMBERED = 20_000;

/** Reads one column of one file. Its values repeat, so each is worked out once. */
export function cellReader<T>({ read, need }: Column<T>, style: Style) {
  const known = new Map<string, T | undefined>();
  return (cell: string): T | undefined => {
    const held = known.get(cell);
    if (held !== undefined || known.has(cell)) return held;
    const text = cell.trim();
    const isEmpty = EMPTY.test(text);
    if (isEmpty && need === 'value') throw new FileFault('the cell is empty');
    const value = isEmpty ? undefined : read(text, style);
    if (known.size < MAX_REMEMBERED) known.set(cell, value);
    return value;
  };
}
