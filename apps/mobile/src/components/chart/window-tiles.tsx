import { valuesOf, type ChartWindow } from '@overline/core/chart/model';
import { hitRate } from '@overline/core/samples/hit-rate';
import { teamById } from '@overline/core/teams/teams';
import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useChart } from '../../hooks/chart/use-chart';
import type { Choose } from '../../hooks/chart/use-chart-address';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { useColumn } from '../../hooks/use-column';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const fitted = { align: 'center', maxFontSizeMultiplier: 1.15 } as const;

interface FigureProps {
  /** Null for an empty sample. */
  text: string | null;
  selected: boolean;
}

const Figure = memo(function Figure({ text, selected }: FigureProps) {
  const styles = useStyles();
  const t = useT();
  const { narrow } = useColumn();
  return (
    <Text
      variant={text ? 'value' : 'small'}
      color={selected ? 'page' : 'text'}
      style={text ? !narrow && styles.figure : styles.none}
      {...fitted}
    >
      {text ?? t('common.noGames')}
    </Text>
  );
});

/** Reads the chart by itself, so that the button around it rests while the line moves. */
function WindowRate({ window }: { window: ChartWindow }) {
  const { format } = useChartWords();
  const { sample, terms } = useChart();
  const games = sample.windows.find((each) => each.window === window)?.games ?? [];
  const rate = hitRate(valuesOf(games), terms);
  return (
    <Figure text={rate.sample ? format.hitRate(rate) : null} selected={window === sample.window} />
  );
}

interface TileProps {
  window: ChartWindow;
  selected: boolean;
  nextOpponent: string | undefined;
  choose: Choose;
}

const Tile = memo(function Tile({ window, selected, nextOpponent, choose }: TileProps) {
  const styles = useStyles();
  const t = useT();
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
        <WindowRate window={window} />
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
});

/** Every window's hit rate, side by side. The chosen one is charted. */
export function WindowTiles() {
  const styles = useStyles();
  const t = useT();
  const { sample, choose } = useChart();
  return (
    <View role="radiogroup" aria-label={t('chart.sample')} style={styles.row}>
      {sample.windows.map(({ window }) => (
        <Tile
          key={window}
          window={window}
          selected={window === sample.window}
          nextOpponent={sample.nextOpponent}
          choose={choose}
        />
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
  none: { lineHeight: 12 },
  name: { letterSpacing: 0.7 },
}));
