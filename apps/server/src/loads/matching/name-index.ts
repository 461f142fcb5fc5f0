import { groupBy, remember } from '@overline/core/collections';
import { isPosition, type Sport } from '@overline/core/sports';
import type { AliasRecord, PlayerFacts } from '../records.ts';
import { SHIPPED_ALIASES } from './known-names.ts';
import { likeness, LIKENESS, nameForm, spelling } from './name-forms.ts';

/** What matching needs to know of a player. */
export interface Named extends Pick<PlayerFacts, 'position' | 'listedTeamId' | 'seasons'> {
  /** The first is the one he is shown by. */
  names: string[];
}

/** A name in a file, with what the row says around it. */
export interface Mention<Person> {
  name: string;
  /** His team, or the two in his game. */
  teamIds: readonly string[];
  season: number;
  /** It is in a prop, which a lineman or defender of the same name would not have. */
  inProp?: boolean;
  /** Rules out those whom the row can't mean. */
  allows?: (person: Person, alike: number) => boolean;
}

/** 2 if he was on one of the teams that season, 1 if he was near it or is listed there. */
function tieToTeams(person: Named, teamIds: readonly string[], season: number): number {
  const seasons = teamIds.flatMap((id) => person.seasons[id] ?? []);
  if (seasons.includes(season)) return 2;
  const isNear = seasons.some((own) => Math.abs(own - season) === 1);
  return Number(isNear || teamIds.includes(person.listedTeamId ?? ''));
}

function best<T>(items: T[], score: (item: T) => number): T[] {
  const top = Math.max(...items.map(score));
  return items.filter((item) => score(item) === top);
}

/** Finds players by name: within the teams given, or else by a name unique in the league. */
export class NameIndex<Person extends Named> {
  private readonly byLookup = new Map<string, Set<Person>>();
  private readonly operators: Map<string, AliasRecord[]>;
  private readonly shipped: Pick<AliasRecord, 'alias' | 'player'>[];

  constructor(
    private readonly sport: Sport,
    private readonly aliases: readonly AliasRecord[],
  ) {
    this.operators = groupBy(aliases, ({ alias }) => spelling(alias));
    this.shipped = SHIPPED_ALIASES[sport].flatMap(([one, other]) => [
      { alias: one, player: other },
      { alias: other, player: one },
    ]);
  }

  /** Call it again when he gains a name. */
  add(person: Person): void {
    for (const lookup of person.names.flatMap((name) => nameForm(name).lookups)) {
      remember(this.byLookup, lookup, () => new Set<Person>()).add(person);
    }
  }

  /** The operator's word on a name. One for the team beats one for the league. */
  aliasFor({ name, teamIds }: Mention<Person>): AliasRecord | undefined {
    const given = this.operators.get(spelling(name)) ?? [];
    return given.find(({ teamId }) => teamIds.includes(teamId)) ?? given.find((own) => !own.teamId);
  }

  /** Everyone whom the mention may equally mean. Only a single one is a match. */
  candidates(mention: Mention<Person>): Person[] {
    const alias = this.aliasFor(mention);
    const teamIds = alias?.teamId ? [alias.teamId] : mention.teamIds;
    const meant = alias ? this.named({ season: mention.season, name: alias.player, teamIds }) : [];
    if (meant.length) return meant;
    const own = this.named(mention);
    if (own.length) return own;
    const { joined } = nameForm(mention.name);
    const known = this.shipped.find((pair) => nameForm(pair.alias).joined === joined);
    return known ? this.named({ ...mention, name: known.player }) : [];
  }

  /** Adds the lookups of each alias that leads to one of these. */
  withAliases(lookups: ReadonlySet<string>): Set<string> {
    const leading = [...this.aliases, ...this.shipped]
      .filter(({ player }) => nameForm(player).lookups.some((lookup) => lookups.has(lookup)))
      .flatMap(({ alias }) => nameForm(alias).lookups);
    return new Set([...lookups, ...leading]);
  }

  private named({ name, teamIds, season, inProp, allows }: Mention<Person>): Person[] {
    const form = nameForm(name);
    const near = new Set(form.lookups.flatMap((lookup) => [...(this.byLookup.get(lookup) ?? [])]));
    const scored = [...near]
      .map((person) => ({
        person,
        tie: tieToTeams(person, teamIds, season),
        // His other names come without his suffix, so only the shown one can be exact.
        alike: Math.max(
          ...person.names.map((own, place) =>
            Math.min(likeness(form, nameForm(own)), place ? LIKENESS.reworded : LIKENESS.exact),
          ),
        ),
      }))
      .filter(({ person, alike }) => alike && (allows?.(person, alike) ?? true));
    const onTeams = scored.filter(({ tie }) => tie);
    const closest = best(
      best(onTeams, ({ alike }) => alike),
      ({ tie }) => tie,
    );
    const found = onTeams.length
      ? best(closest, ({ person }) =>
          Number(!inProp || isPosition(this.sport, person.position ?? null)),
        )
      : scored.filter(({ alike }) => alike >= LIKENESS.reworded);
    return found.map(({ person }) => person);
  }
}
