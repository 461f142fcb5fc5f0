import type { GameSide } from '@overline/core/api/games';
import { teamById } from '@overline/core/teams/teams';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { InjuryRow } from '../injuries/injury-row';
import { PlayerRow } from '../search/player-row';
import { Section, SectionNote } from '../ui/section';
import { Segmented } from '../ui/segmented';
import { Text } from '../ui/text';

interface Props {
  sides: readonly [GameSide, GameSide];
}

export function GameInjuries({ sides }: Props) {
  const t = useT();
  return (
    <Section title={t('injuries.title')}>
      {sides.map(({ teamId, injuries }) => (
        <Fragment key={teamId}>
          <Text variant="label" color="muted" role="heading" aria-level={3} style={styles.team}>
            {teamById(teamId).name}
          </Text>
          {!injuries.length && <SectionNote text={t('injuries.noneTitle')} />}
          {injuries.map((injury) => (
            <InjuryRow key={injury.player.id} injury={injury} />
          ))}
        </Fragment>
      ))}
    </Section>
  );
}

export function GamePlayers({ sides }: Props) {
  const t = useT();
  const [chosen, setChosen] = useState(sides[0].teamId);
  const players = sides.find(({ teamId }) => teamId === chosen)?.players ?? [];
  const priced = players.some(({ lines }) => lines.length);
  return (
    <Section title={t('games.players')} note={t(priced ? 'search.mainLines' : 'games.mostUsed')}>
      <Segmented
        label={t('games.playersOf')}
        options={sides.map(({ teamId }) => ({ value: teamId, label: teamById(teamId).nickname }))}
        value={chosen}
        onChange={setChosen}
        style={styles.teams}
      />
      {!players.length && <SectionNote text={t('common.notAvailable')} />}
      {players.map((player) => (
        <PlayerRow
          key={player.id}
          player={player}
          onPress={() => router.push(hrefs.player(player.id))}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  team: { marginTop: SPACE.md },
  teams: { marginTop: SPACE.xs },
});
