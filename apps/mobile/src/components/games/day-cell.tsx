import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { FONT_SCALE } from '../../constants/typography';
import { useFormat } from '../../hooks/use-format';
import { useToday } from '../../hooks/use-now';
import { useT } from '../../hooks/use-t';
import { makeStyles, useTheme } from '../../hooks/use-theme';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** What the date strip, the calendar and an empty day each need to offer other days. */
export interface DayChoice {
  day: string;
  gameDays: readonly string[];
  onChange: (day: string) => void;
}

interface Props {
  day: string;
  hasGames: boolean;
  selected: boolean;
  onPress: (day: string) => void;
  /** A tile of the strip names its weekday; a calendar's column does that for its cells. */
  tile?: boolean;
}

const fitted = { numberOfLines: 1, maxFontSizeMultiplier: FONT_SCALE.fitted } as const;

export const DayCell = memo(function DayCell({ day, hasGames, selected, onPress, tile }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useT();
  const format = useFormat();
  const isToday = day === useToday();
  const name = format.longDay(day);
  const ownInk = hasGames ? 'text' : 'muted';
  const ink = selected ? 'page' : ownInk;
  return (
    <Touchable
      label={hasGames ? name : t('games.dayWithout', { day: name })}
      selected={selected}
      onPress={() => onPress(day)}
      style={[
        styles.cell,
        tile && styles.tile,
        isToday && styles.today,
        selected && styles.selected,
      ]}
    >
      {tile && (
        <Text
          variant="label"
          color={selected ? 'page' : 'muted'}
          style={styles.weekday}
          {...fitted}
        >
          {isToday ? t('games.today') : format.weekday(day)}
        </Text>
      )}
      <Text variant={hasGames ? 'value' : 'body'} color={ink} style={styles.number} {...fitted}>
        {Number(day.slice(-2))}
      </Text>
      <View style={[styles.dot, hasGames && { backgroundColor: colors[ink] }]} />
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  cell: {
    alignItems: 'center',
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  tile: { backgroundColor: colors.card },
  today: { borderColor: colors.muted },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  weekday: { letterSpacing: 0.6 },
  number: { fontSize: 17, lineHeight: 23 },
  dot: { width: 4, height: 4, marginVertical: 2, borderRadius: RADIUS.pill },
}));
