import { cardKey, cardState } from '@overline/core/picks/card-state';
import { CardSkeletons } from '../components/picks/card/card-outline';
import { LockedProps } from '../components/picks/props/locked-props';
import { NoProps } from '../components/picks/props/no-props';
import { PropControls } from '../components/picks/props/prop-controls';
import { PropCount } from '../components/picks/props/prop-count';
import { PropRow } from '../components/picks/props/prop-row';
import { SportHeader } from '../components/picks/sport-header';
import { ListScreen } from '../components/ui/list-screen';
import { QueryFallback } from '../components/ui/query-view';
import { ScrollScreen } from '../components/ui/scroll-screen';
import { useCardActions } from '../hooks/picks/use-card-actions';
import { usePropChoices } from '../hooks/picks/use-prop-choices';
import { useProps } from '../hooks/picks/use-props';
import { useNow } from '../hooks/use-now';
import { useT } from '../hooks/use-t';
import { useSport } from '../store/preferences';

export default function PropsScreen() {
  const title = useT()('props.title');
  const sport = useSport();
  const now = useNow();
  const choices = usePropChoices(sport);
  const { locked, query, hasMore, loadMore } = useProps(sport, choices);
  const { isSaved, toggleSaved, open } = useCardActions();
  const frame = { title, header: <SportHeader title={title} /> };

  if (locked)
    return (
      <ScrollScreen {...frame}>
        <LockedProps sport={sport} />
      </ScrollScreen>
    );

  return (
    <ListScreen
      {...frame}
      query={query}
      data={query.data?.props}
      keyExtractor={cardKey}
      renderItem={({ item }) => (
        <PropRow
          prop={item}
          state={cardState(item, now)}
          sort={choices.sort}
          saved={isSaved(item)}
          open={open}
          toggleSaved={toggleSaved}
        />
      )}
      onEndReached={loadMore}
      resetKey={JSON.stringify([sport, choices.sort, choices.filters])}
      pinned={<PropControls choices={choices} list={query.data} />}
      above={query.data && <PropCount list={query.data} sort={choices.sort} />}
      skeleton={<CardSkeletons />}
      empty={<NoProps choices={choices} />}
      below={
        hasMore && (
          <QueryFallback
            query={{ ...query, refetch: loadMore }}
            skeleton={<CardSkeletons times={1} />}
          />
        )
      }
    />
  );
}
