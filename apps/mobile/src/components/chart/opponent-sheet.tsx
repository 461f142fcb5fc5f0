import { filteredGames } from '@overline/core/chart/filters';
import { groupBy } from '@overline/core/collections';
import { compareNames } from '@overline/core/names';
import { TEAMS } from '@overline/core/teams/teams';
import { useChoose, useSample } from '../../hooks/chart/use-chart';
import { useT } from '../../hooks/use-t';
import { Disc } from '../ui/disc';
import { OptionSheet } from '../ui/option-sheet';

/** The next opponent, then all who were met, each with its games under the other filters. */
export function OpponentSheet({ onClose }: { onClose: () => void }) {
  const t = useT();
  const sample = useSample();
  const choose = useChoose();
  const { subject, market, filters, nextOpponent, window } = sample;
  const games = filteredGames(subject, market, { ...filters, opponent: undefined });
  const met = groupBy(games, ({ entry }) => entry.opponentId);
  const isNext = (id: string) => Number(id === nextOpponent);
  const teams = TEAMS[subject.sport]
    .filter(({ id }) => met.has(id) || isNext(id) || id === filters.opponent)
    .sort((a, b) => isNext(b.id) - isNext(a.id) || compareNames(a.name, b.name))
    .map(({ id, name }) => ({
      value: id,
      label: name,
      caption: isNext(id) ? t('chart.nextOpponent') : undefined,
      note: t('common.games', { count: met.get(id)?.length ?? 0 }),
      left: <Disc teamId={id} size={30} />,
    }));
  const everyone = {
    value: undefined,
    label: t('chart.allOpponents'),
    note: t('common.games', { count: games.length }),
  };
  return (
    <OptionSheet<string | undefined>
      title={t('chart.opponent')}
      options={[everyone, ...teams]}
      value={window === 'versus' ? nextOpponent : filters.opponent}
      onChange={(opponent) =>
        choose(window === 'versus' ? { opponent, window: undefined } : { opponent })
      }
      onClose={onClose}
    />
  );
}
