import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { RADIUS } from '../../constants/layout';
import type { DayRecord } from '../../hooks/picks/use-track-record';
import { useColumn } from '../../hooks/use-column';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { useTheme } from '../../hooks/use-theme';
import { boxesPath } from '../picks/card/chart-layout';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { fitted, Text } from '../ui/text';

const HEIGHT = 116;
const PADDING = 6;
const WIDEST_BAR = 36;
/** From this width on, each day has room for a label of its own. */
const LABEL_WIDTH = 40;

/** Hits rise from one axis and misses hang from it, so that a day of few picks looks small. */
function layOutDays(days: readonly DayRecord[], width: number) {
  const most = (kind: 'hits' | 'misses') => Math.max(1, ...days.map((day) => day[kind]));
  const unit = (HEIGHT - 2 * PADDING) / (most('hits') + most('misses'));
  const axis = PADDING + most('hits') * unit;
  const step = width / days.length;
  const size = Math.min(WIDEST_BAR, step * 0.62);
  const bars = (kind: 'hits' | 'misses') =>
    days.map((day, place) => {
      const height = day[kind] * unit;
      const y = kind === 'hits' ? axis - 1 - height : axis + 1;
      return { x: (place + 0.5) * step - size / 2, y, width: size, height };
    });
  return { step, axis, hits: bars('hits'), misses: bars('misses') };
}

function DayLabels({ days, chosen }: Omit<Props, 'onChoose'>) {
  const format = useFormat();
  return (
    <Row gap={0} aria-hidden>
      {days.map((day) => (
        <View key={day.day} style={styles.label}>
          <Text variant="caption" color={day === chosen ? 'text' : 'muted'} {...fitted}>
            {format.record(day.hits, day.misses)}
          </Text>
          <Text variant="small" color="muted" {...fitted}>
            {format.numericDay(day.day)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

function Legend({ first, last }: { first?: string; last?: string }) {
  const t = useT();
  const note = { variant: 'caption', color: 'muted' } as const;
  return (
    <Row spread aria-hidden>
      <Text {...note}>{first}</Text>
      <Row gap={2}>
        <Icon name="caret-up" size={13} color="green" />
        <Text {...note}>{t('record.hits')} </Text>
        <Icon name="caret-down" size={13} color="red" />
        <Text {...note}>{t('record.misses')}</Text>
      </Row>
      <Text {...note}>{last}</Text>
    </Row>
  );
}

interface Props {
  /** Oldest first. */
  days: readonly DayRecord[];
  chosen: DayRecord;
  onChoose: (day: string) => void;
}

/** A tap chooses a day. The stepper below does the same for those who cannot aim at a bar. */
export function DayChart({ days, chosen, onChoose }: Props) {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const { width } = useColumn();
  const { step, axis, hits, misses } = layOutDays(days, width);
  const dayAt = (place: number) => (days[place] ?? chosen).day;
  const span = { first: format.day(dayAt(0)), last: format.day(dayAt(days.length - 1)) };
  const band = Math.min(step, 2 * WIDEST_BAR);
  const labelled = step >= LABEL_WIDTH;
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x }) => onChoose(dayAt(Math.floor(x / step))));
  return (
    <View>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View accessible role="img" aria-label={t('record.chart', span)}>
          <Svg width={width} height={HEIGHT}>
            <Rect
              x={(days.indexOf(chosen) + 0.5) * step - band / 2}
              width={band}
              height={HEIGHT}
              rx={RADIUS.badge}
              fill={colors.track}
            />
            <Line x2={width} y1={axis} y2={axis} stroke={colors.rule} />
            <Path d={boxesPath(hits)} fill={colors.green} />
            <Path d={boxesPath(misses)} fill={colors.red} />
          </Svg>
          {labelled && <DayLabels days={days} chosen={chosen} />}
        </View>
      </GestureDetector>
      <Legend {...(!labelled && span)} />
    </View>
  );
}

const styles = StyleSheet.create({ label: { flex: 1, paddingVertical: 2 } });
