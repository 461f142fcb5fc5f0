import { FREE, type KeptKind } from '@overline/core/accounts/gating';
import { otherSport } from '@overline/core/sports';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { sportWord } from '../../format/sports';
import type { Shelf } from '../../hooks/saved/use-shelf';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { LIMIT_REASONS } from '../../services/saved/limit';
import { setSport } from '../../store/preferences';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Icon } from '../ui/icon';
import { Meter } from '../ui/meter';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const ICONS = { savedPicks: 'bookmark-outline', favorites: 'star-outline' } as const;
const BROWSE = { savedPicks: hrefs.picks(), favorites: hrefs.research('players') };

type Props = Pick<Shelf<KeptKind>, 'kind' | 'sport' | 'elsewhere' | 'placesTaken'>;

export function FreePlaces({ kind, sport, placesTaken: used }: Props) {
  const t = useT();
  if (!used) return null;
  const limit = FREE[kind];
  return (
    <Card
      onPress={() => router.navigate(hrefs.paywall(LIMIT_REASONS[kind], sport))}
      style={styles.places}
    >
      <View style={styles.count}>
        <Text variant="caption">
          {used > limit
            ? t(`saved.${kind}.over`, { used, limit })
            : t(`saved.${kind}.used`, { used, count: limit })}
        </Text>
        <Row gap={SPACE.xs}>
          {Array.from({ length: limit }, (_, place) => (
            <Meter key={place} share={used - place} style={styles.place} />
          ))}
        </Row>
      </View>
      <Row gap={2}>
        <Text variant="control">{t('saved.goUnlimited')}</Text>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Row>
    </Card>
  );
}

export function OtherSport({ kind, sport: shown, elsewhere: count }: Props) {
  const t = useT();
  if (!count) return null;
  const sport = otherSport(shown);
  return (
    <Touchable onPress={() => setSport(sport)} style={styles.other}>
      <Icon name="swap-horizontal" size={16} color="muted" />
      <Text variant="caption" color="muted">
        {t(`saved.${kind}.elsewhere`, { count, sport: sportWord(t, sport) })}
      </Text>
      <Icon name="chevron-forward" size={12} color="muted" />
    </Touchable>
  );
}

export function EmptyShelf({ kind, sport, elsewhere }: Props) {
  const t = useT();
  const title = elsewhere
    ? t(`saved.${kind}.emptyInSport`, { sport: sportWord(t, sport) })
    : t(`saved.${kind}.emptyTitle`);
  return (
    <EmptyState icon={ICONS[kind]} title={title} text={t(`saved.${kind}.empty`)}>
      <Button label={t(`saved.${kind}.browse`)} onPress={() => router.navigate(BROWSE[kind])} />
    </EmptyState>
  );
}

export function VisitorShelf({ kind }: Pick<Props, 'kind'>) {
  const t = useT();
  return (
    <EmptyState
      icon={ICONS[kind]}
      title={t(`saved.${kind}.emptyTitle`)}
      text={t(`saved.${kind}.visitor`)}
    >
      <Button label={t('common.signIn')} onPress={() => router.navigate(hrefs.signIn())} />
      <Button
        variant="plain"
        label={t(`saved.${kind}.browse`)}
        onPress={() => router.navigate(BROWSE[kind])}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  places: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xl, paddingVertical: 10 },
  count: { flex: 1, gap: 6 },
  place: { flex: 1, height: 4 },
  other: { flexDirection: 'row', alignItems: 'center', gap: 6, marginVertical: -6 },
});
