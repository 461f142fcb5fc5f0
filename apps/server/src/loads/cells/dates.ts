import { addDays, easternDay, easternMoment } from '@overline/core/time';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import { FileFault } from '../files/file-fault.ts';
import type { Style } from '../files/table.ts';
import { refuse, type Cell } from './columns.ts';

dayjs.extend(customParseFormat);

/** What publishers write, which needs no search through spellings. */
const ISO_DAY = /^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const YEAR_LAST = /(?<![\d/-])(\d{1,2})[/-](\d{1,2})[/-](\d{4}|\d{2})(?![\d/-])/g;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const CLOCK = /^(\d{1,2})(?:[:.](\d\d)(?::(\d\d(?:\.\d+)?))?)?\s*(?:([ap])\.?m?\.?)?$/i;
const EASTERN = /\s*\(?(?<![a-z])(e[sd]?t|eastern)\)?$/i;
const DATE_AND_TIME = /^(.+?)(?:T|,?\s+)(\d{1,2}:\d\d.*?)\s*(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i;
/** A date cell that has lost its format is saved as the days since this one. */
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const WITH_MONTH_NAME = ['MMM D YYYY', 'D MMM YYYY', 'YYYY MMM D', 'D MMM YY', 'MMM D YY'];

export function dateOrderIn(text: string): ReturnType<Style['dateOrder']> {
  let [dayFirst, monthFirst] = [false, false];
  for (const [, first, second] of text.matchAll(YEAR_LAST)) {
    dayFirst ||= Number(first) > 12;
    monthFirst ||= Number(second) > 12;
  }
  if (dayFirst) return monthFirst ? 'mixed' : 'day-first';
  return monthFirst ? 'month-first' : 'unknown';
}

function spellingsOf(text: string, [first, second]: string[], style: Style): string[] {
  if (/[a-z]/i.test(text)) return WITH_MONTH_NAME;
  if (!/^\d{1,2}\D\d{1,2}\D\d+$/.test(text)) return ['YYYY M D', 'YYYYMMDD'];
  const order = text.includes('.') ? 'day-first' : style.dateOrder();
  if (Number(second) > 12 || first === second || order === 'month-first') {
    return ['M D YYYY', 'M D YY'];
  }
  if (Number(first) > 12 || order === 'day-first') return ['D M YYYY', 'D M YY'];
  throw new FileFault(`"${text}" is ambiguous, with the month or the day first; write YYYY-MM-DD`);
}

function calendarDay(text: string, style: Style): string {
  if (ISO_DAY.test(text) && addDays(text, 0) === text) return text;
  if (/^[45]\d{4}$/.test(text)) return addDays(SPREADSHEET_DAY_ZERO, Number(text));
  const bare = text.replace(WEEKDAY, '');
  const parts = bare
    .split(/[\s,./-]+/)
    .map((part) =>
      /^\d/.test(part)
        ? part.replace(/^0(?=\d$)|(st|nd|rd|th)$/gi, '')
        : part.charAt(0).toUpperCase() + part.slice(1, 3).toLowerCase(),
    );
  const date = dayjs(parts.join(' '), spellingsOf(bare, parts, style), true);
  const fits = date.isValid() && date.year() >= 1900 && date.year() <= 2200;
  return fits ? date.format('YYYY-MM-DD') : refuse(text, 'a date such as 2026-12-20');
}

/** An Eastern time of day, as HH:mm:ss. */
export const clockTime = (text: string): string => {
  const [, hours, mins, seconds = '00', half] = CLOCK.exec(text.replace(EASTERN, '')) ?? [];
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const fits = Number(hours) <= (half ? 12 : 23) && Number(mins ?? 0) < 60 && Number(seconds) < 60;
  if (!fits || !(mins ?? half)) refuse(text, 'an Eastern time such as 19:30 or 7:30 PM');
  return `${String(hour).padStart(2, '0')}:${mins ?? '00'}:${seconds}`;
};

export interface DayAndTime {
  day: string;
  /** Absent for a date with no time. */
  at?: number;
}

/** A date with or without a time. A time with no zone is Eastern. */
export const dayAndTime: Cell<DayAndTime> = (text, style) => {
  const [, date, time, zone] = DATE_AND_TIME.exec(text) ?? [];
  if (!date || !time) return { day: calendarDay(text, style) };
  const [written, clock] = [calendarDay(date, style), clockTime(time)];
  // Spreadsheets add midnight to a bare date.
  if (!zone && clock === '00:00:00') return { day: written };
  if (!zone) return { day: written, at: easternMoment(written, clock) };
  const offset = /\d/.test(zone) ? zone.replace(':', '').padEnd(5, '0') : 'Z';
  const at = Date.parse(`${written}T${clock}${offset}`);
  return Number.isNaN(at) ? refuse(text, 'a date and time') : { day: easternDay(at), at };
};

/** An Eastern day. Parquet and some exports write one as midnight UTC. */
export const day: Cell<string> = (text, style) =>
  dayAndTime(text.replace(/T00:00:00(\.0+)?Z$/, ''), style).day;

/** For layouts whose publisher puts the month first: only the file itself can say otherwise. */
export function monthFirst<T>(cell: Cell<T>): Cell<T> {
  return (text, style) =>
    cell(text, {
      ...style,
      dateOrder: () => (style.dateOrder() === 'unknown' ? 'month-first' : style.dateOrder()),
    });
}

/** A date with no time counts from the start of that day. */
export const moment: Cell<number> = (text, style) => {
  const read = dayAndTime(text, style);
  return read.at ?? easternMoment(read.day);
};
