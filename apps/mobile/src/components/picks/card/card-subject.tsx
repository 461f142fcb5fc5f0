import type { Prop } from '@overline/core/api/picks';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/layout';
import { useFormat } from '../../../hooks/use-format';
import { StatusBadge } from '../../ui/badge';
import { Disc } from '../../ui/disc';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

/** Whom a card is about, and in which game. It leaves room at its right for the save icon. */
export function CardSubject({ card: { player, subjectId, name, game } }: { card: Prop }) {
  const format = useFormat();
  return (
    <Row gap={10} style={styles.subject}>
      <Disc teamId={player ? player.teamId : subjectId} name={player?.name} />
      <View style={styles.words}>
        <Row gap={6}>
          <Text variant="title" style={styles.name}>
            {name}
          </Text>
          {/* The status is today's, and says nothing of a game that is over. */}
          {player && game.state !== 'final' && <StatusBadge status={player.status} />}
        </Row>
        <Text variant="caption" color="muted">
          {format.dotted(player?.position, format.game(game))}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  subject: { paddingRight: SPACE.xl },
  words: { flex: 1 },
  name: { flexShrink: 1 },
});
