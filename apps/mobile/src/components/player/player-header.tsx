import type { GameRef, PlayerRef } from '@overline/core/api/common';
import { clamp } from '@overline/core/chart/lines';
import { shownState } from '@overline/core/league/game';
import { teamById } from '@overline/core/teams/teams';
import { StyleSheet, View } from 'react-native';
import { FONT_SCALE, TYPE } from '../../constants/typography';
import { useColumn } from '../../hooks/use-column';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { useT } from '../../hooks/use-t';
import { StatusBadge } from '../ui/badge';
import { Disc } from '../ui/disc';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/row';
import { TeamHeader } from '../ui/team-header';
import { Text } from '../ui/text';

/** What Back, the star and the gaps take from the column's width. */
const CONTROLS = 78;
/** A spaced capital's usual width, in font sizes. */
const LETTER = 0.57;
/** Usual widths in points, which tell whether the team's name leaves the badge on its line. */
const CAPTION_LETTER = 4.9;
const BADGE = 52;
const DISC = 50;

function nameSize(name: string, room: number) {
  const fontSize = clamp(room / (name.length * LETTER), { least: 15, most: TYPE.banner.fontSize });
  return { fontSize, lineHeight: fontSize * 1.35, letterSpacing: fontSize * 0.06 };
}

interface Props {
  player: PlayerRef;
  nextGame: GameRef | null;
  favorite: boolean;
  onToggleFavorite: () => void;
}

const onTeam = { color: 'onTeam', maxFontSizeMultiplier: FONT_SCALE.fitted } as const;

function useNextGame(game: GameRef | null, teamId: string | null) {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  if (!game) return null;
  const state = shownState(game.state, Date.parse(game.startAt), now);
  const matchup = format.matchup(game, teamId);
  return state === 'scheduled'
    ? `${matchup} ${format.gameTime(game)}`
    : format.dotted(matchup, t(`gameStates.${state}`));
}

export function PlayerHeader({ player, nextGame, favorite, onToggleFavorite }: Props) {
  const t = useT();
  const format = useFormat();
  const { width, narrow } = useColumn();
  const { name, teamId, position, status } = player;
  const team = teamId ? teamById(teamId) : undefined;
  const game = useNextGame(nextGame, teamId);
  const room = width - CONTROLS - (narrow ? 0 : DISC);
  const standing = (club = t('player.noTeam')) => format.dotted(position, club, game);
  const spelledOut = standing(team?.label).length * CAPTION_LETTER + BADGE <= room;
  const star = (
    <IconButton
      icon={favorite ? 'star' : 'star-outline'}
      color="onTeam"
      label={t('player.favorite')}
      selected={favorite}
      onPress={onToggleFavorite}
    />
  );
  return (
    <TeamHeader color={team?.color} right={star}>
      <Row gap={10}>
        {!narrow && <Disc teamId={teamId} name={name} size={DISC} ringed />}
        <View style={styles.words}>
          <Text
            variant="banner"
            role="heading"
            aria-level={1}
            style={nameSize(name, room)}
            {...onTeam}
          >
            {name}
          </Text>
          <View style={styles.standing}>
            <Text variant="caption" {...onTeam}>
              {standing(spelledOut ? team?.label : team?.abbr)}
            </Text>
            {team && <StatusBadge status={status} onTeam />}
          </View>
        </View>
      </Row>
    </TeamHeader>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  standing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
