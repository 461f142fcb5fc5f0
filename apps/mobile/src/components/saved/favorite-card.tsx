import type { Favorite } from '@overline/core/api/saved';
import { MARKETS, ownMarkets } from '@overline/core/markets';
import { statValue, type LogEntry } from '@overline/core/samples/log';
import { router } from 'expo-router';
import { View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { hrefs } from '../../navigation/hrefs';
import { FigureRow } from '../ui/figure-row';
import { Text } from '../ui/text';
import { KeptCard, type KeptProps } from './kept-card';

const STATS_SHOWN = 4;

function LastGame({ player, game }: { player: Favorite['player']; game: LogEntry | null }) {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const figures = ownMarkets(player.sport, player.position)
    .filter((market) => MARKETS[market].parts.length === 1)
    .slice(0, STATS_SHOWN)
    .map((market) => ({
      value: format.line(game && statValue(market, game.stats)),
      label: t(`markets.${market}.short`),
    }));
  return (
    <View style={styles.lastGame}>
      <Text variant="caption" color="muted">
        {game
          ? t('saved.lastGame', {
              game: format.dotted(format.opponent(game), format.day(game.day)),
            })
          : t('saved.noLastGame')}
      </Text>
      {game && <FigureRow figures={figures} />}
    </View>
  );
}

export function FavoriteCard(props: KeptProps<Favorite>) {
  const t = useT();
  const format = useFormat();
  const { player, nextGame, lastGame } = props.item;
  // His games are known only once the server has answered.
  const known = !props.unsent;
  const next = nextGame
    ? t(nextGame.state === 'live' ? 'saved.gameOn' : 'saved.nextGame', {
        game: format.game(nextGame, player.teamId),
      })
    : t('saved.noNextGame');
  return (
    <KeptCard
      {...props}
      caption={format.dotted(player.position, known && next)}
      onOpen={() => router.navigate(hrefs.player(player.id))}
    >
      {known && <LastGame player={player} game={lastGame} />}
    </KeptCard>
  );
}

const useStyles = makeStyles((colors) => ({
  lastGame: { gap: SPACE.sm, paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.rule },
}));
