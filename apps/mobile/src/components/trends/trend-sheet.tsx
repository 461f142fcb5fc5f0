import type { TrendCard as Trend } from '@overline/core/api/trends';
import { router } from 'expo-router';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { TrendCard } from './trend-card';
import { TrendGames } from './trend-games';

export function TrendSheet({ trend, onClose }: { trend: Trend; onClose: () => void }) {
  const { game, teamId: team, market, side, line, book } = trend;
  const t = useT();
  const format = useFormat();

  function open(href: string) {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title={t('trends.behind')} onClose={onClose}>
      <TrendCard trend={trend} />
      {book && (
        <Text variant="caption" color="muted" align="center">
          {t('trends.bestOdds', { book })}
        </Text>
      )}
      <Button
        label={t('trends.openGame', { game: format.matchup(game) })}
        onPress={() => open(hrefs.game(game.id, { team, market, side, line: line ?? undefined }))}
      />
      <TrendGames trend={trend} onOpen={(id) => open(hrefs.game(id))} />
      <Text variant="caption" color="muted">
        {market !== 'moneyline' && `${t('trends.grading')} `}
        {t('trends.history')}
      </Text>
    </Sheet>
  );
}
