import { threshold } from '@overline/core/samples/hit-rate';
import { memo, useCallback, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { RADIUS, TOUCH } from '../../constants/layout';
import { useTerms } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import { makeStyles } from '../../hooks/use-theme';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { GUTTER, heightOf, valueAt, type Scale } from './geometry';

/** Only a touch this close to the line takes hold of it. Any other scrolls the page. */
const BAND = 20;
const DRAG_AFTER = 3;

interface Place {
  y: number;
  scale: Scale;
}

/** Turns a finger's height on the screen into a value, by the scale as it was when the drag began. */
function useDrag({ y, scale }: Place, onDrag: (value: number) => void) {
  const place = useRef({ y, scale });
  const origin = useRef({ y, scale });
  useLayoutEffect(() => {
    place.current = { y, scale };
  }, [y, scale]);
  const onGrab = useCallback((fingerY: number) => {
    origin.current = { ...place.current, y: place.current.y - fingerY };
  }, []);
  const onMove = useCallback(
    (fingerY: number) => onDrag(valueAt(origin.current.scale, origin.current.y + fingerY)),
    [onDrag],
  );
  return { onGrab, onMove };
}

interface GripProps extends ReturnType<typeof useDrag> {
  onTap?: (x: number) => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const Grip = memo(function Grip({ onGrab, onMove, onTap, style, children }: GripProps) {
  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetY([-DRAG_AFTER, DRAG_AFTER])
      .onBegin(({ absoluteY }) => onGrab(absoluteY))
      .onUpdate(({ absoluteY }) => onMove(absoluteY));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x }) => onTap?.(x));
    return Gesture.Race(drag, tap);
  }, [onGrab, onMove, onTap]);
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

interface Props {
  scale: Scale;
  fixed: boolean;
  onDrag: (value: number) => void;
  /** A tap on the line is meant for the bar behind it. */
  onTap: (x: number) => void;
}

/** The pill at the line's end. Screen readers move the line with the controls under the chart. */
export function LineHandle({ scale, fixed, onDrag, onTap }: Props) {
  const styles = useStyles();
  const { words } = useChartWords();
  const { market, line } = useTerms();
  const y = heightOf(scale, threshold(market, line));
  const drag = useDrag({ y, scale }, onDrag);
  return (
    <View aria-hidden style={[styles.rail, { transform: [{ translateY: y - TOUCH / 2 }] }]}>
      <View testID="line-handle" style={styles.pill}>
        <Text variant="control" color="page" align="center" allowFontScaling={false}>
          {words.line(market, line)}
        </Text>
      </View>
      {!fixed && (
        <>
          <Grip {...drag} onTap={onTap} style={styles.band} />
          <Grip {...drag} style={styles.knob}>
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
