import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { SectionHeading } from '../ui/section-heading';

type Props = ComponentProps<typeof SectionHeading> & { children?: ReactNode };

/** One of the headed parts under a chart. */
export function Section({ children, ...heading }: Props) {
  return (
    <View style={styles.section}>
      <SectionHeading {...heading} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.md } });
