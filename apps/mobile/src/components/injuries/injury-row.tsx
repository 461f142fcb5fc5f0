import type { Injury, PlayerRef } from '@overline/core/api/common';
import { router } from 'expo-router';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useInjuryNote } from '../../hooks/injuries/use-injury-note';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { hrefs } from '../../navigation/hrefs';
import { StatusBadge } from '../ui/badge';
import { Disc } from '../ui/disc';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const DISC = 34;
const GAP = 10;

function FillIn({ player }: { player: PlayerRef }) {
  const styles = useStyles();
  const t = useT();
  return (
    <Touchable onPress={() => router.push(hrefs.player(player.id))} style={styles.fillIn}>
      <Row gap={6} style={styles.pill}>
        <Icon name="swap-horizontal" size={14} color="muted" />
        <Text variant="caption" style={styles.shrinking}>
          {t('injuries.fillsIn', { name: player.name })}
        </Text>
        <StatusBadge status={player.status} />
        <Icon name="chevron-forward" size={12} color="muted" />
      </Row>
    </Touchable>
  );
}

export function InjuryRow({ injury }: { injury: Injury }) {
  const { player, replacement } = injury;
  const styles = useStyles();
  const format = useFormat();
  const { designation, note, date } = useInjuryNote()(injury);
  return (
    <View style={styles.entry}>
      <Touchable onPress={() => router.push(hrefs.player(player.id))} style={styles.player}>
        <Disc teamId={player.teamId} name={player.name} size={DISC} />
        <View style={styles.words}>
          <Text>
            {player.name}{' '}
            <Text variant="caption" color="muted">
              {player.position}
            </Text>
          </Text>
          <Text variant="caption" color="muted">
            {format.dotted((player.status === 'Q' || !note) && designation, note)}
          </Text>
        </View>
        <View style={styles.status}>
          <StatusBadge status={player.status} />
          <Text variant="small" color="muted">
            {date}
          </Text>
        </View>
      </Touchable>
      {replacement && <FillIn player={replacement} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  entry: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  player: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: SPACE.sm },
  words: { flex: 1 },
  shrinking: { flexShrink: 1 },
  status: { alignItems: 'flex-end', gap: 3 },
  fillIn: { alignItems: 'flex-start', marginTop: -SPACE.sm, marginLeft: DISC + GAP },
  pill: {
    maxWidth: '100%',
    paddingVertical: 5,
    paddingHorizontal: GAP,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
