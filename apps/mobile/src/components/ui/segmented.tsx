import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { PILL_HEIGHT, RADIUS, SPACE, TOUCH } from '../../constants/layout';
import { FONT_SCALE, SHRINKABLE, TYPE } from '../../constants/typography';
import { makeStyles, useTheme } from '../../hooks/use-theme';
import { useTransitionStyle } from '../../hooks/use-transition-style';
import type { Choice } from './choice';
import { Touchable } from './touchable';

interface Props<Value> extends Choice<Value> {
  /** Names the group for screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A pill of equal parts, the chosen one inverted. In a row it needs a width or a flex. */
export function Segmented<Value extends string>({
  options,
  value,
  onChange,
  label,
  style,
}: Props<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const slide = useTransitionStyle('transform');
  const fade = useTransitionStyle('color');
  const share = 100 / options.length;
  const chosen = options.findIndex((option) => option.value === value);
  return (
    <View role="tablist" aria-label={label} style={[styles.group, style]}>
      <View style={styles.track}>
        {chosen >= 0 && (
          <Animated.View
            style={[
              styles.thumb,
              slide,
              { width: `${share}%`, transform: [{ translateX: `${chosen * 100}%` }] },
            ]}
          />
        )}
      </View>
      {options.map((option, place) => (
        <Touchable
          key={option.value}
          role="tab"
          selected={place === chosen}
          onPress={() => onChange(option.value)}
          style={styles.part}
        >
          <Animated.Text
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={FONT_SCALE.fitted}
            style={[styles.label, fade, { color: place === chosen ? colors.page : colors.text }]}
          >
            {option.label}
          </Animated.Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { flexDirection: 'row', height: TOUCH },
  track: {
    position: 'absolute',
    top: (TOUCH - PILL_HEIGHT) / 2,
    width: '100%',
    height: PILL_HEIGHT,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  thumb: {
    position: 'absolute',
    height: '100%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
  part: { flex: 1, paddingHorizontal: SPACE.xs, borderRadius: RADIUS.pill },
  label: { ...TYPE.control, ...SHRINKABLE, textAlign: 'center' },
}));
