import type { PlanId } from '@overline/core/accounts/plans';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { withSport } from '../../services/saved/items';
import { keepItem } from '../../services/saved/keep';
import { useTurnedAway } from '../../services/saved/limit';
import { sportsUnlockedNow } from '../../store/session';
import { useAccountSync } from '../account/use-account-sync';
import { useBack } from '../use-back';
import { usePlanOffers } from './use-plan-offers';
import { useStoreAction } from './use-store-action';

/** Returns to where the Paywall was opened, and keeps the item that there was no place for. */
function useCloseOnUnlock(unlocked: boolean): void {
  const back = useBack();
  useEffect(() => () => useTurnedAway.setState({ item: undefined }), []);
  useFocusEffect(
    useCallback(() => {
      if (!unlocked) return;
      const { item } = useTurnedAway.getState();
      back();
      if (item && sportsUnlockedNow().includes(withSport(item).sport)) keepItem(item);
    }, [unlocked, back]),
  );
}

export function usePaywall() {
  const { offers, ...store } = usePlanOffers();
  const { clearResult, ...action } = useStoreAction();
  const { confirming } = useAccountSync();
  const [chosen, setChosen] = useState<PlanId>();
  useCloseOnUnlock(action.result === 'unlocked');

  function select(plan: PlanId) {
    if (action.running) return;
    setChosen(plan);
    clearResult();
  }

  const open = offers.filter(({ covered }) => !covered);
  const selected =
    open.find(({ plan }) => plan === chosen) ?? open.find(({ overlaps }) => !overlaps) ?? open[0];
  return { ...store, ...action, offers, selected, select, confirming };
}

export type Paywall = ReturnType<typeof usePaywall>;
