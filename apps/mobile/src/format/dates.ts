import type { Language } from '@overline/core/api/accounts';
import { remember } from '@overline/core/collections';
import { daysBetween, easternClock, easternDay, easternMoment } from '@overline/core/time';
import 'dayjs/locale/es';
import type { Translate } from '../locales/translate';

/** An ISO string from the API, or milliseconds. */
type Moment = string | number;
type Pattern = 'time' | 'weekday' | 'day' | 'dayWithYear' | 'longDay' | 'numericDay' | 'month';

const millis = (moment: Moment) => new Date(moment).getTime();
const capitalized = (text: string) => text.replace(/^./, (first) => first.toUpperCase());

/** All times and days are US Eastern, wherever the phone is. */
export function dateFormats(t: Translate, language: Language, today: string) {
  const write = (moment: Moment, pattern: Pattern) =>
    easternClock(millis(moment))
      .locale(language)
      .format(t(`datePatterns.${pattern}`));
  // A chart writes the same hundred days again at each change of filter.
  const days = new Map<string, string>();
  const writeDay = (day: string, pattern: Pattern) =>
    remember(days, `${pattern} ${day}`, () => write(easternMoment(day, '12:00'), pattern));

  const time = (moment: Moment) => `${write(moment, 'time')} ET`;
  const weekday = (day: string) => writeDay(day, 'weekday').replace('.', '');
  const shortDay = (day: string) =>
    writeDay(day, Math.abs(daysBetween(today, day)) > 300 ? 'dayWithYear' : 'day');

  /** A bare weekday is always a coming one, so that last Sunday is never taken for the next. */
  function onDay(day: string, text: string): string {
    const ahead = daysBetween(today, day);
    if (ahead === 0) return text;
    return ahead > 0 && ahead < 7 ? `${weekday(day)} ${text}` : `${shortDay(day)}, ${text}`;
  }

  return {
    /** "7:30 PM". */
    clock: (moment: Moment) => write(moment, 'time'),
    /** "7:30 PM ET". */
    time,
    /** "7:30 PM ET" today, "Sun 1:00 PM ET" in the coming week, or else "Jan 5, 7:30 PM ET". */
    moment: (moment: Moment) => onDay(easternDay(millis(moment)), time(moment)),
    /** "Sun". */
    weekday,
    /** "Jan 5", with the year where it could be mistaken. */
    day: shortDay,
    /** "Thursday, January 7". */
    longDay: (day: string) => capitalized(writeDay(day, 'longDay')),
    /** "January 2027". */
    month: (day: string) => capitalized(writeDay(day, 'month')),
    /** "12/18". */
    numericDay: (day: string) => writeDay(day, 'numericDay'),
    onDay,
  };
}
