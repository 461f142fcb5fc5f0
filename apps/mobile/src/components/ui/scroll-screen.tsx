import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { COLUMN, STACK_GAP } from '../../constants/layout';
import { useScrolling } from '../../hooks/use-scrolling';
import { Screen, type ScreenProps } from './screen';

interface Props extends ScreenProps {
  refreshable?: boolean;
  /** The space between children. */
  gap?: number;
  children: ReactNode;
}

export function ScrollScreen({ refreshable = false, gap = STACK_GAP, children, ...screen }: Props) {
  const { props, padding } = useScrolling({ refreshable, hasFooter: !!screen.footer });
  const ref = useRef<ScrollView>(null);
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
