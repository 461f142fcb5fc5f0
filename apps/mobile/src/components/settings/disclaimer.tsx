import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '../../hooks/use-t';
import { Text } from '../ui/text';

/** The disclaimer, under any other small print. */
export function Disclaimer({ children }: { children?: ReactNode }) {
  const t = useT();
  return (
    <View>
      {children}
      <Text variant="caption" color="muted" align="center">
        {t('common.disclaimer')}
      </Text>
    </View>
  );
}
