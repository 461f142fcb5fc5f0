import type { Account } from '@overline/core/api/accounts';
import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import type { Services } from '../../src/hooks/use-services';
import { App } from '../../src/root';
import { closedBilling } from '../../src/services/billing';
import { systemClock } from '../../src/services/clock';
import { inAppPush } from '../../src/services/push';
import { useAge } from '../../src/store/age';
import { storesRestored } from '../../src/store/persisted-store';
import { usePreferences } from '../../src/store/preferences';
import { startSession } from '../../src/store/session';
import { setOpeningPath } from './device';
import { server, type Responses } from './server';

/** Thursday, 1:00 PM Eastern. */
export const NOW = '2027-01-07T18:00:00.000Z';

interface Options {
  responses?: Responses;
  /** Signs this account in, with the token "token". */
  account?: Account;
  preferences?: Partial<ReturnType<typeof usePreferences.getState>>;
  ageConfirmed?: boolean;
  now?: string;
  services?: Partial<Services>;
  overlay?: ReactNode;
}

/** Starts the whole app at an address, on the stores as they are, and waits for its first screen. */
export async function launchApp(path: string, options: Options = {}) {
  server.responses = options.responses ?? {};
  setOpeningPath(path);
  const clock = { ...systemClock, now: () => Date.parse(options.now ?? NOW) };
  const services = { billing: closedBilling, push: inAppPush, clock, ...options.services };
  render(<App services={services} overlay={options.overlay} />);
  await screen.findAllByText(/./);
}

/** Launches past the age gate, with the account and preferences given. */
export async function renderApp(path: string, options: Options = {}) {
  const { account, preferences = {}, ageConfirmed = true } = options;
  await storesRestored();
  useAge.setState({ ageConfirmed });
  usePreferences.setState(preferences);
  if (account) startSession({ token: 'token', account });
  await launchApp(path, options);
}
