import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useT } from '../../hooks/use-t';
import type { StoreResult } from '../../services/account/purchases';
import { AlertText } from '../ui/alert-text';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';

export type StoreNews = StoreResult | 'closed' | 'offline';

const FAILURES: readonly StoreNews[] = ['refused', 'taken', 'notValid', 'storeFailed'];

/** What came of a purchase or a restore, or why none can be made. */
export function StoreNote({ news }: { news: StoreNews }) {
  const t = useT();
  const failed = FAILURES.includes(news);
  return (
    <Card style={styles.note}>
      <Icon name={failed ? 'alert-circle' : 'information-circle'} color={failed ? 'red' : 'text'} />
      <View style={styles.words}>
        <AlertText text={t(`plans.news.${news}`)} color="text" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  words: { flex: 1 },
});
