import { valuesOf, type ChartWindow } from '@overline/core/chart/model';
import { hitRate } from '@overline/core/samples/hit-rate';
import { teamById } from '@overline/core/teams/teams';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useChartParts, useChoose } from '../../hooks/chart/use-chart';
import { useColumn } from '../../hooks/use-column';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const fitted = { align: 'center', maxFontSizeMultiplier: 1.15 } as const;

/** Reads the chart by itself, so that the button around it rests while the line moves. */
function WindowRate({ window, selected }: { window: ChartWindow; selected: boolean }) {
  const styles = useStyles();
  const format = useFormat();
  const { narrow } = useColumn();
  const rate = useChartParts(({ sample, terms }) => {
    const games = sample.windows.find((each) => each.window === window)?.games ?? [];
    return hitRate(valuesOf(games), terms);
  });
  const size = narrow ? styles.narrowFigure : styles.figure;
  return (
    <Text
      variant={rate.sample ? 'value' : 'small'}
      color={selected ? 'page' : 'text'}
      style={rate.sample ? size : styles.none}
      {...fitted}
    >
      {format.hitRate(rate)}
    </Text>
  );
}

function Tile({ window }: { window: ChartWindow }) {
  const styles = useStyles();
  const t = useT();
  const choose = useChoose();
  const [selected, nextOpponent] = useChartParts(
    ({ sample }) => [sample.window === window, sample.nextOpponent] as const,
  );
  const name = () => {
    if (window === 'versus') return `vs ${nextOpponent && teamById(nextOpponent).abbr}`;
    return t(window === 'all' ? 'chart.allGames' : `windows.${window}.short`);
  };
  return (
    <Touchable
      role="radio"
      selected={selected}
      onPress={() => choose(window === 'versus' ? { window, opponent: undefined } : { window })}
      style={[styles.tile, selected && styles.selected]}
    >
      <View style={styles.rate}>
        <WindowRate window={window} selected={selected} />
      </View>
      <Text
        variant="label"
        color={selected ? 'page' : 'muted'}
        numberOfLines={1}
        style={styles.name}
        {...fitted}
      >
        {name()}
      </Text>
    </Touchable>
  );
}

/** Every window's hit rate, side by side. The chosen one is charted. */
export function WindowTiles() {
  const styles = useStyles();
  const t = useT();
  const windows = useChartParts(({ sample }) => sample.windows.map(({ window }) => window));
  return (
    <View role="radiogroup" aria-label={t('chart.sample')} style={styles.row}>
      {windows.map((window) => (
        <Tile key={window} window={window} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACE.xs },
  tile: { flex: 1, paddingVertical: 6, borderRadius: RADIUS.card, backgroundColor: colors.card },
  selected: { backgroundColor: colors.text },
  rate: { minHeight: 24, justifyContent: 'center' },
  figure: { fontSize: 16.5, lineHeight: 24 },
  narrowFigure: { fontSize: 14 },
  none: { lineHeight: 12 },
  name: { letterSpacing: 0.7 },
}));
