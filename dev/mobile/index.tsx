import '@expo/metro-runtime';
import { App } from '@overline/mobile/src/root';
import { closedBilling } from '@overline/mobile/src/services/billing';
import { inAppPush } from '@overline/mobile/src/services/push';
import { registerRootComponent } from 'expo';
import { devClock, followDevServer } from './src/dev-state';
import { SampleNote } from './src/sample-note';

const services = { billing: closedBilling, push: inAppPush, clock: devClock };

void followDevServer();
registerRootComponent(() => <App services={services} overlay={<SampleNote />} />);
