import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import type { DayChoice } from './day-cell';

export function NoGames({ day, gameDays, onChange }: DayChoice) {
  const t = useT();
  const format = useFormat();
  const next = gameDays.find((date) => date > day);
  const last = gameDays.filter((date) => date < day).at(-1);
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title={t('games.noneTitle')}
      text={t(gameDays.length ? 'games.none' : 'games.unscheduled')}
    >
      {next && (
        <Button
          label={t('games.nextGames', { day: format.day(next) })}
          onPress={() => onChange(next)}
        />
      )}
      {last && (
        <Button
          variant={next ? 'plain' : 'primary'}
          label={t('games.lastGames', { day: format.day(last) })}
          onPress={() => onChange(last)}
        />
      )}
    </EmptyState>
  );
}
