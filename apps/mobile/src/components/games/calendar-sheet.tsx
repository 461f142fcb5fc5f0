import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useFormat } from '../../hooks/use-format';
import { useToday } from '../../hooks/use-now';
import { useT } from '../../hooks/use-t';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { DayCell, type DayChoice } from './day-cell';
import { monthGrid, monthStart, WEEK } from './days';

function Month({ month, day, gameDays, onChange }: DayChoice & { month: string }) {
  const format = useFormat();
  const grid = monthGrid(month);
  return (
    <View style={styles.grid}>
      {grid.slice(0, WEEK).map((date) => (
        <Text
          key={date}
          aria-hidden
          variant="label"
          color="muted"
          align="center"
          style={styles.weekday}
        >
          {format.weekday(date)}
        </Text>
      ))}
      {grid.map((date) => (
        <View key={date} style={styles.place}>
          {monthStart(date) === month && (
            <DayCell
              day={date}
              hasGames={gameDays.includes(date)}
              selected={date === day}
              onPress={onChange}
            />
          )}
        </View>
      ))}
    </View>
  );
}

export function CalendarSheet({
  day,
  gameDays,
  onChange,
  onClose,
}: DayChoice & { onClose: () => void }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(monthStart(day));
  const nextMonth = monthStart(month, 1);

  function choose(date: string) {
    onClose();
    onChange(date);
  }

  return (
    <Sheet title={t('games.calendar')} onClose={onClose}>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label={t('games.previousMonth')}
          disabled={!gameDays.some((date) => date < month)}
          onPress={() => setMonth(monthStart(month, -1))}
        />
        <Text variant="title" aria-live="polite">
          {format.month(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('games.nextMonth')}
          disabled={!gameDays.some((date) => date >= nextMonth)}
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <Month month={month} day={day} gameDays={gameDays} onChange={choose} />
      <Button variant="outline" label={t('games.today')} onPress={() => choose(today)} />
    </Sheet>
  );
}

const COLUMN_SHARE = '14.28%';

const styles = StyleSheet.create({
  // Seven touch targets need part of the margin on the smallest phones.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.sm },
  weekday: { width: COLUMN_SHARE, paddingBottom: SPACE.xs },
  place: { width: COLUMN_SHARE, minHeight: 46, alignItems: 'center' },
});
