import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { Text } from './text';

/** Text that screen readers say as it appears: by its role on the web, and announced on phones. */
export function AlertText({ text, color = 'red' }: { text: string; color?: ColorName }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <Text role="alert" color={color}>
      {text}
    </Text>
  );
}
