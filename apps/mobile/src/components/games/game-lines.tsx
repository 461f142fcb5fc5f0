import type { GameSide, Matchup } from '@overline/core/api/games';
import { teamById } from '@overline/core/teams/teams';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useGameWords } from '../../hooks/games/use-game-words';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { Card } from '../ui/card';
import { FigureRow, type Figure } from '../ui/figure-row';
import { Text } from '../ui/text';
import { STATE_COLORS } from './state-colors';

const moneylineOf = ({ offers }: GameSide) => offers.find(({ market }) => market === 'moneyline');

/** When the game is, its spread and total, and until it starts, each team's best moneyline. */
export function GameLines({ game, sides }: { game: Matchup; sides: readonly GameSide[] }) {
  const t = useT();
  const format = useFormat();
  const { state, status, spread, lines, venue } = useGameWords(game);
  const open = state === 'scheduled';

  const figure = (label: string, value: string | null | undefined): Figure =>
    value && state !== 'postponed'
      ? { label, value }
      : { label, value: t('common.lineUnavailable'), quiet: true };

  function moneyline(side: GameSide): Figure {
    const best = moneylineOf(side)?.lines[0]?.prices[0];
    const label = t('games.moneyline', { team: teamById(side.teamId).abbr });
    return figure(format.dotted(label, best?.book), best && format.odds(best.odds));
  }

  const oddsTime = sides.map(moneylineOf).find(Boolean)?.oddsUpdatedAt;
  const started = !open && state !== 'postponed';
  const priced = spread !== null || game.total !== null;
  const caption = format.dotted(
    venue,
    open && oddsTime && t('common.updated', { when: format.moment(oddsTime) }),
    started && priced && (state === 'final' ? lines : t('games.closingLines')),
  );

  return (
    <Card>
      <FigureRow
        figures={[
          {
            value: status,
            label: `${format.weekday(game.day)} ${format.day(game.day)}`,
            color: STATE_COLORS[state],
            quiet: state === 'awaiting',
          },
          figure(t('markets.spread.short'), spread),
          figure(t('markets.total.short'), game.total === null ? null : format.line(game.total)),
        ]}
      />
      {open && <FigureRow ruled figures={sides.map(moneyline)} />}
      {caption ? (
        <Text variant="caption" color="muted" align="center" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { marginTop: SPACE.sm, marginBottom: -SPACE.xs } });
