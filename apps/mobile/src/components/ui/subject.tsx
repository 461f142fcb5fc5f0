import type { PlayerRef } from '@overline/core/api/common';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { StatusBadge } from './badge';
import { Disc } from './disc';
import { Row } from './row';
import { Text } from './text';

interface Props {
  subject: { subjectId: string; name: string; player: PlayerRef | null };
  caption: string;
  /** A player's status is today's, and says nothing of a game that is over. */
  past?: boolean;
}

/** Whom a card is about. It leaves room at its right for an icon in the card's corner. */
export function Subject({ subject: { subjectId, name, player }, caption, past }: Props) {
  return (
    <Row gap={10} style={styles.subject}>
      <Disc teamId={player ? player.teamId : subjectId} name={player?.name} />
      <View style={styles.words}>
        <Row gap={6}>
          <Text variant="title" style={styles.name}>
            {name}
          </Text>
          {player && !past && <StatusBadge status={player.status} />}
        </Row>
        <Text variant="caption" color="muted">
          {caption}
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
