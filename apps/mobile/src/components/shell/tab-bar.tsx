import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { BottomTabBarButtonProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN } from '../../constants/layout';
import { useColumn } from '../../hooks/use-column';
import { useTheme } from '../../hooks/use-theme';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const HEIGHT = 56;

/** Glass where iOS has it, solid on Android as Material asks, and blurred elsewhere. */
function Background() {
  const { scheme, colors } = useTheme();
  const fill = StyleSheet.absoluteFill;
  if (Platform.OS === 'android') return <View style={[fill, { backgroundColor: colors.page }]} />;
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable())
    return <GlassView colorScheme={scheme} style={fill} />;
  return (
    <BlurView tint={scheme} intensity={80} style={fill}>
      <View style={[fill, { backgroundColor: `${colors.page}b0` }]} />
    </BlurView>
  );
}

function TabButton({ role, onPress, onLongPress, children, ...props }: BottomTabBarButtonProps) {
  return (
    <Touchable
      role={role}
      label={props['aria-label']}
      selected={props['aria-selected']}
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      accessibilityShowsLargeContentViewer
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.button}
    >
      {children}
    </Touchable>
  );
}

export function useTabBarOptions(): BottomTabNavigationOptions {
  const { bottom } = useSafeAreaInsets();
  const { gutter, narrow } = useColumn();
  return {
    headerShown: false,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: [styles.bar, { height: HEIGHT + bottom, paddingHorizontal: gutter - PAGE_MARGIN }],
    tabBarBackground: () => <Background />,
    tabBarButton: (props) => <TabButton {...props} />,
    tabBarLabel: ({ focused, children }) => (
      <Text
        variant={narrow ? 'small' : 'caption'}
        color={focused ? 'text' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {children}
      </Text>
    ),
  };
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', elevation: 0 },
  button: { flex: 1, alignItems: 'center' },
});
