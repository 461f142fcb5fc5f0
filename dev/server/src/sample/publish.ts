import { remember } from '@overline/core/collections';
import type { Sport } from '@overline/core/sports';
import { addDays, DAY, daysBetween, easternDay, easternMoment } from '@overline/core/time';
import {
  seasonsThrough,
  sweepsIn,
  within,
  type Edition,
  type Season,
  type Span,
} from './calendar.ts';
import type { GameNews } from './files/game-news.ts';
import { hooprFiles } from './files/hoopr.ts';
import { nflverseFiles } from './files/nflverse.ts';
import { oddsEvent } from './files/odds-api.ts';
import type { SampleFile } from './files/sample-file.ts';
import { gamesSheet, injuriesSheet } from './files/sheets.ts';
import { daysFrom, type Fixture } from './league/fixtures.ts';
import { SampleSport } from './league/sample-sport.ts';
import { forecastGame, type GameForecast } from './odds/forecasts.ts';
import { nearestHalf } from './odds/pricing.ts';

const PUBLISHERS = { nfl: nflverseFiles, nba: hooprFiles };
const SCHEDULE_DAYS = 14;
const INJURY_HISTORY_DAYS = 45;
/** How many days before a game its odds open. */
const ODDS_LEAD = { nfl: 7, nba: 1 };

function resultOf(league: SampleSport, fixture: Fixture): GameNews['result'] {
  const { homeSpread, total } = league.fairLines(fixture);
  const closing = { homeSpread: nearestHalf(homeSpread), total: nearestHalf(total) };
  return { ...league.result(fixture), ...closing };
}

/** A season's games that are announced or decided within the span. */
function gameNews(league: SampleSport, season: Season, span: Span): GameNews[] {
  return league.fixtures(season.opening, season.closing).flatMap((fixture) => {
    const decided = within(span, fixture.decidedAt);
    if (!decided && !within(span, easternMoment(addDays(fixture.day, -SCHEDULE_DAYS)))) return [];
    return {
      fixture,
      season: season.number,
      week: Math.floor(daysBetween(season.opening, fixture.day) / 7) + 1,
      postponed: decided && fixture.postponed,
      result: decided && !fixture.postponed ? resultOf(league, fixture) : undefined,
    };
  });
}

function* oddsFiles(league: SampleSport, span: Span, scale: number): Generator<SampleFile> {
  const forecasts = new Map<string, GameForecast>();
  for (const sweep of sweepsIn(span, scale)) {
    const day = easternDay(sweep.at);
    // A past list needs only its own day's games.
    const thinned = sweep.at < span.until - 2 * DAY;
    const events = league
      .fixtures(day, addDays(day, thinned ? 0 : ODDS_LEAD[league.sport]))
      .filter(({ startAt }) => startAt > sweep.at)
      .map((fixture) => {
        const forecast = remember(forecasts, fixture.id, () => forecastGame(league, fixture));
        return oddsEvent(league.seed, fixture, forecast, sweep);
      });
    if (events.length) yield { name: `odds_${sweep.at}.json`, text: JSON.stringify(events) };
  }
}

export function seasonFiles(league: SampleSport, season: Season, span: Span): SampleFile[] {
  const games = gameNews(league, season, span);
  return [...PUBLISHERS[league.sport](games), ...gamesSheet(games)].map(({ name, text }) => ({
    name: `${season.number}_${name}`,
    text,
  }));
}

/** The files that one sport's publishers put out within a span, as the real loader reads them. */
export function* publish(edition: Edition, sport: Sport, span: Span): Generator<SampleFile> {
  const league = new SampleSport(edition.seed, sport);
  const today = easternDay(span.until);
  for (const season of seasonsThrough(edition, sport, addDays(today, SCHEDULE_DAYS))) {
    yield* seasonFiles(league, season, span);
  }
  const days = daysFrom(addDays(edition.firstDay, -INJURY_HISTORY_DAYS), today);
  yield* injuriesSheet(
    league,
    days.filter((day) => within(span, easternMoment(day))),
  );
  yield* oddsFiles(league, span, edition.scale);
}
