import {
  AndroidHaptics,
  impactAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android the general calls buzz the motor, and need a permission for it.
const FEELS = {
  step: { android: AndroidHaptics.Clock_Tick, elsewhere: selectionAsync },
  save: { android: AndroidHaptics.Virtual_Key, elsewhere: impactAsync },
};

/** A phone without a haptic engine refuses, which changes nothing else. */
export function playHaptic(feel: keyof typeof FEELS): void {
  const { android, elsewhere } = FEELS[feel];
  const played = Platform.OS === 'android' ? performAndroidHapticsAsync(android) : elsewhere();
  played.catch(() => undefined);
}
