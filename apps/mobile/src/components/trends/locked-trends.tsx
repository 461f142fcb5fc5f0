import type { Sport } from '@overline/core/sports';
import { TEAMS } from '@overline/core/teams/teams';
import { router } from 'expo-router';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { hrefs } from '../../navigation/hrefs';
import { Card } from '../ui/card';
import { Locked } from '../ui/locked';
import { Row } from '../ui/row';

/** The shapes of a card, with no words or figures behind the blur. */
function Placeholder({ color }: { color: string }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap={10}>
        <View style={[styles.disc, { backgroundColor: color }]} />
        <View style={styles.words}>
          <View style={styles.line} />
          <View style={[styles.line, styles.short]} />
        </View>
      </Row>
      <Row style={styles.figures}>
        <View style={styles.figure} />
        <View style={[styles.figure, styles.rate]} />
        <View style={styles.figure} />
      </Row>
    </Card>
  );
}

export function LockedTrends({ sport, count }: { sport: Sport; count: number }) {
  const t = useT();
  return (
    <Locked
      text={t('trends.locked', { count })}
      unlockLabel={t('trends.unlock')}
      onUnlock={() => router.navigate(hrefs.paywall('trends', sport))}
    >
      {TEAMS[sport].slice(0, 2).map(({ id, color }) => (
        <Placeholder key={id} color={color} />
      ))}
    </Locked>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: SPACE.xl, paddingVertical: SPACE.lg },
  disc: { width: 40, height: 40, borderRadius: RADIUS.pill },
  words: { flex: 1, gap: SPACE.md },
  line: { height: 10, borderRadius: RADIUS.badge, backgroundColor: colors.neutral },
  short: { width: '45%' },
  figures: { justifyContent: 'space-around' },
  figure: { width: 44, height: 20, borderRadius: RADIUS.badge, backgroundColor: colors.neutral },
  rate: { backgroundColor: colors.green },
}));
