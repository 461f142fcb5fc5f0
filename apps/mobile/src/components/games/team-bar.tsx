import { teamById } from '@overline/core/teams/teams';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/use-theme';

const HEIGHT = 10;
const STRIPE_PITCH = 7;
const BRIGHT = { floor: 72, span: 160 };

/** The same hue, bright enough for a dark page. Black becomes silver. */
function brightened(color: string): string {
  const channels = [1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16) + 1);
  const peak = Math.max(...channels);
  return `rgb(${channels.map((level) => Math.round(BRIGHT.floor + (BRIGHT.span * level) / peak)).join()})`;
}

function stripes(width: number): string {
  const length = Math.ceil((width + HEIGHT) / STRIPE_PITCH) + 1;
  const across = HEIGHT + 2;
  return Array.from(
    { length },
    (_, place) => `M${place * STRIPE_PITCH} -1l-${across} ${across}`,
  ).join('');
}

interface Props {
  teamId: string;
  width: number;
  /** The visitors' bars are striped, which tells apart two teams of one colour. */
  striped: boolean;
}

export function TeamBar({ teamId, width, striped }: Props) {
  const { scheme, colors } = useTheme();
  const { color } = teamById(teamId);
  const backgroundColor = scheme === 'dark' ? brightened(color) : color;
  return (
    <View aria-hidden style={[styles.bar, { width, backgroundColor }]}>
      {striped && width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={stripes(width)} stroke={colors.page} strokeWidth={1.6} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
