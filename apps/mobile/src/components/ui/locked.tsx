import { BlurTargetView, BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, STACK_GAP } from '../../constants/layout';
import { makeStyles, useTheme } from '../../hooks/use-theme';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface Props {
  /** How much is locked: "23 more picks today". */
  text: string;
  unlockLabel: string;
  onUnlock: () => void;
  /** Placeholders to blur. They hold no real content and no controls. */
  children: ReactNode;
}

export function Locked({ text, unlockLabel, onUnlock, children }: Props) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  // Android blurs only a view that is named to it.
  const target = useRef<View>(null);
  return (
    <View style={styles.block}>
      <BlurTargetView ref={target}>
        <View aria-hidden style={styles.placeholders}>
          {children}
        </View>
      </BlurTargetView>
      <BlurView
        blurTarget={target}
        blurMethod="dimezisBlurViewSdk31Plus"
        tint={scheme}
        intensity={36}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[`${colors.page}50`, colors.page]}
        locations={[0.35, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.offer}>
        <Icon name="lock-closed" size={24} />
        <Text variant="title" align="center">
          {text}
        </Text>
        <Button label={unlockLabel} onPress={onUnlock} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  block: { borderRadius: RADIUS.card, overflow: 'hidden' },
  placeholders: {
    gap: STACK_GAP,
    minHeight: 240,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  offer: {
    position: 'absolute',
    top: SPACE.lg,
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    gap: 6,
  },
}));
