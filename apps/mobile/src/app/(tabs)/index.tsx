import { NoPicks, PlayedNotice } from '../../components/picks/home/between-lists';
import { FilterBar } from '../../components/picks/home/filter-bar';
import { HomeSkeleton } from '../../components/picks/home/home-skeleton';
import { ListFoot } from '../../components/picks/home/list-foot';
import { ListHeading } from '../../components/picks/home/list-heading';
import { NoMatch } from '../../components/picks/home/no-match';
import { Shortcuts } from '../../components/picks/home/shortcuts';
import { PickList } from '../../components/picks/pick-list';
import { FavoritesRail } from '../../components/saved/favorites-rail';
import { useCardActions } from '../../hooks/picks/use-card-actions';
import { useOpeningSport } from '../../hooks/picks/use-opening-sport';
import { usePicks } from '../../hooks/picks/use-picks';
import { useFavorites } from '../../hooks/saved/use-favorites';
import { useUnlockedSports } from '../../hooks/use-access';
import { useT } from '../../hooks/use-t';
import { useSport } from '../../store/preferences';

export default function PicksScreen() {
  const t = useT();
  const sport = useSport();
  const premium = useUnlockedSports().includes(sport);
  const { query, shown, filters, setFilters } = usePicks(sport);
  const favorites = useFavorites(sport);
  const actions = useCardActions();
  useOpeningSport();
  const list = query.data;
  const listed = !!list?.picks.length;

  return (
    <PickList
      title={t('tabs.picks')}
      query={query}
      data={shown}
      actions={actions}
      resetKey={sport}
      skeleton={<HomeSkeleton />}
      above={
        <>
          <FavoritesRail favorites={favorites} />
          {listed && !list.open && <PlayedNotice sport={sport} list={list} />}
          <ListHeading list={list} />
          {list && <Shortcuts record={list.monthRecord} filters={filters} premium={premium} />}
          {listed && (
            <FilterBar sport={sport} picks={list.picks} filters={filters} onChange={setFilters} />
          )}
        </>
      }
      empty={
        listed ? (
          <NoMatch
            sport={sport}
            premium={premium}
            filters={filters}
            onClear={() => setFilters({})}
          />
        ) : (
          list && <NoPicks sport={sport} list={list} />
        )
      }
      below={list && !!shown?.length && <ListFoot sport={sport} list={list} filters={filters} />}
    />
  );
}
