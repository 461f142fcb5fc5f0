import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { MARK_SHAPES, MARK_SIZE } from '../../constants/mark';
import { useTheme } from '../../hooks/use-theme';

export function Mark({ size = MARK_SIZE }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
        {MARK_SHAPES.map(({ color, ...shape }) => (
          <Rect key={shape.x} fill={colors[color]} {...shape} />
        ))}
      </Svg>
    </View>
  );
}
