import { RADIUS } from '../../constants/layout';
import { CardSkeletons } from '../picks/card/card-outline';
import { Skeleton } from '../ui/skeleton';

/** The summary, the chart and a day's first card. */
export function RecordSkeleton() {
  return (
    <>
      <Skeleton height={176} radius={RADIUS.card} />
      <Skeleton width={140} height={28} />
      <Skeleton height={176} radius={RADIUS.card} />
      <CardSkeletons times={1} />
    </>
  );
}
