import { Linking, Platform } from 'react-native';
import { showBanner } from '../store/banners';

/** Where this phone's store changes or cancels a subscription. A browser has no store. */
export const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

/** Hands an address to another app, or says what to do where none takes it. */
export function openOutside(url: string, otherwise: string): void {
  Linking.openURL(url).catch(() => showBanner({ text: otherwise }));
}
