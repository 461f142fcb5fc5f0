import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from './src/root';
import { closedBilling } from './src/services/billing';
import { systemClock } from './src/services/clock';
import { inAppPush } from './src/services/push';

// A web page can call its own origin. A phone would start, and seem to be offline for ever.
if (Platform.OS !== 'web' && !process.env.EXPO_PUBLIC_API_URL)
  throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address, and build the app again.');

const services = { billing: closedBilling, push: inAppPush, clock: systemClock };

registerRootComponent(() => <App services={services} />);
