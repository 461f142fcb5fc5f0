import { PILL_HEIGHT, RADIUS } from '../../../constants/layout';
import { Skeleton } from '../../ui/skeleton';
import { CardSkeletons } from '../card/card-outline';

/** The filters, the shortcuts and the first cards. */
export function HomeSkeleton() {
  return (
    <>
      <Skeleton height={PILL_HEIGHT} radius={RADIUS.pill} />
      <Skeleton width={200} height={24} />
      <CardSkeletons />
    </>
  );
}
