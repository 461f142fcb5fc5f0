import { updateAccount } from '@overline/core/api/accounts';
import type { BodyOf } from '@overline/core/api/call';
import { persistedStore } from './persisted-store';
import { onAccountLeft } from './session';

export type SettingChanges = BodyOf<typeof updateAccount>;

/** Settings changed on this phone that the account has yet to hear of. */
export const useUnsentSettings = persistedStore('unsent-settings', updateAccount.body, {});

export function clearUnsentSettings(): void {
  useUnsentSettings.setState({}, true);
}

onAccountLeft(clearUnsentSettings);
