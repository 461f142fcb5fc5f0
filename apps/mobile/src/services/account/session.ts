import { deleteAccount, signOut, type verifyCode } from '@overline/core/api/accounts';
import type { ResponseOf } from '@overline/core/api/call';
import { languageNow, translatorNow } from '../../locales/language';
import { showBanner } from '../../store/banners';
import { usePreferences } from '../../store/preferences';
import { discardQueue } from '../../store/save-queue';
import { endSession, startSession, useSession } from '../../store/session';
import type { SettingChanges } from '../../store/unsent-settings';
import { request } from '../api';
import { dropReceipts } from './receipts';
import { acceptAccount } from './settings';

/** What a new account takes from this phone. */
export function phoneSettings(): SettingChanges {
  const { locale, theme } = usePreferences.getState();
  return { locale, theme, language: languageNow(), ageConfirmed: true };
}

export function enterAccount(session: ResponseOf<typeof verifyCode>): void {
  startSession(session);
  acceptAccount(session.account);
}

function forgetAccount(farewell: 'account.signedOut' | 'account.deleted'): void {
  discardQueue();
  endSession();
  showBanner({ text: translatorNow()(farewell) });
}

/** The phone forgets the account whether or not the server can be told. */
export function leaveAccount(): void {
  request(signOut, {}).catch(() => undefined);
  forgetAccount('account.signedOut');
}

export async function eraseAccount(): Promise<void> {
  const { account } = useSession.getState();
  await request(deleteAccount, {});
  if (account) dropReceipts(account.id);
  forgetAccount('account.deleted');
}
