import type { DefenseRow } from '@overline/core/api/research';
import { opponentOf } from '@overline/core/league/game';
import { router } from 'expo-router';
import type { Defense } from '../../hooks/defense/use-defense';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { StatusBadge } from '../ui/badge';
import { Card } from '../ui/card';
import { Disc } from '../ui/disc';
import { FigureRow } from '../ui/figure-row';
import { ListRow } from '../ui/list-row';
import { Section, SectionNote } from '../ui/section';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface Props {
  row: DefenseRow;
  defense: Defense;
}

function Summary({ row, defense: { stat, position, league } }: Props) {
  const t = useT();
  const format = useFormat();
  const names = { stat: t(`markets.${stat}.long`), position: t(`positions.${position}`) };
  return (
    <Card>
      <Text variant="title">{t('defense.summary', names)}</Text>
      <Text variant="caption" color="muted">
        {t('defense.direction')}
      </Text>
      <FigureRow
        ruled
        figures={[
          {
            value: t('defense.rankOf', { rank: row.rank, teams: league.teams }),
            label: t('defense.labels.rank'),
          },
          { value: format.average(row.avgAllowed), label: t('defense.labels.perGame') },
          { value: String(row.games), label: t('defense.labels.games') },
        ]}
      />
    </Card>
  );
}

/** One defense: its next game, and the players who face it there. */
export function DefenseSheet({ row, defense, onClose }: Props & { onClose: () => void }) {
  const { team, nextGame, facing } = row;
  const t = useT();
  const format = useFormat();
  const opening = (href: string) => () => {
    onClose();
    router.push(href);
  };
  return (
    <Sheet title={team.name} onClose={onClose}>
      <Summary row={row} defense={defense} />
      <Section title={t('defense.nextGame')}>
        {nextGame ? (
          <ListRow
            title={format.matchup(nextGame)}
            caption={format.gameTime(nextGame)}
            left={<Disc teamId={opponentOf(nextGame, team.id)} size={34} />}
            chevron
            onPress={opening(hrefs.game(nextGame.id))}
          />
        ) : (
          <SectionNote text={t('defense.noNextGame')} />
        )}
      </Section>
      {facing.length > 0 && (
        <Section title={t('defense.facing')}>
          {facing.map(({ id, name, teamId, status }) => (
            <ListRow
              key={id}
              title={name}
              badge={<StatusBadge status={status} />}
              left={<Disc teamId={teamId} name={name} size={34} />}
              chevron
              onPress={opening(hrefs.player(id, { market: defense.stat }))}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
