import type { RankedPick } from '@overline/core/api/picks';
import { compareKeys, firstOfEach } from '@overline/core/collections';
import { passesFilters, type PickFilters } from '@overline/core/picks/filters';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/use-format';
import { useT } from '../../../hooks/use-t';
import { Button } from '../../ui/button';
import { Chip, ChipWrap } from '../../ui/chip';
import { Segmented } from '../../ui/segmented';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface Props {
  picks: readonly RankedPick[];
  filters: PickFilters;
  onChange: (changes: PickFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ picks, filters, onChange, onClose }: Props) {
  const t = useT();
  const format = useFormat();
  const count = picks.filter((pick) => passesFilters(pick, filters)).length;
  const games = firstOfEach(picks, ({ gameId }) => gameId)
    .map(({ game }) => game)
    .sort((a, b) => compareKeys(a.startAt, b.startAt) || compareKeys(a.awayId, b.awayId));
  return (
    <Sheet title={t('picks.filters.title')} onClose={onClose}>
      <View>
        <Text variant="label" color="muted">
          {t('picks.filters.side')}
        </Text>
        <Segmented
          label={t('picks.filters.side')}
          options={[
            { value: 'both', label: t('picks.filters.bothSides') },
            { value: 'over', label: t('sides.over') },
            { value: 'under', label: t('sides.under') },
          ]}
          value={filters.side ?? 'both'}
          onChange={(side) => onChange({ side: side === 'both' ? undefined : side })}
        />
      </View>
      <View>
        <Text variant="label" color="muted">
          {t('picks.filters.game')}
        </Text>
        <ChipWrap>
          {[undefined, ...games].map((game) => (
            <Chip
              key={game?.id ?? 'all'}
              label={game ? format.matchup(game) : t('picks.filters.allGames')}
              selected={game?.id === filters.gameId}
              onPress={() => onChange({ gameId: game?.id })}
            />
          ))}
        </ChipWrap>
      </View>
      <Button
        label={count ? t('picks.filters.show', { count }) : t('picks.noMatch.title')}
        variant={count ? 'primary' : 'outline'}
        onPress={onClose}
      />
    </Sheet>
  );
}
