import { clamp, LINE_STEP } from '@overline/core/chart/lines';
import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH } from '../../constants/layout';
import { useSettledChart } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { useLineMover } from '../../hooks/chart/use-line-mover';
import { useTheme } from '../../hooks/use-theme';

/** Follows the line once that rests, since a value handed back during a slide makes the thumb jitter. */
export function LineSlider() {
  const { t, words } = useChartWords();
  const {
    sample: { span },
    terms: { market, line },
  } = useSettledChart();
  const { moveTo } = useLineMover();
  const text = words.line(market, line);
  const { colors } = useTheme();
  // Notches count from 1: phones take only whole accessibility values, and the slider reads 0 as none.
  const notchOf = (value: number) => 1 + Math.round((clamp(value, span) - span.least) / LINE_STEP);
  return (
    <Slider
      aria-label={t('chart.slider')}
      aria-valuemin={1}
      aria-valuemax={notchOf(span.most)}
      aria-valuenow={notchOf(line)}
      aria-valuetext={text}
      accessibilityValue={{ text }}
      minimumValue={1}
      maximumValue={notchOf(span.most)}
      step={1}
      value={notchOf(line)}
      onValueChange={(notch) => moveTo(span.least + (notch - 1) * LINE_STEP)}
      tapToSeek
      minimumTrackTintColor={colors.text}
      maximumTrackTintColor={colors.rule}
      thumbTintColor={colors.text}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, minWidth: 0, height: TOUCH, marginLeft: SPACE.xs },
});
