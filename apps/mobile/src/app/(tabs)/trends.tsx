import { useState } from 'react';
import { LockedTrends } from '../../components/trends/locked-trends';
import { NoTrends } from '../../components/trends/no-trends';
import { TrendCard, TrendCardSkeleton } from '../../components/trends/trend-card';
import { TrendSheet } from '../../components/trends/trend-sheet';
import { ListScreen } from '../../components/ui/list-screen';
import { Segmented } from '../../components/ui/segmented';
import { Repeat } from '../../components/ui/skeleton';
import { TREND_FILTERS, useTrends } from '../../hooks/trends/use-trends';
import { useOffSeason } from '../../hooks/use-off-season';
import { useT } from '../../hooks/use-t';

export default function TrendsScreen() {
  const t = useT();
  const { query, sport, trends, filter, setFilter } = useTrends();
  const offSeason = useOffSeason(sport, query.data?.seasonOver);
  const [openId, setOpenId] = useState<string>();
  const opened = trends?.find(({ id }) => id === openId);
  // The free trends hold the best of each type, so a type without one has none locked either.
  const locked = trends?.length ? query.data?.lockedCount : 0;
  return (
    <>
      <ListScreen
        title={t('tabs.trends')}
        pinned={
          <Segmented
            label={t('trends.type')}
            options={TREND_FILTERS.map((value) => ({ value, label: t(`trends.types.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        query={query}
        data={trends}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TrendCard trend={item} onPress={() => setOpenId(item.id)} />}
        below={locked ? <LockedTrends sport={sport} count={locked} /> : null}
        skeleton={
          <Repeat times={4}>
            <TrendCardSkeleton />
          </Repeat>
        }
        empty={
          <NoTrends
            offSeason={query.data?.seasonOver ? offSeason : undefined}
            onShowAll={query.data?.trends.length ? () => setFilter('all') : undefined}
          />
        }
        resetKey={`${sport} ${filter}`}
      />
      {opened && <TrendSheet trend={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
