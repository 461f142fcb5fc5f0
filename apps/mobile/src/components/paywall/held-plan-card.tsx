import type { Entitlement } from '@overline/core/api/accounts';
import { easternDay } from '@overline/core/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { Mark } from '../ui/mark';
import { Row } from '../ui/row';
import { Text } from '../ui/text';

const STATUS_COLORS = {
  trial: 'green',
  active: 'green',
  grace: 'caution',
  expired: 'muted',
} as const;

export function PlanStatus({ status }: Pick<Entitlement, 'status'>) {
  const t = useT();
  return <Badge text={t(`plans.statuses.${status}`)} color={STATUS_COLORS[status]} />;
}

export function PlanSummary({
  name,
  text,
  badge,
}: {
  name: string;
  text: string;
  badge?: ReactNode;
}) {
  return (
    <Card style={styles.card}>
      <Mark size={36} />
      <View style={styles.words}>
        <Row style={styles.name}>
          <Text variant="heading">{name}</Text>
          {badge}
        </Row>
        <Text color="muted">{text}</Text>
      </View>
    </Card>
  );
}

function whatComesNext({ status, renews, granted }: Entitlement) {
  if (status === 'expired' || status === 'grace') return status;
  if (granted) return 'granted';
  if (!renews) return 'ends';
  return status === 'trial' ? 'trial' : 'renews';
}

export function HeldPlanCard({ held }: { held: Entitlement }) {
  const t = useT();
  const day = useFormat().day(easternDay(Date.parse(held.endsAt)));
  return (
    <PlanSummary
      name={t(`plans.names.${held.plan}`)}
      text={t(`plans.next.${whatComesNext(held)}`, { day })}
      badge={<PlanStatus status={held.status} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, padding: SPACE.lg },
  words: { flex: 1, gap: 2 },
  name: { flexWrap: 'wrap' },
});
