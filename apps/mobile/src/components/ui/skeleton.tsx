import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Shimmer from 'react-native-shimmer-placeholder';
import { RADIUS, STACK_GAP } from '../../constants/layout';
import { useColumn } from '../../hooks/use-column';
import { useTheme } from '../../hooks/use-theme';

interface Props {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** One shimmering block, in the place of something that is loading. */
export function Skeleton({ width = '100%', height = 14, radius = RADIUS.badge }: Props) {
  const { colors } = useTheme();
  const column = useColumn();
  const reducedMotion = useReducedMotion();
  // A screen under another fetches nothing, so its skeleton would shimmer unseen for ever.
  const focused = useIsFocused();
  return (
    <Shimmer
      LinearGradient={LinearGradient}
      shimmerColors={[colors.track, `${colors.card}90`, colors.track]}
      width={typeof width === 'number' ? width : column.width}
      stopAutoRun={reducedMotion || !focused}
      isInteraction={false}
      style={{ width, height, borderRadius: radius }}
    />
  );
}

/** The same placeholder several times, one under another. */
export function Repeat({
  times,
  gap = STACK_GAP,
  children,
}: {
  times: number;
  gap?: number;
  children: ReactNode;
}) {
  return (
    <View style={{ gap }}>
      {Array.from({ length: times }, (_, place) => (
        <Fragment key={place}>{children}</Fragment>
      ))}
    </View>
  );
}
