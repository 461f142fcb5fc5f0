import { clamp, LINE_STEP, type Range } from '@overline/core/chart/lines';
import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH } from '../../constants/layout';
import { useT } from '../../hooks/use-t';
import { useTheme } from '../../hooks/use-theme';

interface Props {
  span: Range;
  line: number;
  /** The line as screen readers say it. */
  text: string;
  onChange: (line: number) => void;
}

/** Counts notches from 1: phones take only whole accessibility values, and the slider reads 0 as none. */
export function LineSlider({ span, line, text, onChange }: Props) {
  const t = useT();
  const { colors } = useTheme();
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
      onValueChange={(notch) => onChange(span.least + (notch - 1) * LINE_STEP)}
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
