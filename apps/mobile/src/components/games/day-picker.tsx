import type { Sport } from '@overline/core/sports';
import { useState } from 'react';
import { RADIUS, SPACE } from '../../constants/layout';
import { FONT_SCALE } from '../../constants/typography';
import { useColumn } from '../../hooks/use-column';
import { useFormat } from '../../hooks/use-format';
import { useToday } from '../../hooks/use-now';
import { useT } from '../../hooks/use-t';
import { makeStyles } from '../../hooks/use-theme';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/row';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { CalendarSheet } from './calendar-sheet';
import { DateStrip } from './date-strip';
import type { DayChoice } from './day-cell';

interface Props extends DayChoice {
  sport: Sport;
  count: number | undefined;
}

const yearOf = (day: string) => day.slice(0, 4);

/** The date strip, over the chosen day's name and the way to the calendar. */
export function DayPicker({ sport, count, ...choice }: Props) {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const { narrow } = useColumn();
  const year = yearOf(choice.day);
  const otherYear = year !== yearOf(useToday());
  const [open, setOpen] = useState(false);
  return (
    <>
      <DateStrip sport={sport} {...choice} />
      <Row gap={SPACE.xs} style={styles.heading}>
        <Text
          variant={narrow ? 'title' : 'heading'}
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={FONT_SCALE.fitted}
          style={styles.title}
        >
          {format.longDay(choice.day)}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={FONT_SCALE.fitted}>
          {format.dotted(otherYear && year, !!count && t('common.games', { count }))}
        </Text>
        <IconButton
          icon="calendar-outline"
          size={22}
          label={t('games.calendar')}
          onPress={() => setOpen(true)}
          style={styles.calendar}
        />
      </Row>
      {open && <CalendarSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

export function DayPickerSkeleton() {
  return (
    <>
      <Skeleton height={59} radius={RADIUS.card} />
      <Row style={useStyles().heading}>
        <Skeleton width={180} height={20} />
      </Row>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: {
    minHeight: 46,
    marginBottom: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.neutral,
  },
  title: { flex: 1 },
  calendar: { marginLeft: -SPACE.xs, marginRight: -10 },
}));
