import type { Sport } from '@overline/core/sports';
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACE, TOUCH } from '../../constants/layout';
import { useColumn } from '../../hooks/use-column';
import { useToday } from '../../hooks/use-now';
import { useT } from '../../hooks/use-t';
import { DayCell, type DayChoice } from './day-cell';
import { seasonDays, weekEachWay } from './days';

const GAP = 5;

function Tiles({ days, day, gameDays, onChange }: DayChoice & { days: readonly string[] }) {
  const t = useT();
  const animated = !useReducedMotion();
  const list = useRef<FlatList<string>>(null);
  const room = useColumn().width + GAP;
  const shown = Math.floor(room / (TOUCH + GAP));
  const pitch = room / shown;
  const centred = days.indexOf(day) - Math.floor((shown - 1) / 2);
  const first = Math.max(0, Math.min(centred, days.length - shown));
  const [opensAt] = useState(first);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: first * pitch, animated });
  }, [first, pitch, animated]);

  return (
    <FlatList
      ref={list}
      horizontal
      role="group"
      aria-label={t('games.day')}
      showsHorizontalScrollIndicator={false}
      snapToInterval={pitch}
      data={days}
      keyExtractor={(item) => item}
      initialScrollIndex={opensAt}
      initialNumToRender={shown}
      windowSize={5}
      getItemLayout={(_, index) => ({ index, length: pitch, offset: index * pitch })}
      style={styles.strip}
      renderItem={({ item }) => (
        <View style={[styles.place, { width: pitch }]}>
          <DayCell
            tile
            day={item}
            hasGames={gameDays.includes(item)}
            selected={item === day}
            onPress={onChange}
          />
        </View>
      )}
    />
  );
}

/** The days of a whole season in one line, with the chosen one in the middle. */
export function DateStrip({ sport, ...choice }: DayChoice & { sport: Sport }) {
  const { day, gameDays } = choice;
  const today = useToday();
  const days = useMemo(
    () => seasonDays(sport, day, gameDays.length ? [...gameDays, today] : weekEachWay(today)),
    [sport, day, gameDays, today],
  );
  // Another first day moves every tile, so the list starts afresh instead of sliding there.
  return <Tiles key={days[0]} days={days} {...choice} />;
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -GAP / 2, marginTop: SPACE.xs },
  place: { paddingHorizontal: GAP / 2 },
});
