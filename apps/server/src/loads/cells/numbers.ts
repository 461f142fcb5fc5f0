import { EVEN, type Price } from '../board-collector.ts';
import type { Style } from '../files/table.ts';
import { refuse, type Cell } from './columns.ts';

const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const THOUSANDS = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;

/** NaN for anything but a number. */
function toNumber(text: string, { commaSeparated }: Style): number {
  const signed = text
    .replace(/^[−–—]/, '-')
    .replace(/^([+-])\s+/, '$1')
    .replace(/\s?½$/, '.5');
  const isGrouped = THOUSANDS.test(signed) && (commaSeparated || /^[+-]/.test(signed));
  const plain = isGrouped ? signed.replaceAll(',', '') : signed.replace(',', '.');
  return NUMBER.test(plain) ? Number(plain) + 0 : NaN;
}

export function decimal(min: number, max: number): Cell<number> {
  return (text, style) => {
    const value = toNumber(text, style);
    return value >= min && value <= max ? value : refuse(text, `a number from ${min} to ${max}`);
  };
}

export function whole(min: number, max: number): Cell<number> {
  return (text, style) => {
    const value = toNumber(text, style);
    const fits = Number.isInteger(value) && value >= min && value <= max;
    return fits ? value : refuse(text, `a whole number from ${min} to ${max}`);
  };
}

export const count = whole(0, 999);
export const yards = whole(-999, 999);
export const year = whole(1900, 2200);
export const week = whole(0, 30);

export const MAX_LINE = 10_000;
export const MAX_PRICE = 100_000_000;

export const line: Cell<number> = (text, style) =>
  /^(pk|pick|pick ?['’]?em|even)$/i.test(text) ? 0 : decimal(-MAX_LINE, MAX_LINE)(text, style);

/** 1.200 tells nothing, since its mark may be one for thousands. */
function notationIn(text: string): Price['notation'] {
  if (/^[+\-−–—]/.test(text)) return 'American';
  return /^\d[.,]\d\d?$/.test(text) ? 'decimal' : undefined;
}

export const price: Cell<Price> = (text, style) => {
  if (/^(ev|evs|evens?)$/i.test(text)) return { figure: EVEN, notation: 'American' };
  const figure = toNumber(text, style);
  return Math.abs(figure) <= MAX_PRICE
    ? { figure, notation: notationIn(text) }
    : refuse(text, 'a price such as -110, 1.91 or EVEN');
};

/** 34, 34.5 or 34:30, which a spreadsheet saves as 34:30:00. */
export const minutes: Cell<number> = (text, style) => {
  const clock = /^(\d{1,2}):([0-5]\d)(:00)?$/.exec(text);
  return clock ? Number(clock[1]) + Number(clock[2]) / 60 : decimal(0, 99)(text, style);
};
