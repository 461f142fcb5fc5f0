import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, Polygon } from 'react-native-svg';
import { PALETTES } from '../../constants/colors';
import { HEADER_BAR, SPACE, TOUCH } from '../../constants/layout';
import { useBack } from '../../hooks/use-back';
import { useColumn } from '../../hooks/use-column';
import { useT } from '../../hooks/use-t';
import { useTheme } from '../../hooks/use-theme';
import { IconButton } from './icon-button';

const SHADE = 'rgba(0, 0, 0, 0.28)';
const SLANT = 22;

interface Props {
  /** A team's colour; grey until it is known. */
  color?: string;
  /** The other team's colour, for the right half. Without it, the right corner is shaded. */
  rivalColor?: string;
  right?: ReactNode;
  children?: ReactNode;
}

/** The header of a player or a game: team colours split on a diagonal, under white text. */
export function TeamHeader({ color = PALETTES.light.muted, rivalColor, right, children }: Props) {
  const t = useT();
  const { colors } = useTheme();
  const back = useBack();
  const focused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { width, gutter } = useColumn();
  const edge = width + 2 * gutter;
  const split = gutter + width * (rivalColor ? 0.5 : 0.77);
  return (
    <View
      style={[styles.header, { paddingTop: top, backgroundColor: color, borderColor: colors.rule }]}
    >
      {focused && <StatusBar style="light" />}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${edge} 100`} preserveAspectRatio="none">
          <Polygon
            points={`${split + SLANT},0 ${edge},0 ${edge},100 ${split - SLANT},100`}
            fill={rivalColor ?? SHADE}
          />
          {/* The seam keeps apart two teams of one colour. */}
          {rivalColor && (
            <Path
              d={`M${split + SLANT} 0L${split - SLANT} 100`}
              stroke={PALETTES.light.onTeam}
              strokeWidth={2}
              strokeLinecap="square"
            />
          )}
        </Svg>
      </View>
      <View style={HEADER_BAR}>
        <IconButton icon="chevron-back" color="onTeam" label={t('common.back')} onPress={back} />
        <View style={styles.content}>{children}</View>
        <View style={styles.action}>{right}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The rule ends a nearly black header on a dark page.
  header: { borderBottomWidth: 1 },
  content: { flex: 1, justifyContent: 'center', minHeight: 76, paddingVertical: SPACE.md },
  action: { minWidth: TOUCH },
});
