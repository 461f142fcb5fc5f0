import '@expo/metro-runtime';
import { App } from '@overline/mobile/src/root';
import { registerRootComponent } from 'expo';
import { devClock, followDevServer } from './src/dev-state';
import { DevStrip } from './src/dev-strip';
import { fakeBilling } from './src/fake-billing';
import { fakePush } from './src/fake-push';

const services = { billing: fakeBilling, push: fakePush, clock: devClock };

void followDevServer();
registerRootComponent(() => <App services={services} overlay={<DevStrip />} />);
