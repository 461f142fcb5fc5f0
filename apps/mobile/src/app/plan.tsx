import { FREE } from '@overline/core/accounts/gating';
import { SPORTS } from '@overline/core/sports';
import { Benefits, CheckList } from '../components/paywall/benefits';
import { HeldPlanCard, PlanSummary } from '../components/paywall/held-plan-card';
import { PlanActions } from '../components/paywall/plan-actions';
import { ScreenHeader } from '../components/ui/screen-header';
import { ScrollScreen } from '../components/ui/scroll-screen';
import { SectionHeading } from '../components/ui/section-heading';
import { SPACE } from '../constants/layout';
import { useAccountSync } from '../hooks/account/use-account-sync';
import { useHeldPlans } from '../hooks/plans/use-held-plans';
import { usePlanOffers } from '../hooks/plans/use-plan-offers';
import { useStoreAction } from '../hooks/plans/use-store-action';
import { useUnlockedSports } from '../hooks/use-access';
import { useT } from '../hooks/use-t';

export default function PlanScreen() {
  const t = useT();
  const unlocked = useUnlockedSports();
  const { current, lastEnded } = useHeldPlans();
  const { store } = usePlanOffers();
  const action = useStoreAction();
  useAccountSync();
  const title = t('plans.manage');
  const free = !current.length;
  return (
    <ScrollScreen title={title} header={<ScreenHeader title={title} />} gap={SPACE.md} refreshable>
      {free && <PlanSummary name={t('plans.free.name')} text={t('plans.free.text')} />}
      {(free && lastEnded ? [lastEnded] : current).map((held, place) => (
        <HeldPlanCard key={place} held={held} />
      ))}
      <SectionHeading title={t('plans.included')} />
      {free ? (
        <CheckList
          lines={[
            t('plans.free.research'),
            t('plans.free.picks', FREE),
            t('plans.free.saves', FREE),
          ]}
        />
      ) : (
        <Benefits sports={unlocked} />
      )}
      <PlanActions
        canUpgrade={unlocked.length < SPORTS.length}
        billedByStore={current.some(({ granted }) => !granted)}
        store={store}
        action={action}
      />
    </ScrollScreen>
  );
}
