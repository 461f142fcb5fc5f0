import type { QueryOf, ResponseOf } from '@overline/core/api/call';
import { PROPS_PAGE_SIZE, type getProps } from '@overline/core/api/picks';
import { MARKET_KEYS } from '@overline/core/markets';
import { compareNames } from '@overline/core/names';
import { pricesAt } from '@overline/core/odds/best-odds';
import { passesFilters } from '@overline/core/picks/filters';
import { sortProps } from '@overline/core/picks/ranking';
import { gameRef } from '../league/refs.ts';
import { sharedRead } from '../league/shared-read.ts';
import type { Snapshot } from '../league/snapshots.ts';
import { cardOf, propView } from './cards.ts';
import { readCandidates } from './slate.ts';

const readProps = sharedRead('odds', async (snapshot, league) =>
  (await readCandidates(snapshot, league)).map((candidate) => ({
    ...candidate,
    prices: pricesAt(candidate.quotes, candidate.side, candidate.line),
  })),
);

export async function propsView(
  snapshot: Snapshot,
  { sport, sort, book, page, ...filters }: QueryOf<typeof getProps>,
): Promise<ResponseOf<typeof getProps>> {
  const league = await snapshot.league(sport);
  const all = await readProps(snapshot, league);
  const matching = all
    .filter((prop) => passesFilters(prop, filters))
    .flatMap((prop) => {
      const price = prop.prices.find((offered) => !book || offered.book === book);
      return price ? [{ ...prop, price }] : [];
    });
  const shown = sortProps(matching, sort).slice(
    page * PROPS_PAGE_SIZE,
    (page + 1) * PROPS_PAGE_SIZE,
  );
  const books = new Set(all.flatMap(({ prices }) => prices.map((price) => price.book)));
  return {
    updatedAt: snapshot.updatedAt(sport),
    props: shown.map((prop) => propView(league, cardOf(league, prop))),
    total: matching.length,
    games: [...new Set(all.map(({ game }) => game))].map((game) => gameRef(league, game)),
    markets: MARKET_KEYS.filter((key) => all.some((prop) => prop.market === key)),
    books: [...books].sort(compareNames),
  };
}
