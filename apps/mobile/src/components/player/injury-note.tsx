import type { Injury } from '@overline/core/api/common';
import { shortName } from '@overline/core/names';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useInjuryNote } from '../../hooks/injuries/use-injury-note';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export function InjuryNote({ injury }: { injury: Injury }) {
  const t = useT();
  const format = useFormat();
  const { designation, note, date } = useInjuryNote()(injury);
  const { player, replacement } = injury;
  return (
    <Card style={styles.card}>
      <Icon name="medkit" size={16} color={player.status === 'Q' ? 'caution' : 'red'} />
      <Text variant="caption" style={styles.words}>
        {format.dotted(
          designation,
          note,
          replacement && t('injuries.fillsIn', { name: shortName(replacement.name) }),
        )}
      </Text>
      <Text variant="caption" color="muted" align="right" style={styles.date}>
        {date}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginTop: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
  date: { maxWidth: '40%' },
});
