import { opponentOf } from '../league/game.ts';
import { teamById, type Team } from '../teams/teams.ts';
import type { Situation } from './situations.ts';
import type { Trend } from './trends.ts';

type Facts = Pick<Trend, 'type' | 'side' | 'teamId' | 'game' | 'situation' | 'wins' | 'losses'>;

/** A team that shares its place goes by its nickname, which is plural. */
const isPlural = (team: Team) => team.label !== team.place;

function english({ type, side, situation, wins, losses }: Facts, team: Team, rival: Team): string {
  const named = (one: Team) => (isPlural(one) ? `the ${one.nickname}` : one.place);
  const basketball = team.sport === 'nba';
  const games: Record<Situation, string> = {
    all: 'games',
    home: 'home games',
    road: 'road games',
    favorite: 'games as a favorite',
    underdog: 'games as an underdog',
    home_favorite: 'games as a home favorite',
    road_underdog: 'games as a road underdog',
    after_win: 'games after a win',
    after_loss: 'games after a loss',
    division: 'division games',
    opponent: `games against ${named(rival)}`,
    short_rest: basketball
      ? 'games on the second night of a back-to-back'
      : 'games on a short week',
    long_rest: basketball ? 'games after three or more days off' : 'games on extra rest',
  };
  const last = `last ${wins + losses} ${games[situation]}`;
  if (type === 'total') {
    const owner = `${named(team)}${named(team).endsWith('s') ? '’' : '’s'}`;
    return `The ${side} has hit in ${wins} of ${owner} ${last}`;
  }
  const verb = type === 'win' ? 'won' : 'covered';
  return isPlural(team)
    ? `The ${team.nickname} have ${verb} ${wins} of their ${last}`
    : `${team.place} has ${verb} ${wins} of its ${last}`;
}

const SPANISH_PLACES: Record<string, string> = {
  'New England': 'Nueva Inglaterra',
  'New Orleans': 'Nueva Orleans',
  'New York': 'Nueva York',
  Philadelphia: 'Filadelfia',
};

function spanish({ type, side, situation, wins, losses }: Facts, team: Team, rival: Team): string {
  const named = (one: Team) =>
    isPlural(one) ? `los ${one.nickname}` : (SPANISH_PLACES[one.place] ?? one.place);
  const basketball = team.sport === 'nba';
  const when: Record<Situation, string> = {
    all: '',
    home: ' en casa',
    road: ' como visitante',
    favorite: ' como favorito',
    underdog: ' como no favorito',
    home_favorite: ' como favorito en casa',
    road_underdog: ' como visitante no favorito',
    after_win: ' tras una victoria',
    after_loss: ' tras una derrota',
    division: ' ante rivales de división',
    opponent: ` contra ${named(rival)}`,
    short_rest: basketball ? ' sin día de descanso' : ' en semana corta',
    long_rest: basketball ? ' tras tres o más días de descanso' : ' con descanso extra',
  };
  const last = `últimos ${wins + losses} partidos`;
  if (type === 'total') {
    const total = side === 'over' ? 'Se ha superado' : 'No se ha alcanzado';
    return `${total} el total en ${wins} de los ${last} de ${named(team)}${when[situation]}`;
  }
  const subject = isPlural(team) ? `Los ${team.nickname} han` : `${named(team)} ha`;
  const verb = type === 'win' ? 'ganado' : 'cubierto la línea en';
  return `${subject} ${verb} ${wins} de sus ${last}${when[situation]}`;
}

export function trendText(trend: Facts): { en: string; es: string } {
  const team = teamById(trend.teamId);
  const rival = teamById(opponentOf(trend.game, trend.teamId));
  return { en: english(trend, team, rival), es: spanish(trend, team, rival) };
}
