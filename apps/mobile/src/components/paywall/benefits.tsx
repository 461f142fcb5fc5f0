import { SPORTS, type Sport } from '@overline/core/sports';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { sportWord } from '../../format/sports';
import { useT } from '../../hooks/use-t';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Text } from '../ui/text';

const BENEFITS = ['picks', 'trends', 'saves'] as const;

/** Ticked lines, and after them one for what is left out. */
export function CheckList({ lines, leftOut }: { lines: readonly string[]; leftOut?: string }) {
  return (
    <View role="list" style={styles.list}>
      {(leftOut ? [...lines, leftOut] : lines).map((line) => {
        const included = line !== leftOut;
        return (
          <Row key={line} role="listitem" gap={SPACE.md}>
            <Icon
              name={included ? 'checkmark-circle' : 'remove-circle-outline'}
              color={included ? 'green' : 'muted'}
            />
            <Text color={included ? 'text' : 'muted'} style={styles.line}>
              {line}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

/** What Premium gives in these sports. */
export function Benefits({ sports }: { sports: readonly Sport[] }) {
  const t = useT();
  const [own] = sports;
  const other = SPORTS.find((sport) => !sports.includes(sport));
  if (!own || !other)
    return (
      <CheckList
        lines={[...BENEFITS, 'sports' as const].map((key) => t(`plans.benefits.both.${key}`))}
      />
    );
  const name = (sport: Sport) => ({ sport: sportWord(t, sport) });
  return (
    <CheckList
      lines={BENEFITS.map((key) => t(`plans.benefits.single.${key}`, name(own)))}
      leftOut={t('plans.benefits.single.leftOut', name(other))}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  line: { flex: 1 },
});
