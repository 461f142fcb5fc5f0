import { PLANS } from '@overline/core/accounts/plans';
import { View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { Paywall } from '../../hooks/plans/use-paywall';
import type { PlanOffer } from '../../hooks/plans/use-plan-offers';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { StoreNote, type StoreNews } from './store-note';

function newsOf({ store, confirming, running, result }: Paywall): StoreNews | undefined {
  if (running) return undefined;
  if (confirming) return 'unconfirmed';
  if (store === 'closed' || store === 'offline') return store;
  if (store === 'failed') return 'storeFailed';
  return result === 'unconfirmed' ? undefined : result;
}

/** The purchase button, with what it will cost or why it cannot be pressed. */
export function PurchaseBar({ paywall, offer }: { paywall: Paywall; offer: PlanOffer }) {
  const styles = useStyles();
  const t = useT();
  const { store, running, confirming } = paywall;
  const { plan, price, trialDays: days } = offer;
  const news = newsOf(paywall);
  const cost = price && `${price} ${t(`plans.per.${PLANS[plan].period}`)}`;
  return (
    <View style={styles.bar}>
      {news && <StoreNote news={news} />}
      {store === 'failed' ? (
        <Button label={t('common.retry')} onPress={paywall.retry} />
      ) : (
        <Button
          label={days ? t('plans.startTrial', { days }) : t('plans.subscribe')}
          busy={running === 'purchase'}
          disabled={store !== 'open' || confirming || !!running}
          onPress={() => paywall.buy({ plan, trial: days > 0 })}
        />
      )}
      {cost ? (
        <Text variant="caption" color="muted" align="center">
          {days ? t('plans.afterTrial', { days, cost }) : t('plans.billed', { cost })}
          {offer.overlaps && ` ${t('plans.overlap')}`}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // The rule lies on the footer's edge, where the plans scroll out of sight.
  bar: {
    gap: 6,
    marginTop: -SPACE.sm,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
