import type { Teammate } from '@overline/core/api/players';
import { filteredGames, NO_FILTERS } from '@overline/core/chart/filters';
import { valuesOf, type ChartSample } from '@overline/core/chart/model';
import type { Terms } from '@overline/core/markets';
import { shortName } from '@overline/core/names';
import { mean } from '@overline/core/numbers';
import { hitRate } from '@overline/core/samples/hit-rate';
import { isPosition, type Position } from '@overline/core/sports';
import { teamById } from '@overline/core/teams/teams';
import { memo } from 'react';
import { FONT_SCALE } from '../../constants/typography';
import { useChoose, useSettledChart } from '../../hooks/chart/use-chart';
import { useChartWords } from '../../hooks/chart/use-chart-words';
import type { PlayerData } from '../../hooks/player/use-player';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { rateColor } from '../chart/tones';
import { StatusBadge } from '../ui/badge';
import { Disc } from '../ui/disc';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

const DISC = 32;
/** Places count from the nearer end of the table, so none reaches 21st. */
const ORDINALS: Record<number, 'second' | 'third'> = { 2: 'second', 3: 'third' };

type Defense = NonNullable<PlayerData['matchup']>;

interface DefenseProps extends Omit<Terms, 'line'> {
  defense: Defense;
  position: Position;
}

const DefenseRow = memo(function DefenseRow({ defense, position, market, side }: DefenseProps) {
  const { t, format } = useChartWords();
  const { teamId, lastSeason } = defense;
  const allowed = defense.allowed.find((row) => row.market === market);
  const disc = <Disc teamId={teamId} size={DISC} />;
  const team = teamById(teamId).abbr;
  if (!allowed || market === 'moneyline')
    return (
      <ListRow
        left={disc}
        title={t('player.defense', { team })}
        caption={t('common.notAvailable')}
      />
    );

  const { avgAllowed, rank, of } = allowed;
  const generous = rank > of / 2;
  const place = generous ? of + 1 - rank : rank;
  const extreme = generous === (side !== 'under') ? 'green' : 'red';
  const end = generous ? 'most' : 'fewest';
  const ordinal = t(`player.ordinals.${ORDINALS[place] ?? 'other'}`, { place });
  const amount = t(`markets.${market}.phrase`, { terms: format.average(avgAllowed) });
  return (
    <ListRow
      left={disc}
      title={t('player.allows', { team, amount })}
      caption={t(lastSeason ? 'player.lastSeason' : 'player.thisSeason', {
        players: t(`positions.${position}`),
      })}
      right={
        <Text
          variant="value"
          color={place <= of / 3 ? extreme : 'text'}
          maxFontSizeMultiplier={FONT_SCALE.fitted}
        >
          {place === 1 ? t(`player.${end}.top`) : t(`player.${end}.ranked`, { place: ordinal })}
        </Text>
      }
    />
  );
});

function AbsenceRate({ values }: { values: number[] }) {
  const format = useFormat();
  const rate = hitRate(values, useSettledChart().terms);
  return (
    <Text variant={rate.sample ? 'value' : 'caption'} color={rateColor(rate)}>
      {format.hitRate(rate)}
    </Text>
  );
}

interface AbsenceProps extends Pick<ChartSample, 'subject' | 'market'> {
  mate: Teammate;
  onChart: () => void;
}

const AbsenceRow = memo(function AbsenceRow({ mate, subject, market, onChart }: AbsenceProps) {
  const { t, format } = useChartWords();
  const choose = useChoose();
  const values = (presence: 'with' | 'without') =>
    valuesOf(filteredGames(subject, market, { [presence]: mate.id }));
  const without = values('without');
  const averages = {
    without: format.average(mean(without)),
    with: format.average(mean(values('with'))),
  };

  function chartThem() {
    choose({ ...NO_FILTERS, without: mate.id, window: 'all' });
    onChart();
  }

  return (
    <ListRow
      left={<Disc teamId={mate.teamId} name={mate.name} size={DISC} />}
      title={t('chart.without.named', { name: shortName(mate.name) })}
      badge={<StatusBadge status={mate.status} />}
      caption={format.dotted(
        mate.position,
        mate.starter && t('chart.starter'),
        without.length > 0 && t('player.averages', averages),
      )}
      right={<AbsenceRate values={without} />}
      {...(without.length > 0 && { chevron: true, onPress: chartThem })}
    />
  );
});

/** What could make the next game different: the defense he faces, and the teammates who are out. */
export function Matchup({ data, onChart }: { data: PlayerData; onChart: () => void }) {
  const t = useT();
  const { sample, terms } = useSettledChart();
  const { market, side } = terms;
  const { matchup, teammates, nextGame } = data;
  const { sport, position } = data.player;
  const absent = teammates.filter((mate) => mate.out && mate.with.length > 0);
  if (!nextGame || (!matchup && !absent.length)) return null;
  return (
    <Section title={t('player.matchup')}>
      {matchup && isPosition(sport, position) && (
        <DefenseRow defense={matchup} position={position} market={market} side={side} />
      )}
      {absent.map((mate) => (
        <AbsenceRow
          key={mate.id}
          mate={mate}
          subject={sample.subject}
          market={market}
          onChart={onChart}
        />
      ))}
    </Section>
  );
}
