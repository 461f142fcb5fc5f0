import { recordShare } from '@overline/core/settlement/standing';
import { StyleSheet, View } from 'react-native';
import type { DayRecord } from '../../hooks/picks/use-track-record';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { DayChart } from './day-chart';
import { undecided } from './undecided';

interface Props {
  /** Newest first. */
  days: readonly DayRecord[];
  chosen: DayRecord;
  onChoose: (day: string) => void;
}

/** Every day of the period as a chart, over the day whose picks are listed below. */
export function ByDay({ days, chosen, onChoose }: Props) {
  const t = useT();
  const format = useFormat();
  const share = recordShare(chosen);
  const stepTo = (neighbour: DayRecord | undefined) => ({
    disabled: !neighbour,
    onPress: () => neighbour && onChoose(neighbour.day),
  });
  const place = days.indexOf(chosen);
  return (
    <>
      <DayChart days={[...days].reverse()} chosen={chosen} onChoose={onChoose} />
      <Row>
        <IconButton icon="chevron-back" label={t('record.earlier')} {...stepTo(days[place + 1])} />
        <View aria-live="polite" style={styles.day}>
          <Text variant="title" role="heading" aria-level={2} align="center">
            {format.longDay(chosen.day)}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {format.dotted(
              share !== null && format.record(chosen.hits, chosen.misses),
              share !== null && format.percent(share),
              ...undecided(chosen, t),
            )}
          </Text>
        </View>
        <IconButton icon="chevron-forward" label={t('record.later')} {...stepTo(days[place - 1])} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ day: { flex: 1 } });
