import { MARKETS } from '@overline/core/markets';
import { hitShare, threshold } from '@overline/core/samples/hit-rate';
import { StyleSheet, View } from 'react-native';
import { FONT_SCALE } from '../../constants/typography';
import { useChartParts, useChoose, useTerms } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { Row } from '../ui/row';
import { Segmented } from '../ui/segmented';
import { Text } from '../ui/text';
import { rateColor } from './tones';

const fitted = { maxFontSizeMultiplier: FONT_SCALE.fitted };

function Rate() {
  const format = useFormat();
  const rate = useChartParts((chart) => chart.rate);
  const record = format.hitRate(rate);
  return (
    <Text
      testID="hit-rate"
      variant="display"
      color={rateColor(rate)}
      aria-live="polite"
      style={styles.rate}
      {...fitted}
    >
      {rate.sample > 0 && record}
      <Text variant="figure" style={styles.rate} {...fitted}>
        {rate.sample ? `  ${format.percent(hitShare(rate))}` : record}
      </Text>
    </Text>
  );
}

/** What is claimed, in a market with only one side. */
function Claim() {
  const format = useFormat();
  const terms = useTerms();
  return (
    <Text variant="terms" {...fitted}>
      {terms.market === 'spread' ? format.pick(terms) : format.terms(terms)}
    </Text>
  );
}

function Sides() {
  const t = useT();
  const choose = useChoose();
  const [market, side] = useChartParts(({ terms }) => [terms.market, terms.side] as const);
  if (side === 'yes') return <Claim />;
  return (
    <Segmented
      label={t('chart.side')}
      options={MARKETS[market].sides.map((value) => ({ value, label: t(`sides.${value}`) }))}
      value={side}
      onChange={(chosen) => choose({ side: chosen })}
      style={styles.sides}
    />
  );
}

function Averages() {
  const { t, format, words } = useChartWords();
  const { average, median, pushes, margin } = useChartParts(({ sample, terms, rate }) => ({
    average: sample.average,
    median: sample.median,
    pushes: rate.pushes,
    margin: terms.market === 'spread' ? threshold(terms.market, terms.line) : null,
  }));
  return (
    <Text variant="caption" color="muted">
      {average === null
        ? ' '
        : format.dotted(
            t('chart.average', { value: format.average(average) }),
            t('chart.median', { value: format.line(median) }),
            pushes > 0 && t('chart.pushes', { count: pushes }),
            margin !== null && t('chart.covers', { margin: words.value('spread', margin) }),
          )}
    </Text>
  );
}

/** The hit rate of the bars above, with the side that it is for. */
export function HitSummary() {
  return (
    <View>
      <Row spread style={styles.row}>
        <Rate />
        <Sides />
      </Row>
      <Averages />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  rate: { lineHeight: 44 },
  sides: { width: 140 },
});
