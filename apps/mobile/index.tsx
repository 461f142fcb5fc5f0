import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from './src/root';
import { closedBilling } from './src/services/billing';
import { systemClock } from './src/services/clock';
import { inAppPush } from './src/services/push';

const services = { billing: closedBilling, push: inAppPush, clock: systemClock };

registerRootComponent(() => <App services={services} />);
