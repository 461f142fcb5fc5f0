import type { Favorite } from '@overline/core/api/saved';
import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { PAGE_MARGIN, RADIUS, SPACE } from '../../constants/layout';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { hrefs } from '../../navigation/hrefs';
import { StatusBadge } from '../ui/badge';
import { Disc } from '../ui/disc';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** The user's players in one line, each with his next game. */
export function FavoritesRail({ favorites }: { favorites: readonly Favorite[] }) {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  if (!favorites.length) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('saved.favorites.title')}
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.players}
    >
      {favorites.map(({ player, nextGame }) => (
        <Touchable
          key={player.id}
          onPress={() => router.navigate(hrefs.player(player.id))}
          style={styles.player}
        >
          <Disc teamId={player.teamId} name={player.name} size={36} />
          <View>
            <Row gap={6}>
              <Text variant="control">{player.name}</Text>
              <StatusBadge status={player.status} />
            </Row>
            {nextGame && (
              <Text variant="small" color="muted">
                {format.game(nextGame, player.teamId)}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  players: { gap: SPACE.sm, paddingHorizontal: PAGE_MARGIN },
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: 6,
    paddingRight: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
