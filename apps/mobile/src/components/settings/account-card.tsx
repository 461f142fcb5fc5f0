import type { Entitlement } from '@overline/core/api/accounts';
import { router } from 'expo-router';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH } from '../../constants/layout';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { hrefs } from '../../navigation/hrefs';
import { PlanStatus } from '../paywall/held-plan-card';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** Who is signed in and on what plan, or the way to sign in. */
export function AccountCard({ email, plans }: { email?: string; plans: readonly Entitlement[] }) {
  const styles = useStyles();
  const t = useT();
  const names = [...new Set(plans.map(({ plan }) => t(`plans.names.${plan}`)))].join(' · ');
  const pressing = plans.find(({ status }) => status === 'grace') ?? plans[0];
  return (
    <Card style={styles.card}>
      <Row gap={SPACE.md}>
        <View style={styles.avatar}>
          <Icon name={email ? 'person' : 'person-outline'} size={22} color="page" />
        </View>
        <View style={styles.words}>
          <Text variant="title">{email ?? t('settings.visitor')}</Text>
          <Text variant="caption" color="muted">
            {email ? names || t('plans.free.name') : t('account.purposes.none')}
          </Text>
        </View>
      </Row>
      {!email && (
        <Button label={t('common.signIn')} onPress={() => router.navigate(hrefs.signIn())} />
      )}
      <Touchable onPress={() => router.navigate(hrefs.plan())} style={styles.plan}>
        <Text style={styles.words}>{t('plans.manage')}</Text>
        {pressing && <PlanStatus status={pressing.status} />}
        <Icon name="chevron-forward" size={16} color="muted" />
      </Touchable>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: SPACE.md, paddingBottom: 2 },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH,
    height: TOUCH,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
  words: { flex: 1 },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
