import { Text } from '@overline/mobile/src/components/ui/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function PanelGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title}>
      <Text variant="label" color="muted">
        {title}
      </Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
