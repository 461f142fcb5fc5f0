import {
  getAccount,
  updateAccount,
  type Account,
  type Preferences,
} from '@overline/core/api/accounts';
import { translatorNow } from '../../locales/language';
import { showBanner } from '../../store/banners';
import { usePreferences } from '../../store/preferences';
import { setAccount, sportsUnlockedNow, useSession } from '../../store/session';
import { clearUnsentSettings, useUnsentSettings } from '../../store/unsent-settings';
import { request } from '../api';
import { inTurn } from './in-turn';

function announcePlanChange(sportsBefore: number): void {
  const t = translatorNow();
  const gained = sportsUnlockedNow().length - sportsBefore;
  if (gained > 0) showBanner({ text: t('plans.began'), kind: 'success' });
  if (gained < 0) showBanner({ text: t('plans.ended') });
}

/** Takes the server's word for the account, but for settings that it has yet to hear of. */
export function acceptAccount(answer: Account): void {
  if (answer.id !== useSession.getState().account?.id) return;
  const { language, ...unsent } = useUnsentSettings.getState();
  const account = { ...answer, ...unsent };
  const sportsBefore = sportsUnlockedNow().length;
  setAccount(account);
  usePreferences.setState({ locale: account.locale, theme: account.theme });
  announcePlanChange(sportsBefore);
}

/** Sends any changed settings, and reads the account afresh. */
export function syncAccount(): Promise<void> {
  return inTurn(async () => {
    if (!useSession.getState().account) return;
    const body = useUnsentSettings.getState();
    const changed = Object.keys(body).length > 0;
    const answer = await (changed ? request(updateAccount, { body }) : request(getAccount, {}));
    if (useUnsentSettings.getState() === body) clearUnsentSettings();
    acceptAccount(answer);
  });
}

/** Takes effect at once. A change that cannot be sent now goes with the next sync. */
export function changeSettings(changes: Partial<Preferences>): void {
  const { locale, theme } = { ...usePreferences.getState(), ...changes };
  usePreferences.setState({ locale, theme });
  const { account } = useSession.getState();
  if (!account) return;
  useUnsentSettings.setState(changes);
  setAccount({ ...account, ...changes });
  syncAccount().catch(() => undefined);
}
