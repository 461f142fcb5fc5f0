import { CardSkeletons } from '../components/picks/card/card-outline';
import { LockedPicks } from '../components/picks/locked-picks';
import { PickList } from '../components/picks/pick-list';
import { SportHeader } from '../components/picks/sport-header';
import { RecordOverview } from '../components/track-record/record-overview';
import { RecordSkeleton } from '../components/track-record/record-skeleton';
import { QueryFallback } from '../components/ui/query-view';
import { useCardActions } from '../hooks/picks/use-card-actions';
import { useDayPicks } from '../hooks/picks/use-day-picks';
import { useTrackRecord } from '../hooks/picks/use-track-record';
import { useT } from '../hooks/use-t';
import { useSport } from '../store/preferences';

export default function TrackRecordScreen() {
  const title = useT()('record.title');
  const sport = useSport();
  const record = useTrackRecord(sport);
  const listedDay = record.by === 'day' ? record.day : undefined;
  const { query, picks, lockedCount } = useDayPicks(sport, listedDay);
  const actions = useCardActions();

  return (
    <PickList
      title={title}
      header={<SportHeader title={title} />}
      query={record.query}
      data={picks}
      actions={actions}
      resetKey={sport}
      skeleton={<RecordSkeleton />}
      above={<RecordOverview record={record} />}
      empty={
        listedDay && !query.data && <QueryFallback query={query} skeleton={<CardSkeletons />} />
      }
      below={<LockedPicks sport={sport} count={lockedCount} />}
    />
  );
}
