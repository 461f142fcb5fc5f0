import { getSavedPicks } from '@overline/core/api/saved';
import { compareKeys } from '@overline/core/collections';
import { advanceClock, devSignIn } from '@overline/dev-server/api/calls';
import { enterAccount, phoneSettings } from '@overline/mobile/src/services/account/session';
import { changeSettings } from '@overline/mobile/src/services/account/settings';
import { request } from '@overline/mobile/src/services/api';
import { queryClient } from '@overline/mobile/src/services/query-client';
import { usePreferences } from '@overline/mobile/src/store/preferences';
import { useSession } from '@overline/mobile/src/store/session';
import { randomUUID } from 'expo-crypto';
import { readDevState } from './dev-state';
import { fireNotice, useFakePhone } from './fake-push';

/** A test login takes this phone's language and theme, whoever used it last. */
export async function signInAs(email: string): Promise<void> {
  const preferences = phoneSettings();
  enterAccount(await request(devSignIn, { body: { email, preferences } }));
  changeSettings({ locale: preferences.locale, theme: preferences.theme });
}

async function savedPicks() {
  return useSession.getState().account ? (await request(getSavedPicks, {})).savedPicks : [];
}

/** Moves past the next game with a saved pick, or with none, past this sport's next games. */
export async function playNextGames(): Promise<void> {
  const [next] = (await savedPicks())
    .filter(({ state, game }) => state === 'pending' && game.state !== 'final')
    .sort((a, b) => compareKeys(a.game.startAt, b.game.startAt));
  const { sport } = usePreferences.getState();
  await request(advanceClock, { body: next ? { gameId: next.gameId } : { sport } });
  await readDevState();
}

/** Announces the newest saved pick, as a hit if it has no result yet. False where there is none. */
export async function fireSampleNotice(): Promise<boolean> {
  const [pick] = await savedPicks();
  if (!pick) return false;
  const state = pick.state === 'pending' ? 'hit' : pick.state;
  fireNotice({ ...pick, id: randomUUID(), savedPickId: pick.id, sport: pick.game.sport, state });
  return true;
}

export function denyPermission(denied: boolean): void {
  useFakePhone.setState({ denied });
  // As on a return from the system's settings.
  void queryClient.invalidateQueries();
}
