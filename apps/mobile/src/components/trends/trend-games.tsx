import type { TrendCard as Trend } from '@overline/core/api/trends';
import type { Market } from '@overline/core/markets';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { FONT_SCALE } from '../../constants/typography';
import { resultText } from '../../format/results';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const VERDICT_COLORS = { hit: 'green', miss: 'red', push: 'muted' } as const;

function Cell(props: ComponentProps<typeof Text>) {
  return <Text maxFontSizeMultiplier={FONT_SCALE.fitted} {...props} />;
}

interface RowProps {
  game: Trend['games'][number];
  market: Market;
  onPress: () => void;
}

function GameRow({ game, market, onPress }: RowProps) {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.wide}>
        <Cell variant="control">{format.opponent(game)}</Cell>
        <Cell variant="small" color="muted">
          {format.day(game.day)}
        </Cell>
      </View>
      <Cell style={styles.wide}>{resultText(t, game)}</Cell>
      {market !== 'moneyline' && (
        <Cell align="right" style={styles.narrow}>
          {market === 'spread' ? format.spread(game.line) : format.line(game.line)}
        </Cell>
      )}
      <Cell
        variant="control"
        color={VERDICT_COLORS[game.verdict]}
        align="right"
        style={styles.wide}
      >
        {t(`verdicts.${game.verdict}`)}
      </Cell>
    </Touchable>
  );
}

/** The games behind a record, newest first, each with the line that it was graded against. */
export function TrendGames({ trend, onOpen }: { trend: Trend; onOpen: (gameId: string) => void }) {
  const styles = useStyles();
  const t = useT();
  const heading = { variant: 'label', color: 'muted', style: styles.wide } as const;
  return (
    <View>
      <View style={styles.row}>
        <Cell {...heading}>{t('trends.columns.game')}</Cell>
        <Cell {...heading}>{t('trends.columns.score')}</Cell>
        {trend.market !== 'moneyline' && (
          <Cell {...heading} align="right" style={styles.narrow}>
            {t('common.line')}
          </Cell>
        )}
        <Cell {...heading} align="right">
          {t('trends.columns.result')}
        </Cell>
      </View>
      {trend.games.map((game) => (
        <GameRow
          key={game.gameId}
          game={game}
          market={trend.market}
          onPress={() => onOpen(game.gameId)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  wide: { flex: 3 },
  narrow: { flex: 2 },
}));
