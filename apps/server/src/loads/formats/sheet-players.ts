import { STATS, type Stats } from '@overline/core/markets';
import { filled, optional, present, type Row } from '../cells/columns.ts';
import { day } from '../cells/dates.ts';
import { count, minutes, yards } from '../cells/numbers.ts';
import { flag, note, personName, position, sport, teamId, text } from '../cells/words.ts';
import { spelling } from '../matching/name-forms.ts';
import type { SetKind } from '../records.ts';
import { defineFormat } from './format.ts';
import { designation } from './injury-words.ts';

// The plain sheets that speak of players.

const WHO = {
  sport: filled(sport),
  date: filled(day),
  team: filled(text),
  player: filled(personName),
};

function subjectOf(kind: SetKind, row: Row<typeof WHO>) {
  const team = teamId(row.sport, row.team);
  return {
    place: { sport: row.sport, kind, teamId: team, slot: row.date, edition: '' },
    player: { key: `typed:${team}:${spelling(row.player)}`, name: row.player },
  };
}

/** Without a `played` cell, a stat or any time on the field says that he did. */
function playedBy(stats: Stats, usage: number | undefined): true | undefined {
  return Object.keys(stats).length || usage ? true : undefined;
}

export const sheetBox = defineFormat({
  kind: 'box scores sheet',
  typed: true,
  columns: {
    ...WHO,
    pts: optional(count),
    reb: optional(count),
    ast: optional(count),
    fg3m: optional(count),
    ftm: optional(count),
    pass_yds: optional(yards),
    pass_td: optional(count),
    rush_yds: optional(yards),
    rush_td: optional(count),
    rec: optional(count),
    rec_yds: optional(yards),
    td: optional(count),
    fg_made: optional(count),
    position: optional(text),
    minutes: optional(minutes),
    snaps: optional(count),
    played: optional(flag),
  },
  anyOf: ['pts', 'reb', 'ast', 'fg3m', 'pass_yds', 'pass_td', 'rush_yds', 'rec', 'rec_yds', 'td'],
  read(row, found) {
    const { place, player } = subjectOf('typed', row);
    const stats: Stats = {};
    for (const stat of STATS) if (row[stat] !== undefined) stats[stat] = row[stat];
    const usage = row.sport === 'nba' ? row.minutes : row.snaps;
    const entry = {
      ...player,
      position: row.position && position(row.sport)(row.position),
      played: row.played ?? playedBy(stats, usage),
      usage,
      stats,
    };
    found.playerEntry('sheet', place, entry, { days: [row.date] });
  },
});

export const sheetInjuries = defineFormat({
  kind: 'injuries sheet',
  typed: true,
  columns: {
    ...WHO,
    status: present(designation),
    note: optional(note),
    replacement: optional(personName),
  },
  read(row, found) {
    const { place, player } = subjectOf('sheet', row);
    const listed = { designation: row.status, note: row.note, replacement: row.replacement };
    found.playerEntry('sheet', place, { ...player, ...listed });
  },
});

export const sheetAliases = defineFormat({
  kind: 'aliases sheet',
  typed: true,
  columns: {
    sport: filled(sport),
    alias: filled(personName),
    player: filled(personName),
    team: optional(text),
  },
  read(row, found) {
    found.alias({
      sport: row.sport,
      alias: row.alias,
      teamId: row.team ? teamId(row.sport, row.team) : '',
      player: row.player,
    });
  },
});
