import type { Matchup } from '@overline/core/api/games';
import { StyleSheet, View } from 'react-native';
import { PALETTES } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { FONT_SCALE } from '../../constants/typography';
import { useGameWords, type TeamSide } from '../../hooks/games/use-game-words';
import { useColumn } from '../../hooks/use-column';
import { useFormat } from '../../hooks/use-format';
import { Row } from '../ui/row';
import { TeamHeader } from '../ui/team-header';
import { Text } from '../ui/text';

const onTeam = {
  color: 'onTeam',
  align: 'center',
  maxFontSizeMultiplier: FONT_SCALE.fitted,
} as const;

function Half({ team, record, score }: TeamSide) {
  const format = useFormat();
  // On the smallest phones a long nickname would break the record in two.
  const name = useColumn().narrow ? score !== null && team.abbr : team.nickname;
  return (
    <View style={styles.half}>
      <Text variant={score === null ? 'brand' : 'display'} {...onTeam}>
        {score ?? team.abbr}
      </Text>
      <Text variant="caption" {...onTeam}>
        {format.dotted(name, record)}
      </Text>
    </View>
  );
}

export function GameHeader({ game }: { game: Matchup }) {
  const { away, home, teams } = useGameWords(game);
  return (
    <TeamHeader color={away.team.color} rivalColor={home.team.color}>
      <Row accessible role="heading" aria-level={1} aria-label={teams}>
        <Half {...away} />
        <View style={styles.joint}>
          <Text variant="value" allowFontScaling={false} style={styles.sign}>
            {game.neutral ? 'vs' : '@'}
          </Text>
        </View>
        <Half {...home} />
      </Row>
    </TeamHeader>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  joint: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTES.light.onTeam,
  },
  sign: { color: PALETTES.light.text, marginTop: -2 },
});
