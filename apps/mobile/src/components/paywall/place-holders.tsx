import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { itemName } from '../../format/saved';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { openTab } from '../../navigation/open-tab';
import { isFavorite, withSport, type Item } from '../../services/saved/items';
import { setSport } from '../../store/preferences';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const MOST_NAMED = 3;

/** Names what takes up the free places, and leads to where one can be freed. */
export function PlaceHolders({ items }: { items: readonly Item[] }) {
  const t = useT();
  const [first] = items;
  if (!first) return null;
  const names = items
    .slice(0, MOST_NAMED)
    .map((item) => itemName(t, item))
    .join(', ');
  const more = items.length - MOST_NAMED;

  const open = () => {
    setSport(withSport(first).sport);
    openTab(isFavorite(first) ? hrefs.saved('favorites') : hrefs.saved('picks', first.id));
  };

  return (
    <Card onPress={open} style={styles.card}>
      <Icon name={isFavorite(first) ? 'star' : 'bookmark'} />
      <View style={styles.words}>
        <Text variant="control">{more > 0 ? t('plans.andMore', { names, more }) : names}</Text>
        <Text variant="caption" color="muted">
          {t('plans.holders', { count: items.length })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  words: { flex: 1 },
});
