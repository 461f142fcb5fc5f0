import type { ResponseOf } from '@overline/core/api/call';
import { getProps, PROPS_PAGE_SIZE } from '@overline/core/api/picks';
import { firstOfEach } from '@overline/core/collections';
import { cardKey } from '@overline/core/picks/card-state';
import type { Sport } from '@overline/core/sports';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { request } from '../../services/api';
import { isForPresentUser } from '../../services/query-client';
import { useAudience, useUnlockedSports } from '../use-access';
import type { PropChoices } from './use-prop-choices';

export type PropList = ResponseOf<typeof getProps>;

/** Prices can move between two pages, and bring a prop round again. */
function joinPages({ pages }: InfiniteData<PropList>): PropList | undefined {
  const [first] = pages;
  const props = pages.flatMap((page) => page.props);
  return first && { ...first, props: firstOfEach(props, cardKey) };
}

export function useProps(sport: Sport, { sort, filters }: PropChoices) {
  const premium = useUnlockedSports().includes(sport);
  const { data, error, refetch, ...paging } = useInfiniteQuery({
    queryKey: [getProps.path, useAudience(getProps.access), sport, sort, filters],
    queryFn: ({ pageParam: page }) =>
      request(getProps, { query: { sport, sort, page, ...filters } }),
    initialPageParam: 0,
    getNextPageParam: ({ total }, { length }) => (length * PROPS_PAGE_SIZE < total ? length : null),
    select: joinPages,
    placeholderData: (answer, query) =>
      query && isForPresentUser(query) && query.queryKey.includes(sport) ? answer : undefined,
    enabled: premium,
    subscribed: useIsFocused(),
  });
  // The last filter's props may stand in while an answer is coming, but not while none can.
  const stranded = paging.isPlaceholderData && paging.isPaused;
  return {
    locked: !premium || error?.code === 'premium_only',
    query: { data: stranded ? undefined : data, error, refetch },
    hasMore: paging.hasNextPage,
    loadMore: () => {
      if (paging.hasNextPage) void paging.fetchNextPage({ cancelRefetch: paging.isRefetching });
    },
  };
}
