import { remember } from '@overline/core/collections';
import { HOUR, isoMoment } from '@overline/core/time';
import { Dice, drift } from '../league/dice.ts';
import type { Fixture } from '../league/fixtures.ts';
import { bookMarkets } from '../odds/book-markets.ts';
import type { GameForecast } from '../odds/forecasts.ts';

export const BOOKS = ['Northline', 'Keystone', 'Harbor', 'Redrock', 'Summit'];
const BOOKS_WITH_ALTERNATES = 3;
const SPORT_KEYS = { nfl: 'americanfootball_nfl', nba: 'basketball_nba' };
/** As shares of a figure's usual stray: how far all books wander, and how far one differs. */
const LEAN = { market: 0.22, book: 0.06 };

/** One visit to the books. */
export interface Sweep {
  at: number;
  books: string[];
  alternates: boolean;
}

/** One game's odds in The Odds API's JSON layout. */
export function oddsEvent(seed: string, fixture: Fixture, forecast: GameForecast, sweep: Sweep) {
  const moods = new Map<string, number>();
  const moodOn = (subject: string) =>
    remember(moods, subject, () => drift(sweep.at / (20 * HOUR), seed, fixture.id, subject));
  const bookmakers = sweep.books.map((title, index) => {
    const dice = new Dice(seed, fixture.id, title, sweep.at);
    const markets = bookMarkets(fixture, forecast, {
      leanOn: (subject) => dice.normal(LEAN.market * moodOn(subject), LEAN.book),
      alternates: sweep.alternates && index < BOOKS_WITH_ALTERNATES,
    });
    const last_update = isoMoment(sweep.at);
    return {
      key: title.toLowerCase(),
      title,
      markets: markets.map((market) => ({ ...market, last_update })),
    };
  });
  return {
    id: fixture.id,
    sport_key: SPORT_KEYS[fixture.sport],
    commence_time: isoMoment(fixture.startAt),
    home_team: fixture.home.name,
    away_team: fixture.away.name,
    bookmakers,
  };
}
