import type { Sport } from '@overline/core/sports';
import { router } from 'expo-router';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { Locked } from '../ui/locked';
import { CardPlaceholders } from './card/card-outline';

interface Props {
  sport: Sport;
  count: number;
  today?: boolean;
}

export function LockedPicks({ sport, count, today }: Props) {
  const t = useT();
  if (!count) return null;
  return (
    <Locked
      text={t(today ? 'picks.locked.moreToday' : 'picks.locked.past', { count })}
      unlockLabel={t('picks.locked.unlock')}
      onUnlock={() => router.navigate(hrefs.paywall('picks', sport))}
    >
      <CardPlaceholders />
    </Locked>
  );
}
