import { PILL_HEIGHT, RADIUS } from '../../../constants/layout';
import { Skeleton } from '../../ui/skeleton';
import { CardSkeletons } from '../card/card-outline';

/** The shortcuts, the filters and the first cards. */
export function HomeSkeleton() {
  return (
    <>
      <Skeleton height={52} radius={RADIUS.card} />
      <Skeleton height={PILL_HEIGHT} radius={RADIUS.pill} />
      <CardSkeletons />
    </>
  );
}
