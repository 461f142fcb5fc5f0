import { standingOf, type Standing } from '@overline/core/chart/lines';
import type { Market } from '@overline/core/markets';
import { judge, type Verdict } from '@overline/core/samples/hit-rate';
import type { LogEntry } from '@overline/core/samples/log';
import { memo } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useSettledChart } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { useColumn } from '../../hooks/use-column';
import { makeStyles } from '../../hooks/use-theme';
import { CHART_HEIGHT, columnsFor } from './geometry';

interface Props {
  onPress: (gameId: string) => void;
}

interface TargetProps extends Props {
  entry: LogEntry;
  value: number;
  market: Market;
  standing: Standing;
  verdict: Verdict;
  /** The Tab key stops at one bar. The game's own arrows lead to the others. */
  tabStop: boolean;
  wording: ReturnType<typeof useChartWords>;
}

const Target = memo(function Target(props: TargetProps) {
  const { entry, value, market, standing, verdict, tabStop, onPress } = props;
  const { t, format, words } = props.wording;
  const styles = useStyles();
  const game = `${format.day(entry.day)} ${format.opponent(entry)}`;
  const outcome = [...new Set([words.standing(standing), t(`verdicts.${verdict}`)])].join(', ');
  return (
    <Pressable
      role="button"
      aria-label={`${game}: ${words.value(market, value)}, ${outcome}`}
      tabIndex={tabStop || Platform.OS !== 'web' ? 0 : -1}
      onPress={() => onPress(entry.gameId)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    />
  );
});

/** An unseen button over each bar, for fingers and screen readers. */
export const BarTargets = memo(function BarTargets({ onPress }: Props) {
  const styles = useStyles();
  const wording = useChartWords();
  const { sample, terms } = useSettledChart();
  const { bars, market } = sample;
  const { left, slot } = columnsFor(bars.length, useColumn().width);
  return (
    <View
      role="group"
      aria-label={wording.t('chart.bars')}
      style={[styles.row, { left, width: slot * bars.length }]}
    >
      {bars.map(({ entry, value }, place) => (
        <Target
          key={entry.gameId}
          entry={entry}
          value={value}
          market={market}
          standing={standingOf(value, terms)}
          verdict={judge(value, terms)}
          tabStop={place === bars.length - 1}
          wording={wording}
          onPress={onPress}
        />
      ))}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { position: 'absolute', top: 0, height: CHART_HEIGHT, flexDirection: 'row' },
  target: { flex: 1 },
  pressed: { borderRadius: RADIUS.badge, backgroundColor: `${colors.text}22` },
}));
