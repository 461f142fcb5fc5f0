import type { Game } from '@overline/core/league/game';
import { SPORTS } from '@overline/core/sports';
import { teamById } from '@overline/core/teams/teams';
import { easternClock } from '@overline/core/time';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime.js';
import type { Db } from '../../database/database.ts';
import { jobRuns } from '../../database/schema/platform.ts';
import { readLeftovers, type UnmatchedName } from '../leftovers.ts';
import { describeUnmatched, section, waitingSection } from '../report.ts';
import { likelyMatches, type Candidate } from './likely-matches.ts';
import { readSportStatus, type SportStatus } from './read-status.ts';

dayjs.extend(relativeTime);

const MAX_GAMES = 8;

function when(moment: number, at: number): string {
  return `${easternClock(moment).format('YYYY-MM-DD HH:mm')} ET (${dayjs(moment).from(at)})`;
}

const describeGame = ({ day, awayId, homeId }: Game) =>
  `${day} ${teamById(awayId).name} at ${teamById(homeId).name}`;

const describePlayer = ({ name, teamId }: Candidate) =>
  teamId ? `${name} (${teamById(teamId).abbr})` : name;

function freshness(status: SportStatus, at: number): string[] {
  const { played, newestOdds, loads } = status;
  const newest = {
    Schedule: status.scheduleThrough,
    Results: played.find(({ game }) => game.ending)?.game.day,
    'Box scores': played.find(({ hasBox }) => hasBox)?.game.day,
    Injuries: status.injuriesThrough,
    Odds: newestOdds && when(newestOdds, at),
  };
  return [
    ...section(
      'Data through:',
      Object.entries(newest).map(([kind, day]) => `${kind}: ${day ?? 'none'}`),
    ),
    ...section(
      'Last loads:',
      loads.map(({ kind, fileName, loadedAt }) => `${kind}: ${when(loadedAt, at)}, ${fileName}`),
    ),
  ];
}

function gaps({ sport, played }: SportStatus): string[] {
  const finals = played.filter(({ game }) => game.ending);
  const lists = {
    'Games awaiting a result': played.filter(({ game }) => !game.ending),
    'Finals without a score': finals.filter(
      ({ game }) => game.homeScore === null || game.awayScore === null,
    ),
    'Finals without box scores': finals.filter(({ hasBox }) => !hasBox),
    'Finals without snaps': finals.filter(({ hasUsage }) => sport === 'nfl' && !hasUsage),
    'Finals without lines': finals.filter(
      ({ game }) => game.homeSpread === null || game.total === null,
    ),
    'Finals without halves': finals.filter(({ game }) =>
      [game.homeFirstHalf, game.homeSecondHalf, game.awayFirstHalf, game.awaySecondHalf].includes(
        null,
      ),
    ),
  };
  return Object.entries(lists).flatMap(([heading, own]) =>
    section(
      `${heading} (${own.length}):`,
      own.map(({ game }) => describeGame(game)),
      MAX_GAMES,
    ),
  );
}

function names({ sport, players }: SportStatus, unmatched: readonly UnmatchedName[]): string[] {
  const hint = (matches: Candidate[]) =>
    matches.length ? `likely ${matches.map(describePlayer).join(' or ')}` : 'no likely match';
  const nobody = unmatched
    .filter((own) => own.sport === sport)
    .map(
      (own) => `${describeUnmatched(own)}: ${hint(likelyMatches(own.name, own.teamIds, players))}`,
    );
  // A slip in a typed name makes a second player instead of going unmatched.
  const published = players.filter(({ typed }) => !typed);
  const doubles = players
    .filter(({ typed }) => typed)
    .flatMap((player) => {
      const matches = likelyMatches(player.name, [player.teamId], published);
      return matches.length ? `${describePlayer(player)}: ${hint(matches)}` : [];
    });
  return [
    ...section('Unmatched names (an aliases sheet matches them: sport, alias, player):', nobody),
    ...section('Typed players who may be someone else (an aliases sheet joins them):', doubles),
  ];
}

/** How fresh the data is, what is missing from it, and how the jobs last ran. */
export async function describeStatus(db: Db, at: number): Promise<string> {
  const { unmatched, waiting } = await readLeftovers(db);
  const lines: string[][] = [];
  for (const sport of SPORTS) {
    const status = await readSportStatus(db, sport, at);
    lines.push(
      ['', `== ${sport.toUpperCase()} ==`],
      freshness(status, at),
      gaps(status),
      names(status, unmatched),
    );
    lines.push(waitingSection(waiting.filter(({ teamId }) => teamById(teamId).sport === sport)));
  }
  const runs = await db.select().from(jobRuns).orderBy(jobRuns.name);
  const jobs = runs.map(
    ({ name, finishedAt, failure }) =>
      `${name}: ${when(finishedAt, at)}, ${failure === null ? 'ok' : `FAILED: ${failure}`}`,
  );
  lines.push(
    ['', '== Server =='],
    section('Last jobs:', jobs.length ? jobs : ['none has run yet']),
  );
  return lines.flat().join('\n').trimStart();
}
