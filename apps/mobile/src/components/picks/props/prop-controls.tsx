import { PROP_SORTS } from '@overline/core/picks/ranking';
import type { PropChoices } from '../../../hooks/picks/use-prop-choices';
import type { PropList } from '../../../hooks/picks/use-props';
import { useFormat } from '../../../hooks/use-format';
import { useT } from '../../../hooks/use-t';
import { Chip, ChipRow } from '../../ui/chip';
import { Segmented } from '../../ui/segmented';
import { FilterMenu } from './filter-menu';

const SIDES = ['over', 'under'] as const;

interface Props {
  choices: PropChoices;
  list: PropList | undefined;
}

function Filters({ choices: { filters, filtered, change, clear }, list }: Props) {
  const t = useT();
  const format = useFormat();
  const { games = [], markets = [], books = [] } = list ?? {};
  const game = games.find(({ id }) => id === filters.gameId);
  return (
    <ChipRow>
      {filtered && (
        <Chip kind="menu" icon="close" label={t('picks.filters.clear')} onPress={clear} />
      )}
      {filters.group && (
        <Chip
          kind="clear"
          label={t(`marketGroups.${filters.group}`)}
          onPress={() => change({ group: undefined })}
        />
      )}
      <FilterMenu
        title={t('picks.filters.game')}
        anyLabel={t('picks.filters.allGames')}
        chosen={game ? format.matchup(game) : filters.gameId && t('picks.filters.game')}
        options={games.map((one) => ({
          value: one.id,
          label: format.matchup(one),
          note: format.gameTime(one),
        }))}
        value={filters.gameId}
        onChange={(gameId) => change({ gameId })}
      />
      <FilterMenu
        title={t('props.market')}
        anyLabel={t('props.allMarkets')}
        chosen={filters.market && t(`markets.${filters.market}.long`)}
        options={markets.map((value) => ({ value, label: t(`markets.${value}.long`) }))}
        value={filters.market}
        onChange={(market) => change({ market, group: undefined })}
      />
      <FilterMenu
        title={t('props.side')}
        anyLabel={t('picks.filters.bothSides')}
        chosen={filters.side && t(`sides.${filters.side}`)}
        options={SIDES.map((value) => ({ value, label: t(`sides.${value}`) }))}
        value={filters.side}
        onChange={(side) => change({ side })}
      />
      <FilterMenu
        title={t('props.book')}
        anyLabel={t('props.allBooks')}
        chosen={filters.book}
        options={books.map((value) => ({ value, label: value }))}
        value={filters.book}
        onChange={(book) => change({ book })}
      />
    </ChipRow>
  );
}

export function PropControls({ choices, list }: Props) {
  const t = useT();
  return (
    <>
      <Filters choices={choices} list={list} />
      <Segmented
        label={t('props.sort')}
        options={PROP_SORTS.map((value) => ({
          value,
          label: t(value === 'odds' ? 'common.odds' : `windows.${value}.short`),
        }))}
        value={choices.sort}
        onChange={(sort) => choices.change({ sort })}
      />
    </>
  );
}
