import type { Sport } from '@overline/core/sports';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useT } from '../../../hooks/use-t';
import { hrefs } from '../../../navigation/hrefs';
import { Icon } from '../../ui/icon';
import { Locked } from '../../ui/locked';
import { Row } from '../../ui/row';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { CardPlaceholders } from '../card/card-outline';

const POINTS = [
  { point: 'sort', icon: 'swap-vertical' },
  { point: 'filter', icon: 'funnel-outline' },
  { point: 'book', icon: 'pricetag-outline' },
] as const;

export function LockedProps({ sport }: { sport: Sport }) {
  const t = useT();
  return (
    <>
      <SectionHeading title={t('props.locked.title')} />
      {POINTS.map(({ point, icon }) => (
        <Row key={point} gap={10}>
          <Icon name={icon} size={18} color="muted" />
          <Text style={styles.point}>{t(`props.locked.${point}`)}</Text>
        </Row>
      ))}
      <Locked
        text={t('props.locked.text')}
        unlockLabel={t('props.locked.unlock')}
        onUnlock={() => router.navigate(hrefs.paywall('props', sport))}
      >
        <CardPlaceholders />
      </Locked>
    </>
  );
}

const styles = StyleSheet.create({ point: { flex: 1 } });
