import { initials } from '@overline/core/names';
import { teamById } from '@overline/core/teams/teams';
import { View } from 'react-native';
import { PALETTES } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { makeStyles } from '../../hooks/use-theme';
import { Text } from './text';

interface Props {
  teamId: string | null;
  /** A player's name, whose initials take the place of the team's letters. */
  name?: string;
  size?: number;
  /** A white ring, for a disc on its own team's colour. */
  ringed?: boolean;
}

export function Disc({ teamId, name, size = 40, ringed }: Props) {
  const styles = useStyles();
  const team = teamId ? teamById(teamId) : null;
  const letters = name ? initials(name) : (team?.abbr ?? '');
  const fontSize = Math.round(size * (letters.length > 2 ? 0.33 : 0.37));
  const backgroundColor = team?.color ?? PALETTES.light.muted;
  return (
    <View
      aria-hidden
      style={[styles.disc, ringed && styles.ringed, { width: size, height: size, backgroundColor }]}
    >
      <Text
        variant="value"
        color="onTeam"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.4, letterSpacing: 0.4 }}
      >
        {letters}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // The pale edge keeps a dark team's disc apart from a dark card.
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: `${colors.onTeam}70`,
  },
  ringed: { borderWidth: 2, borderColor: colors.onTeam },
}));
