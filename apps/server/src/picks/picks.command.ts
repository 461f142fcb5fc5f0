import { sportSchema } from '@overline/core/api/common';
import type { RankedPick } from '@overline/core/api/picks';
import type { Sport } from '@overline/core/sports';
import { easternDay } from '@overline/core/time';
import { Command, CommandRunner, Option } from 'nest-commander';
import { Snapshots } from '../league/snapshots.ts';
import { readMoment } from '../read-moment.ts';
import { PickJob } from './pick-job.ts';
import { rankedViews, shownList } from './shown-picks.ts';

@Command({ name: 'picks', description: 'Runs the pick job and prints the whole list' })
export class PicksCommand extends CommandRunner {
  constructor(
    private readonly job: PickJob,
    private readonly snapshots: Snapshots,
  ) {
    super();
  }

  async run(_inputs: string[], { sport, at, json }: { sport: Sport; at?: number; json?: true }) {
    if (at === undefined) await this.job.run(sport);
    const picks = await this.snapshots.read(async (snapshot) => {
      const league = await snapshot.league(sport);
      if (at !== undefined)
        return rankedViews(snapshot, league, await this.job.rank(snapshot, league));
      return (await shownList(snapshot, league, easternDay(snapshot.at))).picks;
    }, at);
    console.log(json ? JSON.stringify(picks) : picks.map(describe).join('\n') || NO_PICKS);
  }

  @Option({ flags: '--sport <sport>', description: 'nfl or nba', required: true })
  sport(text: string): Sport {
    const { data } = sportSchema.safeParse(text.toLowerCase());
    if (!data) throw new Error(`--sport must be nfl or nba, not "${text}".`);
    return data;
  }

  @Option({ flags: '--at <time>', description: 'rank afresh as of this moment, and only print' })
  at(text: string): number {
    return readMoment('--at', text);
  }

  @Option({ flags: '--json', description: 'print the picks as the API gives them' })
  json(): true {
    return true;
  }
}

const NO_PICKS = 'No picks: no game on the slate has fresh odds and enough history.';

function describe({ rank, name, market, side, line, hitCount, sample, odds, book }: RankedPick) {
  return [
    String(rank).padStart(2),
    name.padEnd(26),
    `${market} ${side} ${line}`.padEnd(26),
    `${hitCount}/${sample}`.padStart(5),
    `${odds > 0 ? '+' : ''}${odds}`.padStart(6),
    book,
  ].join('  ');
}
