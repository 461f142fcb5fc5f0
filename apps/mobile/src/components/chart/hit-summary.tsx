import { MARKETS, type Market, type Side } from '@overline/core/markets';
import { hitShare, threshold } from '@overline/core/samples/hit-rate';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONT_SCALE } from '../../constants/typography';
import { useChart } from '../../hooks/chart/use-chart';
import type { Choose } from '../../hooks/chart/use-chart-address';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { Row } from '../ui/row';
import { Segmented } from '../ui/segmented';
import { Text } from '../ui/text';
import { rateColor } from './tones';

interface SideProps {
  market: Market;
  side: Side;
  choose: Choose;
}

const SideSwitch = memo(function SideSwitch({ market, side, choose }: SideProps) {
  const { t } = useChartWords();
  return (
    <Segmented
      label={t('chart.side')}
      options={MARKETS[market].sides.map((value) => ({ value, label: t(`sides.${value}`) }))}
      value={side}
      onChange={(chosen) => choose({ side: chosen })}
      style={styles.sides}
    />
  );
});

/** The hit rate of the bars above, with the side that it is for. */
export function HitSummary() {
  const { t, format, words } = useChartWords();
  const { sample, terms, rate, choose } = useChart();
  const { market, side, line } = terms;
  return (
    <View>
      <Row spread>
        <Text
          testID="hit-rate"
          variant="display"
          color={rateColor(rate)}
          maxFontSizeMultiplier={FONT_SCALE.fitted}
          aria-live="polite"
          style={styles.rate}
        >
          {rate.sample > 0 && format.hitRate(rate)}
          <Text variant="figure" maxFontSizeMultiplier={FONT_SCALE.fitted} style={styles.share}>
            {rate.sample ? `  ${format.percent(hitShare(rate))}` : t('common.noGames')}
          </Text>
        </Text>
        {side === 'yes' ? (
          <Text variant="terms" maxFontSizeMultiplier={FONT_SCALE.fitted}>
            {market === 'spread' ? format.pick(terms) : format.terms(terms)}
          </Text>
        ) : (
          <SideSwitch market={market} side={side} choose={choose} />
        )}
      </Row>
      <Text variant="caption" color="muted">
        {format.dotted(
          t('chart.average', { value: format.average(sample.average) }),
          t('chart.median', { value: format.line(sample.median) }),
          rate.pushes > 0 && t('chart.pushes', { count: rate.pushes }),
          market === 'spread' &&
            t('chart.covers', { margin: words.value(market, threshold(market, line)) }),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rate: { flexShrink: 1, lineHeight: 44 },
  share: { lineHeight: 44 },
  sides: { width: 148 },
});
