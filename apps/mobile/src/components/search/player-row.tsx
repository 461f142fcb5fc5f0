import type { GameRef, PlayerRef, PricedPlayer } from '@overline/core/api/common';
import { teamById } from '@overline/core/teams/teams';
import { StyleSheet, View } from 'react-native';
import { useColumn } from '../../hooks/use-column';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../hooks/use-t';
import { StatusBadge } from '../ui/badge';
import { Disc } from '../ui/disc';
import { ListRow } from '../ui/list-row';
import { fitted, Text } from '../ui/text';

/** Football's labels are longer, so fewer of its lines fit. */
const LINES_SHOWN = { nba: 3, nfl: 2 };

export type ListedPlayer = PlayerRef & Partial<PricedPlayer> & { nextGame?: GameRef | null };

interface Props {
  player: ListedPlayer;
  onPress: () => void;
}

/** A player with his main lines and, where it is given, his next game. */
export function PlayerRow({ player, onPress }: Props) {
  const t = useT();
  const format = useFormat();
  const { narrow } = useColumn();
  const { name, sport, teamId, position, status, nextGame, lines = [] } = player;
  // Everyone's touchdown line is 0.5, which says nothing of him.
  const telling = lines.filter(({ market }) => market !== 'td');
  const shown = telling.slice(0, LINES_SHOWN[sport] - Number(narrow));
  const team = teamId && teamById(teamId).abbr;
  return (
    <ListRow
      title={name}
      caption={format.dotted(position, team, nextGame && format.matchup(nextGame, teamId))}
      left={<Disc teamId={teamId} name={name} size={36} />}
      badge={<StatusBadge status={status} />}
      right={shown.map(({ market, line }) => (
        <View key={market} style={styles.line}>
          <Text variant="value" {...fitted}>
            {format.line(line)}
          </Text>
          <Text variant="small" color="muted" {...fitted}>
            {t(`markets.${market}.short`)}
          </Text>
        </View>
      ))}
      chevron
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ line: { minWidth: 32 } });
