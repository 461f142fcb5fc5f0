import { remember } from '../collections.ts';
import { foldName } from '../names.ts';
import { teamNames, type Team } from '../teams/teams.ts';

/** How well a player answers to typed words. Lower is better, and null is not at all. */
export type Match = (foldedName: string, team: Team | undefined) => number | null;

/** Each word must begin a word of his name or his team's. "amonra" and "st brown" match too. */
export function matcherFor(typed: string): Match {
  const words = foldName(typed).split(' ');
  const joined = words.join('');
  const begins = (text: string) => (word: string) => ` ${text}`.includes(` ${word}`);
  const teamText = new Map<Team, string>();
  return (name, team) => {
    if (!joined) return null;
    if (words.every(begins(name))) return 0;
    const known = team ? remember(teamText, team, () => teamNames(team).join(' ')) : '';
    if (words.every(begins(`${name} ${known}`))) return 1;
    return joined.length > 2 && name.replaceAll(' ', '').includes(joined) ? 2 : null;
  };
}
