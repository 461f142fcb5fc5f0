import type { ChartSample } from '@overline/core/chart/model';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

interface Props {
  sample: ChartSample;
  place: number;
  onOpen: (gameId: string | undefined) => void;
}

/** The game behind a bar. Its arrows reach bars that are too thin to tap. */
export const GameDetail = memo(function GameDetail({ sample, place, onOpen }: Props) {
  const { t, format, words } = useChartWords();
  const { bars, market, subject } = sample;
  const [earlier, game, later] = [bars[place - 1], bars[place], bars[place + 1]];
  if (!game) return null;
  const { entry, value } = game;
  const figure = words.namedValue(market, value);
  const parts = words.parts(market, entry);
  return (
    <Card style={styles.card}>
      <View accessible role="status" aria-live="polite" style={styles.words}>
        <Text variant="title">{format.dotted(figure, words.usage(subject.sport, entry))}</Text>
        {parts && <Text variant="caption">{parts}</Text>}
        <Text variant="caption" color="muted">
          {format.dotted(
            format.day(entry.day),
            words.pairing(entry, subject.teamId),
            entry.venue === 'neutral' && t('venues.neutral'),
            words.result(entry),
          )}
        </Text>
      </View>
      <IconButton
        icon="chevron-back"
        size={20}
        label={t('chart.earlier')}
        disabled={!earlier}
        onPress={() => onOpen(earlier?.entry.gameId)}
      />
      <IconButton
        icon="chevron-forward"
        size={20}
        label={t('chart.later')}
        disabled={!later}
        onPress={() => onOpen(later?.entry.gameId)}
      />
      <IconButton
        icon="close"
        size={20}
        label={t('common.close')}
        onPress={() => onOpen(undefined)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm, paddingRight: 0 },
  words: { flex: 1 },
});
