import { hitShare, type HitRate } from '@overline/core/samples/hit-rate';
import type { ColorName } from '../../constants/colors';

export const STANDING_COLORS = { above: 'green', below: 'red', push: 'muted' } as const;

/** A record near even is neither green nor red. */
export function rateColor(rate: HitRate): ColorName {
  const share = hitShare(rate);
  if (share === null) return 'muted';
  if (share >= 0.6) return 'green';
  return share <= 0.4 ? 'red' : 'text';
}
