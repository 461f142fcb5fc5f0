import { ChipWrap } from '@overline/mobile/src/components/ui/chip';
import { Text } from '@overline/mobile/src/components/ui/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function PanelGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title}>
      <Text variant="label" color="muted">
        {title}
      </Text>
      <ChipWrap>{children}</ChipWrap>
    </View>
  );
}
