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
import { useOffSeason } from '../../hooks/use-off-season';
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
  const offSeason = useOffSeason(sport, list?.seasonOver);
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
          {listed && !list.open && <PlayedNotice list={list} offSeason={offSeason} />}
          <ListHeading list={list} />
          {listed && (
            <FilterBar sport={sport} picks={list.picks} filters={filters} onChange={setFilters} />
          )}
          {list && <Shortcuts record={list.monthRecord} filters={filters} premium={premium} />}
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
          list && <NoPicks list={list} offSeason={offSeason} />
        )
      }
      below={list && !!shown?.length && <ListFoot sport={sport} list={list} filters={filters} />}
    />
  );
}
