import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { SectionHeading } from './section-heading';
import { Text } from './text';

interface Props {
  title: string;
  note?: string;
  /** The space between the heading and each child. Ruled rows need none. */
  gap?: number;
  children: ReactNode;
}

export function Section({ title, note, gap, children }: Props) {
  return (
    <View style={{ gap }}>
      <SectionHeading title={title} note={note} />
      {children}
    </View>
  );
}

/** Takes the place of a section's rows where there are none. */
export function SectionNote({ text }: { text: string }) {
  return (
    <Text color="muted" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: SPACE.sm } });
