import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Polygon } from 'react-native-svg';
import { PALETTES } from '../../constants/colors';
import { HEADER_BAR, SPACE, TOUCH } from '../../constants/layout';
import { useBack } from '../../hooks/use-back';
import { useColumn } from '../../hooks/use-column';
import { useT } from '../../hooks/use-t';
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
  const back = useBack();
  const focused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { width, gutter } = useColumn();
  const edge = width + 2 * gutter;
  const split = gutter + width * (rivalColor ? 0.5 : 0.77);
  return (
    <View style={{ paddingTop: top, backgroundColor: color }}>
      {focused && <StatusBar style="light" />}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${edge} 100`} preserveAspectRatio="none">
          <Polygon
            points={`${split + SLANT},0 ${edge},0 ${edge},100 ${split - SLANT},100`}
            fill={rivalColor ?? SHADE}
          />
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
  content: { flex: 1, justifyContent: 'center', minHeight: 76, paddingVertical: SPACE.md },
  action: { minWidth: TOUCH },
});
