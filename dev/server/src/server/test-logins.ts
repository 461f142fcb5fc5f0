import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { PLANS, type PlanId } from '@overline/core/accounts/plans';
import { SPORTS, sportOfId, type Sport } from '@overline/core/sports';
import { isTeamId } from '@overline/core/teams/teams';
import { Accounts } from '@overline/server/accounts/accounts';
import { Grants } from '@overline/server/entitlements/grants';
import { Snapshots } from '@overline/server/league/snapshots';
import { Favorites } from '@overline/server/saved/favorites';
import { SavedPicks } from '@overline/server/saved/saved-picks';
import { Settlement } from '@overline/server/saved/settlement';
import type { LoginKind } from '../api/calls.ts';
import { DevStore } from './dev-store.ts';
import { savedHistory, type PastSave } from './saved-history.ts';

export const TEST_LOGINS: { kind: LoginKind; email: string; plan?: PlanId }[] = [
  { kind: 'free', email: 'free@overline.test' },
  { kind: 'basketball', email: 'basketball@overline.test', plan: 'nba_monthly' },
  { kind: 'premium', email: 'premium@overline.test', plan: 'all_annual' },
];

/** A free account gets its one saved pick, and keeps room for one more favorite. */
function shareOf(history: PastSave[], unlocked: readonly Sport[]) {
  const inSport = (sport: Sport) =>
    history.filter(({ outcome }) => sportOfId(outcome.gameId) === sport);
  const players = (sport: Sport, most: number) =>
    inSport(sport)
      .map(({ outcome }) => outcome.subjectId)
      .filter((id) => !isTeamId(id))
      .slice(0, most);
  return unlocked.length
    ? {
        saves: unlocked.flatMap(inSport),
        playerIds: unlocked.flatMap((sport) => players(sport, 5)),
      }
    : {
        saves: history.filter(({ state }) => state === 'hit').slice(0, 1),
        playerIds: SPORTS.flatMap((sport) => players(sport, 1)),
      };
}

@Injectable()
export class TestLogins {
  constructor(
    private readonly store: DevStore,
    private readonly snapshots: Snapshots,
    private readonly accounts: Accounts,
    private readonly grants: Grants,
    private readonly savedPicks: SavedPicks,
    private readonly favorites: Favorites,
    private readonly settlement: Settlement,
  ) {}

  /** Plans are renewed at each start. Histories are saved once, and then are the tester's own. */
  async prepare(): Promise<void> {
    for (const { email, plan } of TEST_LOGINS) if (plan) await this.grants.give(email, plan);
    if ((await this.store.read()).hasHistories) return;
    const history = await Promise.all(SPORTS.map((sport) => savedHistory(this.snapshots, sport)));
    for (const { email, plan } of TEST_LOGINS) {
      await this.giveHistory(email, plan ? PLANS[plan].sports : [], history.flat());
    }
    await this.store.keep({ hasHistories: true });
  }

  private async giveHistory(email: string, unlocked: readonly Sport[], history: PastSave[]) {
    // Notices stay off until these are settled, so that no banner greets the first sign-in.
    const userId = await this.accounts.idOf(email);
    await this.accounts.update(userId, { notifyResults: false });
    const keeper = { userId, unlocked };
    const { saves, playerIds } = shareOf(history, unlocked);
    for (const { outcome, at } of saves) {
      await this.savedPicks.save(keeper, { id: randomUUID(), ...outcome }, at);
    }
    for (const playerId of playerIds) await this.favorites.add(keeper, playerId);
    await this.settlement.run();
    await this.accounts.update(userId, { notifyResults: true });
  }
}
