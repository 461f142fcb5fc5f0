import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { COLUMN, STACK_GAP } from '../../constants/layout';
import { useScrolling } from '../../hooks/use-scrolling';
import { Screen, type ScreenProps } from './screen';

interface Props extends ScreenProps {
  refreshable?: boolean;
  /** The space between children. */
  gap?: number;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function ScrollScreen({
  refreshable = false,
  gap = STACK_GAP,
  scrollRef,
  children,
  ...screen
}: Props) {
  const { props, padding } = useScrolling({ refreshable, hasFooter: !!screen.footer });
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  useScrollToTop(ref);
  return (
    <Screen {...screen}>
      <ScrollView
        ref={ref}
        tabIndex={0}
        contentContainerStyle={[styles.content, padding, { gap }]}
        {...props}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { ...COLUMN, flexGrow: 1 } });
