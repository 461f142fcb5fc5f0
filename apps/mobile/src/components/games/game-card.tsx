import type { Matchup } from '@overline/core/api/games';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useGameWords, type TeamSide } from '../../hooks/games/use-game-words';
import { useFormat } from '../../hooks/use-format';
import { hrefs } from '../../navigation/hrefs';
import { Card } from '../ui/card';
import { Disc } from '../ui/disc';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Skeleton } from '../ui/skeleton';
import { fitted, Text } from '../ui/text';
import { STATE_COLORS } from './state-colors';

function Crest({ team, lost }: TeamSide) {
  return (
    <View style={styles.team}>
      <Disc teamId={team.id} />
      <Text
        variant="small"
        color={lost ? 'muted' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        {...fitted}
      >
        {team.nickname}
      </Text>
    </View>
  );
}

function ScoreOrRecord({ score, record, lost }: TeamSide) {
  return (
    <Text
      variant="value"
      color={lost ? 'muted' : 'text'}
      style={[styles.figure, score !== null && styles.score]}
      {...fitted}
    >
      {score ?? record}
    </Text>
  );
}

/** The visitors stand on the left. `dated` is for a card that no day's heading stands over. */
export function GameCard({ game, dated }: { game: Matchup; dated?: boolean }) {
  const format = useFormat();
  const { state, status, teams, away, home, lines, venue } = useGameWords(game);
  const headline = dated ? format.day(game.day) : status;
  return (
    <Card
      aria-label={format.dotted(teams, headline, venue, lines)}
      onPress={() => router.push(hrefs.game(game.id))}
      style={styles.card}
    >
      <Crest {...away} />
      <View style={styles.middle}>
        <Row gap={0}>
          <ScoreOrRecord {...away} />
          <Row gap={SPACE.xs} style={styles.status}>
            {state === 'live' && <Icon name="ellipse" size={8} color="green" />}
            <Text variant="control" color={STATE_COLORS[state]} style={styles.headline} {...fitted}>
              {headline}
            </Text>
          </Row>
          <ScoreOrRecord {...home} />
        </Row>
        {[lines, venue].filter(Boolean).map((caption) => (
          <Text key={caption} variant="caption" color="muted" {...fitted}>
            {caption}
          </Text>
        ))}
      </View>
      <Crest {...home} />
    </Card>
  );
}

export function GameCardSkeleton() {
  const disc = (
    <View style={styles.team}>
      <Skeleton width={40} height={40} radius={RADIUS.pill} />
      <Skeleton width={44} height={15} />
    </View>
  );
  return (
    <Card style={styles.card}>
      {disc}
      <View style={styles.placeholder}>
        <Skeleton width={72} />
        <Skeleton width={120} height={11} />
      </View>
      {disc}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 10,
  },
  team: { width: 64, alignItems: 'center', gap: 2 },
  middle: { flex: 1 },
  figure: { minWidth: 44 },
  score: { fontSize: 26, lineHeight: 34 },
  status: { flex: 1, justifyContent: 'center', minHeight: 28 },
  headline: { flexShrink: 1 },
  placeholder: { flex: 1, alignItems: 'center', gap: SPACE.sm },
});
