import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { Defense } from '../../hooks/defense/use-defense';
import { useAveragesNote } from '../../hooks/games/use-averages-note';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/row';
import { SectionHeading } from '../ui/section-heading';
import { Text } from '../ui/text';

interface Props {
  defense: Defense;
  averages: { season: number; lastSeason: boolean };
}

export function DefenseHeading({ defense, averages }: Props) {
  const t = useT();
  const format = useFormat();
  const position = t(`positions.${defense.position}`);
  const average = format.average(defense.league.average);
  return (
    <View>
      <SectionHeading
        title={t('defense.allowedTo', { position })}
        note={useAveragesNote(defense.sport, averages)}
      />
      <Row>
        <View style={styles.words}>
          <Text variant="caption">{t('defense.direction')}</Text>
          <Text variant="caption" color="muted">
            {t('defense.leagueAverage', { average })}
          </Text>
        </View>
        <IconButton
          icon="swap-vertical"
          size={20}
          label={t('defense.mostFirst')}
          selected={defense.mostFirst}
          onPress={defense.turnOver}
          style={styles.order}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  order: { alignItems: 'flex-end' },
});
