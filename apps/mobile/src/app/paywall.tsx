import { PLANS } from '@overline/core/accounts/plans';
import { sportSchema } from '@overline/core/api/common';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { LegalLinks, SmallLink } from '../components/account/legal-links';
import { Benefits } from '../components/paywall/benefits';
import { PaywallHero } from '../components/paywall/paywall-hero';
import { PlaceHolders } from '../components/paywall/place-holders';
import { PlanPicker } from '../components/paywall/plan-picker';
import { PurchaseBar } from '../components/paywall/purchase-bar';
import { Disclaimer } from '../components/settings/disclaimer';
import { Button } from '../components/ui/button';
import { EmptyState } from '../components/ui/empty-state';
import { ScreenHeader } from '../components/ui/screen-header';
import { ScrollScreen } from '../components/ui/scroll-screen';
import { SPACE } from '../constants/layout';
import { usePaywall } from '../hooks/plans/use-paywall';
import { useFreePlaces } from '../hooks/saved/use-free-places';
import { useKept } from '../hooks/saved/use-kept';
import { useUnlockedSports } from '../hooks/use-access';
import { useBack } from '../hooks/use-back';
import { useParams } from '../hooks/use-params';
import { useT } from '../hooks/use-t';
import { PAYWALL_REASONS } from '../navigation/hrefs';

export default function PaywallScreen() {
  const t = useT();
  const back = useBack();
  const { reason, sport } = useParams({ reason: z.enum(PAYWALL_REASONS), sport: sportSchema });
  const unlocked = useUnlockedSports();
  const uncovered = sport && unlocked.length && !unlocked.includes(sport) ? sport : undefined;
  const { items } = useKept(reason === 'favorites_limit' ? 'favorites' : 'savedPicks');
  const holders = useFreePlaces(items);
  const paywall = usePaywall();
  const { selected, store, running } = paywall;
  const frame = { title: t('plans.premium'), header: <ScreenHeader modal />, gap: SPACE.md };

  if (!selected)
    return (
      <ScrollScreen {...frame}>
        <EmptyState icon="checkmark" title={t('plans.allSetTitle')} text={t('plans.allSet')}>
          <Button label={t('common.continue')} onPress={back} />
        </EmptyState>
        <Disclaimer />
      </ScrollScreen>
    );

  return (
    <ScrollScreen {...frame} footer={<PurchaseBar paywall={paywall} offer={selected} />}>
      <PaywallHero reason={reason} uncovered={uncovered} />
      {(reason === 'saved_limit' || reason === 'favorites_limit') && (
        <PlaceHolders items={holders} />
      )}
      <View style={styles.benefits}>
        <Benefits sports={PLANS[selected.plan].sports} />
      </View>
      <PlanPicker
        offers={paywall.offers}
        selected={selected.plan}
        loading={store === 'loading'}
        onSelect={paywall.select}
      />
      <Disclaimer>
        <LegalLinks>
          <SmallLink
            label={t('plans.restore')}
            disabled={store !== 'open' || !!running}
            onPress={paywall.restore}
          />
        </LegalLinks>
      </Disclaimer>
    </ScrollScreen>
  );
}

// A set width keeps the list under the title, and still while its words follow the plan.
const styles = StyleSheet.create({ benefits: { alignSelf: 'center', width: 296 } });
