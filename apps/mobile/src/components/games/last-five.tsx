import type { GameSide } from '@overline/core/api/games';
import type { LogEntry } from '@overline/core/samples/log';
import { teamById } from '@overline/core/teams/teams';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { resultOf, scoreOf } from '../../format/results';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { Disc } from '../ui/disc';
import { Row } from '../ui/row';
import { Section, SectionNote } from '../ui/section';
import { fitted, Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { ResultMark } from './result-mark';

const GAMES = 5;

function Result({ game }: { game: LogEntry }) {
  const t = useT();
  const format = useFormat();
  const result = t(`results.${resultOf(game)}.long`);
  const opponent = format.opponent(game);
  return (
    <Touchable
      label={format.dotted(
        teamById(game.teamId).label,
        `${result} ${scoreOf(game)} ${opponent}`,
        format.day(game.day),
      )}
      onPress={() => router.push(hrefs.game(game.gameId))}
      style={styles.result}
    >
      <ResultMark game={game} />
      <Text variant="caption" {...fitted}>
        {scoreOf(game)}
      </Text>
      <Text variant="small" color="muted" {...fitted}>
        {opponent}
      </Text>
    </Touchable>
  );
}

export function LastFive({ sides }: { sides: readonly GameSide[] }) {
  const t = useT();
  return (
    <Section title={t('windows.l5.long')} note={t('games.latestLast')} gap={SPACE.md}>
      {sides.map(({ teamId, games }) => (
        <Row key={teamId} gap={games.length ? 2 : SPACE.md}>
          <Disc teamId={teamId} size={34} />
          {!games.length && <SectionNote text={t('games.noResults')} />}
          {games
            .slice(0, GAMES)
            .reverse()
            .map((game) => (
              <Result key={game.gameId} game={game} />
            ))}
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ result: { flex: 1, maxWidth: '20%', alignItems: 'center' } });
