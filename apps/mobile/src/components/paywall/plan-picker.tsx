import { PLANS, type PlanId } from '@overline/core/accounts/plans';
import { groupBy } from '@overline/core/collections';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import type { PlanOffer } from '../../hooks/plans/use-plan-offers';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { Icon } from '../ui/icon';
import { Skeleton } from '../ui/skeleton';
import { fitted, Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Choosing {
  selected: PlanId;
  /** Whether prices are on their way. */
  loading: boolean;
  onSelect: (plan: PlanId) => void;
}

function PlanCard({ offer, selected, loading, onSelect }: Choosing & { offer: PlanOffer }) {
  const styles = useStyles();
  const t = useT();
  const { plan, price, trialDays, covered } = offer;
  const chosen = plan === selected;
  const period = t(`plans.per.${PLANS[plan].period}`);
  const trial = trialDays ? t('plans.trial', { days: trialDays }) : undefined;
  const note = covered ? t('plans.covered') : trial;
  return (
    <Touchable
      role="radio"
      label={[t(`plans.names.${plan}`), price && `${price} ${period}`, note]
        .filter(Boolean)
        .join(', ')}
      selected={chosen}
      disabled={covered}
      onPress={() => onSelect(plan)}
      style={[styles.card, chosen && styles.chosen]}
    >
      <Text variant="title" {...fitted}>
        {t(`plans.cards.${plan}`)}
      </Text>
      {loading && <Skeleton width={60} height={42} />}
      {price ? (
        <>
          <Text variant="figure" {...fitted}>
            {price}
          </Text>
          <Text variant="caption" color="muted" {...fitted}>
            {period}
          </Text>
        </>
      ) : null}
      {note ? (
        <Text variant="caption" color={covered ? 'text' : 'green'} {...fitted}>
          {note}
        </Text>
      ) : null}
      {chosen && (
        <View style={styles.tick}>
          <Icon name="checkmark-sharp" size={14} color="page" />
        </View>
      )}
    </Touchable>
  );
}

export function PlanPicker({ offers, ...choosing }: Choosing & { offers: readonly PlanOffer[] }) {
  const styles = useStyles();
  const t = useT();
  const groups = groupBy(offers, ({ plan }) => (PLANS[plan].sports.length > 1 ? 'both' : 'single'));
  return (
    <View role="radiogroup" aria-label={t('plans.choose')} style={styles.groups}>
      {[...groups].map(([group, own]) => (
        <View key={group} style={styles.group}>
          <Text variant="label" color="muted">
            {t(`plans.groups.${group}`)}
          </Text>
          <View style={styles.cards}>
            {own.map((offer) => (
              <PlanCard key={offer.plan} offer={offer} {...choosing} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  groups: { gap: SPACE.md },
  group: { gap: 6 },
  cards: { flexDirection: 'row', gap: SPACE.sm },
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.text },
  tick: {
    position: 'absolute',
    top: -SPACE.sm,
    right: -6,
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
