import { BREAKDOWNS, PERIODS, type TrackRecord } from '../../hooks/picks/use-track-record';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { openTab } from '../../navigation/open-tab';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Segmented } from '../ui/segmented';
import { UnderlineTabs } from '../ui/underline-tabs';
import { ByDay } from './by-day';
import { MarketRecords } from './market-records';
import { RecordSummary } from './record-summary';

function NoResults({ record: { query, change } }: { record: TrackRecord }) {
  const t = useT();
  return (
    <EmptyState icon="podium-outline" title={t('record.emptyTitle')} text={t('record.empty')}>
      {query.data?.season.days.length ? (
        <Button label={t('record.seeSeason')} onPress={() => change({ period: 'season' })} />
      ) : (
        <Button label={t('trouble.goToPicks')} onPress={() => openTab(hrefs.picks())} />
      )}
    </EmptyState>
  );
}

function Period({ record }: { record: TrackRecord }) {
  const t = useT();
  const { query, period, by, day, change } = record;
  if (!query.data) return null;
  if (!day) return <NoResults record={record} />;
  const { total, days, markets } = query.data[period];
  return (
    <>
      <RecordSummary record={total} />
      <UnderlineTabs
        label={t('record.breakdown')}
        options={BREAKDOWNS.map((value) => ({ value, label: t(`record.breakdowns.${value}`) }))}
        value={by}
        onChange={(next) => change({ by: next })}
      />
      {by === 'day' ? (
        <ByDay days={days} chosen={day} onChoose={(date) => change({ date })} />
      ) : (
        <MarketRecords markets={markets} />
      )}
    </>
  );
}

/** All of Track record that stands above a day's picks. */
export function RecordOverview({ record }: { record: TrackRecord }) {
  const t = useT();
  return (
    <>
      <Segmented
        label={t('record.period')}
        options={PERIODS.map((value) => ({ value, label: t(`record.periods.${value}`) }))}
        value={record.period}
        onChange={(period) => record.change({ period })}
      />
      <Period record={record} />
    </>
  );
}
