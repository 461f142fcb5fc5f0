import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { PAGE_MARGIN } from '../../constants/layout';
import { FONT_SCALE } from '../../constants/typography';
import { useColumn } from '../../hooks/use-column';
import { makeStyles } from '../../hooks/use-theme';
import { useTransitionStyle } from '../../hooks/use-transition-style';
import type { Choice } from './choice';
import { Text } from './text';
import { Touchable } from './touchable';

const TAB_PADDING = 10;

interface Props<Value> extends Choice<Value> {
  /** Names the group for screen readers. */
  label: string;
  /** `page` scrolls from edge to edge of the page; `header` is in capitals, as wide as its tabs. */
  variant?: 'page' | 'header';
}

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
  label,
  variant = 'page',
}: Props<Value>) {
  const styles = useStyles();
  const slide = useTransitionStyle('left', 'width');
  const animated = !useReducedMotion();
  const { narrow } = useColumn();
  // In a header both tabs must stay whole between its buttons.
  const headerScale = narrow ? 1 : 1.15;
  const scroller = useRef<ScrollView>(null);
  const [viewport, setViewport] = useState(0);
  const [widths, setWidths] = useState<Partial<Record<Value, number>>>({});

  // Summed from widths, since the web tells of a tab's new size but not of its new place.
  const before = options.slice(
    0,
    options.findIndex((option) => option.value === value),
  );
  const left = before.reduce((total, option) => total + (widths[option.value] ?? 0), 0);
  const width = widths[value] ?? 0;

  useEffect(() => {
    if (viewport)
      scroller.current?.scrollTo({ x: Math.max(0, left + (width - viewport) / 2), animated });
  }, [left, width, viewport, animated]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout.width)}
      style={styles[variant]}
      contentContainerStyle={variant === 'page' && styles.inset}
    >
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="tab"
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setWidths((known) => ({ ...known, [option.value]: layout.width }))
            }
            style={styles.tab}
          >
            <Text
              variant="tab"
              align="center"
              color={option.value === value ? 'text' : 'muted'}
              maxFontSizeMultiplier={variant === 'page' ? FONT_SCALE.fitted : headerScale}
              style={variant === 'page' ? styles.pageLabel : narrow && styles.narrowLabel}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
        {width > 0 && (
          <Animated.View
            style={[
              styles.underline,
              slide,
              { left: left + TAB_PADDING, width: width - 2 * TAB_PADDING },
            ]}
          />
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  header: { flexGrow: 0 },
  inset: { paddingHorizontal: PAGE_MARGIN - TAB_PADDING },
  tabs: { flexDirection: 'row' },
  tab: { paddingHorizontal: TAB_PADDING },
  pageLabel: { fontSize: 16, textTransform: 'none' },
  narrowLabel: { fontSize: 16 },
  underline: {
    position: 'absolute',
    bottom: 4,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
