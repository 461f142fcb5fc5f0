import { groupBy } from '@overline/core/collections';
import { MARKETS, type Market } from '@overline/core/markets';
import type { Fixture } from '../league/fixtures.ts';
import type { Forecast, GameForecast } from './forecasts.ts';
import { evenLine, ladder, leaning, nearestHalf, priceLine, type Priced } from './pricing.ts';

/** An outcome as The Odds API writes it, with the key of its market. */
interface Offer {
  key: string;
  name: string;
  description?: string;
  price: number;
  point?: number;
}

export interface BookView {
  /** How far this book, at this moment, leans from the truth about a subject. */
  leanOn: (subject: string) => number;
  alternates: boolean;
}

function overUnder(key: string, { line, over, under }: Priced, description?: string): Offer[] {
  return [
    { key, name: 'Over', description, price: over, point: line },
    { key, name: 'Under', description, price: under, point: line },
  ];
}

function bothTeams(key: string, { home, away }: Fixture, { line, over, under }: Priced): Offer[] {
  const handicap = (point: number) => (key === 'h2h' ? {} : { point });
  return [
    { key, name: home.name, price: over, ...handicap(-line) },
    { key, name: away.name, price: under, ...handicap(line) },
  ];
}

function teamOffers(fixture: Fixture, game: GameForecast, book: BookView): Offer[] {
  const margin = leaning(game.homeMargin, book.leanOn('margin') / 2);
  const total = leaning(game.total, book.leanOn('total') / 2);
  const others = (forecast: Forecast) =>
    book.alternates ? ladder(forecast).map((line) => priceLine(forecast, line)) : [];
  return [
    ...bothTeams('h2h', fixture, priceLine(margin, 0)),
    ...bothTeams('spreads', fixture, priceLine(margin, nearestHalf(margin.median) || 0.5)),
    ...overUnder('totals', priceLine(total, nearestHalf(total.median))),
    ...others(margin).flatMap((priced) => bothTeams('alternate_spreads', fixture, priced)),
    ...others(total).flatMap((priced) => overUnder('alternate_totals', priced)),
  ];
}

function propOffers(description: string, market: Market, forecast: Forecast, book: BookView) {
  const { oddsKey: key, sides } = MARKETS[market];
  if (sides.includes('yes')) {
    return [{ key, name: 'Yes', description, price: priceLine(forecast, 0.5).over }];
  }
  const alternates = (book.alternates ? ladder(forecast) : [])
    .filter((point) => point > 0)
    .map((point): Offer => {
      const price = priceLine(forecast, point).over;
      return { key: `${key}_alternate`, name: 'Over', description, price, point };
    });
  return [...overUnder(key, priceLine(forecast, evenLine(forecast)), description), ...alternates];
}

/** All that one book offers on a game at one moment. */
export function bookMarkets(fixture: Fixture, game: GameForecast, book: BookView) {
  const props = game.players.flatMap(({ athlete: { name }, markets }) => {
    const lean = book.leanOn(name);
    return markets.flatMap(({ market, forecast }): Offer[] =>
      propOffers(name, market, leaning(forecast, lean), book),
    );
  });
  const offers = groupBy([...teamOffers(fixture, game, book), ...props], ({ key }) => key);
  return [...offers].map(([key, own]) => ({
    key,
    outcomes: own.map(({ name, description, price, point }) => ({
      name,
      description,
      price,
      point,
    })),
  }));
}
