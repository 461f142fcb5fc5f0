import { memo, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { RADIUS, TOUCH } from '../../constants/layout';
import { makeStyles } from '../../hooks/use-theme';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { GUTTER, valueAt, type Scale } from './geometry';

/** Only a touch this close to the line takes hold of it. Any other scrolls the page. */
const BAND = 20;
const DRAG_AFTER = 3;

interface Place {
  y: number;
  scale: Scale;
}

interface Actions {
  onDrag: (value: number) => void;
  /** A tap on the line is meant for the bar behind it. */
  onTap?: (x: number) => void;
}

interface GripProps extends Actions {
  place: SharedValue<Place>;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const Grip = memo(function Grip({ place, onDrag, onTap, style, children }: GripProps) {
  const origin = useSharedValue<Place | null>(null);
  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetY([-DRAG_AFTER, DRAG_AFTER])
      .onBegin(({ absoluteY }) => origin.set({ ...place.get(), y: place.get().y - absoluteY }))
      .onUpdate(({ absoluteY }) => {
        const from = origin.get();
        if (from) onDrag(valueAt(from.scale, from.y + absoluteY));
      });
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x }) => onTap?.(x));
    return Gesture.Race(drag, tap);
  }, [place, origin, onDrag, onTap]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
});

const ARROWS = (
  <>
    <Icon name="caret-up" size={10} color="muted" />
    <Icon name="caret-down" size={10} color="muted" />
  </>
);

interface Props extends Place, Actions {
  label: string;
  fixed: boolean;
}

/** The pill at the line's end. Screen readers move the line with the controls under the chart. */
export function LineHandle({ y, scale, label, fixed, onDrag, onTap }: Props) {
  const styles = useStyles();
  const place = useSharedValue({ y, scale });
  useLayoutEffect(() => place.set({ y, scale }), [place, y, scale]);
  return (
    <View aria-hidden style={[styles.rail, { transform: [{ translateY: y - TOUCH / 2 }] }]}>
      <View testID="line-handle" style={styles.pill}>
        <Text variant="control" color="page" align="center" allowFontScaling={false}>
          {label}
        </Text>
      </View>
      {!fixed && (
        <>
          <Grip place={place} onDrag={onDrag} onTap={onTap} style={styles.band} />
          <Grip place={place} onDrag={onDrag} style={styles.knob}>
            {ARROWS}
          </Grip>
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  band: { flex: 1, height: BAND },
  knob: {
    width: GUTTER - 2,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'space-between',
    cursor: 'pointer',
  },
  pill: {
    position: 'absolute',
    right: 0,
    width: GUTTER - 2,
    height: 24,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
