import type { Offer, OfferedLine } from '@overline/core/api/common';
import { clamp } from '@overline/core/chart/lines';
import { valuesOf } from '@overline/core/chart/model';
import { hitRate, hitShare } from '@overline/core/samples/hit-rate';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { FONT_SCALE } from '../../constants/typography';
import { useChoose, useSettledSample } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { makeStyles } from '../../hooks/use-theme';
import { Button } from '../ui/button';
import { Meter } from '../ui/meter';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { rateColor } from './tones';

const FOLDED_LINES = 7;
const fitted = { numberOfLines: 1, maxFontSizeMultiplier: FONT_SCALE.fitted } as const;

/** Reads the charted games by itself, so that the row around it rests when a filter changes. */
function LineRate({ offered: { side, line } }: { offered: OfferedLine }) {
  const styles = useStyles();
  const { format } = useChartWords();
  const { market, bars } = useSettledSample();
  const rate = hitRate(valuesOf(bars), { market, side, line });
  return (
    <>
      <Meter share={hitShare(rate)} color={rateColor(rate)} style={styles.meter} />
      <Text variant={rate.sample ? 'value' : 'small'} align="right" style={styles.rate} {...fitted}>
        {format.hitRate(rate)}
      </Text>
    </>
  );
}

interface RowProps {
  offer: Offer;
  offered: OfferedLine;
  selected: boolean;
}

const LineRow = memo(function LineRow({ offer, offered, selected }: RowProps) {
  const styles = useStyles();
  const { t, format, words } = useChartWords();
  const choose = useChoose();
  const { line, side, prices } = offered;
  return (
    <Touchable
      role="radio"
      selected={selected}
      onPress={() => choose({ line, side })}
      style={[styles.row, selected && styles.selected]}
    >
      <Row gap={SPACE.xs} style={styles.line}>
        <Text variant="value" {...fitted}>
          {words.line(offer.market, line)}
        </Text>
        {line === offer.mainLine && (
          <Text variant="small" color="muted" {...fitted}>
            {t('chart.main')}
          </Text>
        )}
      </Row>
      <LineRate offered={offered} />
      <View style={styles.price}>
        <Text variant="value" align="right" {...fitted}>
          {format.odds(prices[0]?.odds)}
        </Text>
        <Text variant="small" color="muted" align="right" {...fitted}>
          {prices[0]?.book}
        </Text>
      </View>
    </Touchable>
  );
});

/** The lines nearest the book's own. */
function folded(lines: readonly OfferedLine[], homeLine: number): OfferedLine[] {
  const middle = lines.filter(({ line }) => line < homeLine).length;
  const most = Math.max(0, lines.length - FOLDED_LINES);
  const first = clamp(middle - Math.floor(FOLDED_LINES / 2), { least: 0, most });
  return lines.slice(first, first + FOLDED_LINES);
}

interface Props {
  offer: Offer;
  side: OfferedLine['side'];
  /** The one that the chart stands on, if any. */
  chosen: OfferedLine | undefined;
}

/** Each line that books offer on the side, with its hit rate in the charted games and its best price. */
export const OfferedLines = memo(function OfferedLines({ offer, side, chosen }: Props) {
  const { t, format } = useChartWords();
  const sample = useSettledSample();
  const [unfolded, setUnfolded] = useState(false);
  const lines = offer.lines.filter((offered) => offered.side === side);
  const note = format.dotted(
    side !== 'yes' && t(`sides.${side}`),
    t('common.games', { count: sample.bars.length }),
  );
  return (
    <Section title={t('chart.lines')} note={note}>
      <View role="radiogroup" aria-label={t('chart.lines')}>
        {(unfolded ? lines : folded(lines, sample.home.line)).map((offered) => (
          <LineRow
            key={offered.line}
            offer={offer}
            offered={offered}
            selected={offered === chosen}
          />
        ))}
      </View>
      {lines.length > FOLDED_LINES && (
        <Button
          variant="plain"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={unfolded ? t('chart.fewerLines') : t('chart.allLines', { total: lines.length })}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Section>
  );
});

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  selected: { backgroundColor: colors.card },
  line: { minWidth: 76 },
  meter: { flex: 1 },
  rate: { minWidth: 42 },
  price: { width: 72 },
}));
