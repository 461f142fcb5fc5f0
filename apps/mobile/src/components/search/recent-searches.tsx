import { View } from 'react-native';
import type { PlayerSearch } from '../../hooks/search/use-player-search';
import { useT } from '../../hooks/use-t';
import { Chip, ChipRow } from '../ui/chip';
import { Text } from '../ui/text';

export function RecentSearches({
  search: { recent, open, forgetRecent },
}: {
  search: PlayerSearch;
}) {
  const t = useT();
  if (!recent.length) return null;
  return (
    <View role="group" aria-label={t('search.recent')}>
      <Text variant="label" color="muted">
        {t('search.recent')}
      </Text>
      <ChipRow>
        {recent.map((player) => (
          <Chip key={player.id} label={player.name} onPress={() => open(player)} />
        ))}
        <Chip kind="menu" icon="trash-outline" label={t('search.forget')} onPress={forgetRecent} />
      </ChipRow>
    </View>
  );
}
