import { seasonOfDay, type Sport } from '@overline/core/sports';
import { addDays, DAY, daysBetween, easternDay, easternMoment } from '@overline/core/time';
import { BOOKS, type Sweep } from './files/odds-api.ts';
import { dayNumber, daysFrom } from './league/fixtures.ts';

/**
 * Which stretch of the endless league a database holds. What happens on a day depends only on the
 * seed; `firstDay` only decides where seasons begin, so that the first start finds one under way.
 */
export interface Edition {
  seed: string;
  /** 1 gives two seasons; 10 gives ten times the seasons and past quotes. */
  scale: number;
  firstDay: string;
}

/** What is published after `from`, up to and including `until`. */
export interface Span {
  from: number;
  until: number;
}

export interface Season {
  number: number;
  opening: string;
  closing: string;
}

const YEAR = 52 * 7;
const DAYS_UNDER_WAY = 11 * 7;
const PAST_SEASON_DAYS = { nfl: 18 * 7, nba: 82 * 2 };
const ODDS_DAYS = 30;
/** The order in which they are kept when the past is thinned. */
const SWEEP_TIMES = ['06:00', '18:00', '12:00', '00:00', '15:00', '09:00', '21:00', '03:00'];

export const within = ({ from, until }: Span, moment: number) => from < moment && moment <= until;

/** Past seasons have their real length. From the present one on, play never stops. */
export function seasonsThrough({ firstDay, scale }: Edition, sport: Sport, day: string): Season[] {
  const present = addDays(firstDay, -DAYS_UNDER_WAY - (dayNumber(firstDay) % 7));
  const number = sport === 'nfl' ? Number(present.slice(0, 4)) : seasonOfDay(sport, present);
  const past = 2 * scale - 1;
  const length = past + 1 + Math.floor(daysBetween(present, day) / YEAR);
  return Array.from({ length }, (_, index) => {
    const opening = addDays(present, (index - past) * YEAR);
    const days = index < past ? PAST_SEASON_DAYS[sport] : YEAR;
    return { number: number + index - past, opening, closing: addDays(opening, days - 1) };
  });
}

/** The days of a span that have odds. */
export function oddsDays({ from, until }: Span): string[] {
  return daysFrom(easternDay(Math.max(from, until - ODDS_DAYS * DAY)), easternDay(until));
}

/** The newest sweep has every book and line. Older ones are thinned, to keep a start quick. */
export function sweepsIn(span: Span, scale: number): Sweep[] {
  const books = BOOKS.slice(0, 2 * scale);
  const eachPastDay = Math.round((2 * scale) / books.length);
  const all = oddsDays(span)
    .flatMap((day) => SWEEP_TIMES.map((time, order) => ({ at: easternMoment(day, time), order })))
    .filter(({ at }) => within(span, at))
    .sort((a, b) => a.at - b.at);
  return all.flatMap(({ at, order }, index) => {
    if (index === all.length - 1) return { at, books: BOOKS, alternates: true };
    const kept = Math.max(eachPastDay, at > span.until - DAY ? 4 : 0);
    return order < kept ? { at, books, alternates: false } : [];
  });
}
