import { getProps } from '@overline/core/api/picks';
import { marketGroups, sportMarkets } from '@overline/core/picks/filters';
import { sportOfId, type Sport } from '@overline/core/sports';
import { router } from 'expo-router';
import { useParams } from '../use-params';

const { sport: _sport, page: _page, ...PARAMS } = getProps.query.shape;

const NO_FILTERS = {
  gameId: undefined,
  group: undefined,
  market: undefined,
  side: undefined,
  book: undefined,
};

/** The order and filters of All props, kept in the address. Those of the other sport lie idle. */
export function usePropChoices(sport: Sport) {
  const { sort = 'l10', gameId, group, market, side, book } = useParams(PARAMS);
  const filters = {
    gameId: gameId && sportOfId(gameId) === sport ? gameId : undefined,
    group: marketGroups(sport).find((own) => own === group),
    market: sportMarkets(sport).find((own) => own === market),
    side,
    book,
  };
  return {
    sort,
    filters,
    filtered: Object.values(filters).some(Boolean),
    change: (changes: Partial<typeof filters & { sort: typeof sort }>) => router.setParams(changes),
    clear: () => router.setParams(NO_FILTERS),
  };
}

export type PropChoices = ReturnType<typeof usePropChoices>;
