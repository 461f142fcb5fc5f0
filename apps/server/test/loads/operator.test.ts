import { appendFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '@overline/core/time';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { jobRuns } from '../../src/database/schema/platform.ts';
import { JobQueue } from '../../src/jobs/job-queue.ts';
import { DropFolder } from '../../src/loads/drop-folder.ts';
import { formatReport } from '../../src/loads/report.ts';
import { describeStatus } from '../../src/loads/status/describe-status.ts';
import { catches, csv, injuriesSheet, nflGames, nflStats, oddsSheet } from './files.ts';
import { loading } from './loading.ts';

const { server, loader, folder, save, load, rows, lines, everything } = loading();

const GAMES = nflGames(
  'g1,2026,REG,1,2026-09-13,13:00,DET,20,GB,17,Home,,',
  'g2,2026,REG,2,2026-09-20,13:00,CHI,,DET,,Home,,',
);
const STATS = nflStats(catches('p1,Teo Marsh', 1, 'DET', 60));
const BAD = csv('sport,date,away,home', 'nba,2026-12-18,NY,BOS', 'nba,soon,NY,BOS');

afterEach(() => void vi.restoreAllMocks());

describe('a load', () => {
  it('keeps the good files of a folder and nothing of a bad one, then queues each job once', async () => {
    const send = vi.spyOn(server().app.get(JobQueue), 'send');
    save(BAD, 'day/bad.csv');
    save(GAMES, 'day/games.csv');
    save(STATS, 'day/more/stats.csv');
    save('junk', 'day/.DS_Store');
    const text = formatReport(
      await loader().load([join(folder, 'day'), join(folder, 'missing.csv')]),
    );
    expect(text).toContain('bad.csv: refused: line 3, column "date": "soon" is not a date');
    expect(text).toContain("missing.csv: refused: it can't be opened");
    expect(text).toContain('Loaded 2 files: 3 added, 0 changed');
    expect(await lines('select distinct sport from games')).toEqual(['nfl']);
    expect(send.mock.calls).toEqual([['picks'], ['settle']]);
  });

  it('reports the same in a dry run, and keeps nothing', async () => {
    const paths = [STATS, GAMES, STATS].map((contents) => save(contents));
    const rehearsed = await loader().load(paths, { dryRun: true });
    expect(await everything()).toEqual([]);
    expect(await loader().load(paths)).toEqual({ ...rehearsed, dryRun: false });
    expect(await lines('select name from players')).toEqual(['Teo Marsh']);
  });

  it('keeps nothing of a file when the database fails halfway, and loads it afterwards', async () => {
    await load(GAMES);
    const before = await everything();
    await rows('alter table appearances add constraint broken check (false)');
    await expect(load(STATS)).rejects.toThrow(/broken/);
    await rows('alter table appearances drop constraint broken');
    expect(await everything()).toEqual(before);
    await load(STATS);
    expect(await lines('select name, rec_yds from players, appearances')).toEqual(['Teo Marsh 60']);
  });
});

describe('the drop folder', () => {
  const empty = (name: string, now?: number) =>
    server().app.get(DropFolder).empty(join(folder, name), now);
  const inside = (name: string) => readdirSync(join(folder, name)).sort();

  it('is emptied once by two servers, with a failed file set aside beside its report', async () => {
    save(GAMES, 'drop/games.csv');
    save(BAD, 'drop/bad.csv');
    await Promise.all([1, 2].map(() => empty('drop', Date.now() + MINUTE)));
    await empty('drop', Date.now() + 2 * MINUTE);
    expect(inside('drop')).toEqual(['failed', 'loaded']);
    expect(inside('drop/loaded')).toEqual([expect.stringMatching(/^\w+-games\.csv$/)]);
    const [kept, report] = inside('drop/failed').map((name) =>
      readFileSync(join(folder, 'drop/failed', name), 'utf8'),
    );
    expect(kept).toBe(BAD);
    expect(report).toContain('line 3');
    expect(await lines('select count(*) from games')).toEqual(['2']);
  });

  it('leaves a file that is still being copied', async () => {
    const path = save(GAMES, 'slow/games.csv');
    await empty('slow');
    expect(await everything()).toEqual([]);

    const loadNow = loader().load.bind(loader());
    vi.spyOn(loader(), 'load').mockImplementation((paths) =>
      loadNow(paths).finally(() => appendFileSync(path, 'g3,')),
    );
    await empty('slow', Date.now() + MINUTE);
    expect(inside('slow')).toEqual(['games.csv']);
  });
});

it('shows in the status what is fresh, missing, unmatched and failing', async () => {
  const at = Date.parse('2026-09-21T12:00Z');
  const game = {
    start: '2026-09-20T17:00:00Z',
    home: 'Lions',
    away: 'Bears',
    updated: '2026-09-19T12:00:00Z',
  };
  await load(
    GAMES,
    STATS,
    oddsSheet(game, 'player_receptions,Over,Rocket Marsh,100,2.5'),
    injuriesSheet('nfl,2026-09-18,DET,Teo Marhs,out'),
  );
  await server().db.insert(jobRuns).values({ name: 'picks', finishedAt: at, failure: 'No room' });
  const status = await describeStatus(server().db, at);
  for (const expected of [
    'Results: 2026-09-13',
    'Odds: 2026-09-19 08:00 ET (2 days ago)',
    'Games awaiting a result (1):\n  2026-09-20 Chicago Bears at Detroit Lions',
    ...['snaps', 'lines', 'halves'].map((gap) => `Finals without ${gap} (1):\n  2026-09-13`),
    'Rocket Marsh (nfl, CHI or DET): likely Teo Marsh (DET)',
    'Teo Marhs (DET): likely Teo Marsh (DET)',
    'FAILED: No room',
  ]) {
    expect(status).toContain(expected);
  }
  expect(status).not.toContain('without box scores');
});
