import { compareKeys, remember } from '../collections.ts';
import { seasonOfDay, type Sport } from '../sports.ts';
import { TEAMS } from '../teams/teams.ts';
import { addDays, DAY, easternDay, easternMoment } from '../time.ts';
import { endsAt, gameState, LIVE_SPAN, type Game } from './game.ts';

const SLATE_SPAN = 7 * DAY;
const GAMES_BEFORE_AVERAGES = 3;

/** One sport's games as they stand at one moment. */
export class Schedule {
  /** In order of start. */
  readonly games: readonly Game[];
  readonly upcoming: readonly Game[];
  private readonly byId = new Map<string, Game>();
  private readonly byTeam = new Map<string, Game[]>();
  private readonly resultsByTeam = new Map<string, Game[]>();
  private readonly nextByTeam = new Map<string, Game>();
  private readonly currentByTeam = new Map<string, Game>();

  constructor(
    readonly sport: Sport,
    games: readonly Game[],
    readonly at: number,
  ) {
    this.games = [...games].sort((a, b) => a.startAt - b.startAt || compareKeys(a.id, b.id));
    this.upcoming = this.games.filter((game) => gameState(game, at) === 'scheduled');
    for (const game of this.games) {
      this.byId.set(game.id, game);
      const state = gameState(game, at);
      if (state === 'postponed') continue;
      for (const teamId of [game.homeId, game.awayId]) {
        remember(this.byTeam, teamId, (): Game[] => []).push(game);
        if (state === 'final' || at >= game.startAt + LIVE_SPAN) continue;
        remember(this.currentByTeam, teamId, () => game);
        if (state === 'scheduled') remember(this.nextByTeam, teamId, () => game);
      }
    }
  }

  game(id: string): Game | undefined {
    return this.byId.get(id);
  }

  /** For an id that was stored with a pick, whose game is never deleted. */
  knownGame(id: string): Game {
    const game = this.game(id);
    if (!game) throw new Error(`No game has the id ${id}.`);
    return game;
  }

  /** The game, if its result counts. */
  result(id: string): Game | undefined {
    const game = this.game(id);
    return game && gameState(game, this.at) === 'final' ? game : undefined;
  }

  /** A team's games, played or not, in order of start and without the postponed. */
  gamesOf(teamId: string): readonly Game[] {
    return this.byTeam.get(teamId) ?? [];
  }

  /** A team's games whose results count, newest first. */
  resultsOf(teamId: string): readonly Game[] {
    return remember(this.resultsByTeam, teamId, () =>
      this.gamesOf(teamId)
        .filter((game) => gameState(game, this.at) === 'final')
        .reverse(),
    );
  }

  nextGame(teamId: string): Game | undefined {
    return this.nextByTeam.get(teamId);
  }

  /** The game a team is playing, or else its next. */
  currentGame(teamId: string): Game | undefined {
    return this.currentByTeam.get(teamId);
  }

  /** Games that start within seven days. With none, the season is over. */
  weekAhead(): Game[] {
    return this.upcoming.filter((game) => game.startAt <= this.at + SLATE_SPAN);
  }

  /** The games that picks are drawn from. */
  slate(): Game[] {
    const week = this.weekAhead();
    if (this.sport === 'nba') return week.filter((game) => game.day === week[0]?.day);
    return week.filter(
      (game) => this.nextGame(game.homeId) === game && this.nextGame(game.awayId) === game,
    );
  }

  /** The season that averages come from: this one once every team has played three games. */
  averagesSeason(): { season: number; lastSeason: boolean } {
    const season =
      (this.upcoming[0] ?? this.games.at(-1))?.season ??
      seasonOfDay(this.sport, easternDay(this.at));
    const playedIn = (year: number) =>
      TEAMS[this.sport].map(
        (team) => this.resultsOf(team.id).filter((game) => game.season === year).length,
      );
    const lastSeason =
      playedIn(season).some((count) => count < GAMES_BEFORE_AVERAGES) &&
      playedIn(season - 1).some((count) => count > 0);
    return { season: lastSeason ? season - 1 : season, lastSeason };
  }

  /** The next moment at which time alone changes any answer given here. */
  changesAt(): number {
    let next = easternMoment(addDays(easternDay(this.at), 1));
    for (const game of this.games) {
      const { startAt } = game;
      for (const moment of [startAt - SLATE_SPAN, startAt, startAt + LIVE_SPAN, endsAt(game)]) {
        if (moment > this.at && moment < next) next = moment;
      }
    }
    return next;
  }
}
