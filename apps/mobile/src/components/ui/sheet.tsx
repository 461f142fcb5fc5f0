import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN, RADIUS, SPACE, TOUCH } from '../../constants/layout';
import { useColumn } from '../../hooks/use-column';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';

const MOTION = { duration: 220 };

function Backdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const styles = useStyles();
  const sheet = useBottomSheet();
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
      <Pressable tabIndex={-1} onPress={() => sheet.close()} style={styles.scrim} />
    </Animated.View>
  );
}

// The library's own background and handle tell screen readers, in English, that they are sliders.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Panel({ title, onClose, children }: Props) {
  const styles = useStyles();
  const t = useT();
  const insets = useSafeAreaInsets();
  const { gutter } = useColumn();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      animationConfigs={MOTION}
      topInset={insets.top + TOUCH}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={onClose}
      style={{ marginHorizontal: gutter - PAGE_MARGIN }}
    >
      <BottomSheetScrollView stickyHeaderIndices={[0]}>
        <View style={styles.header}>
          <Row>
            <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
        </View>
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACE.xl }]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** Open for as long as it is mounted. The modal around it takes Android's Back, Escape and focus. */
export function Sheet({ title, onClose, children }: Props) {
  const navigation = useNavigation();
  useEffect(() => Keyboard.dismiss(), []);
  // A banner, a link or a refused save can open another screen, which the modal would cover.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Panel title={title} onClose={onClose}>
            {children}
          </Panel>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.sm,
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.neutral,
  },
  header: {
    paddingLeft: PAGE_MARGIN,
    paddingRight: 2,
    paddingVertical: 2,
    backgroundColor: colors.page,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: PAGE_MARGIN, gap: SPACE.md },
}));
