import { sum } from '@overline/core/numbers';
import { teamById } from '@overline/core/teams/teams';
import type { Leftovers, UnmatchedName, WaitingRows } from './leftovers.ts';
import type { Tally } from './writing/tally.ts';

export interface FileReport extends Tally {
  path: string;
  /** Null for a file that was refused. */
  kind: string | null;
  /** The place and cause of a refusal. */
  failure: string | null;
  /** How many rows were left out, by reason. */
  skipped: Record<string, number>;
  /** Whether readers see a change. */
  visible: boolean;
  /** Typed names that matched nobody, and so made a player. */
  newPlayers: string[];
}

export interface LoadReport extends Leftovers {
  dryRun: boolean;
  files: FileReport[];
}

const COUNTS = ['added', 'changed', 'removed', 'unchanged'] as const;
const MAX_NAMES = 100;
const MAX_WAITING = 10;

const figure = (count: number) => count.toLocaleString('en');
const counted = (count: number, noun: string) =>
  `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;

/** A heading over its lines, or nothing without any. */
export function section(heading: string, lines: readonly string[], limit = Infinity): string[] {
  if (!lines.length) return [];
  const more = lines.length > limit ? [`and ${figure(lines.length - limit)} more`] : [];
  return ['', heading, ...[...lines.slice(0, limit), ...more].map((line) => `  ${line}`)];
}

export function describeUnmatched({ sport, name, teamIds }: UnmatchedName): string {
  return `${name} (${sport}, ${teamIds.map((id) => teamById(id).abbr).join(' or ')})`;
}

export function waitingSection(waiting: readonly WaitingRows[]): string[] {
  const lines = waiting.map(
    ({ teamId, slot, rows }) => `${teamById(teamId).name}, ${slot}: ${counted(rows, 'row')}`,
  );
  return section('Rows kept until their game is loaded:', lines, MAX_WAITING);
}

export function describeFile(file: FileReport): string {
  if (file.failure !== null) return `${file.path}: refused: ${file.failure}.`;
  const counts = COUNTS.filter((name) => file[name]).map((name) => `${figure(file[name])} ${name}`);
  const skips = Object.entries(file.skipped).map(([why, count]) => `${figure(count)} ${why}`);
  const skipped = skips.length ? `; skipped ${skips.join(', ')}` : '';
  return `${file.path} (${file.kind ?? ''}): ${counts.join(', ') || 'nothing to load'}${skipped}`;
}

function describeTotals({ files, dryRun }: LoadReport): string {
  const refused = files.filter(({ failure }) => failure !== null).length;
  const skipped = sum(files.flatMap((file) => Object.values(file.skipped)));
  const counts = COUNTS.map((name) => `${figure(sum(files.map((file) => file[name])))} ${name}`);
  return [
    `${dryRun ? 'Would load' : 'Loaded'} ${counted(files.length - refused, 'file')}:`,
    `${counts.join(', ')}, ${figure(skipped)} skipped.`,
    ...(refused ? [`Refused ${counted(refused, 'file')}.`] : []),
    ...(dryRun ? ['This was a dry run: nothing was kept.'] : []),
  ].join(' ');
}

export function formatReport(report: LoadReport): string {
  const newPlayers = report.files.flatMap((file) => file.newPlayers);
  const names = report.unmatched.map(describeUnmatched);
  return [
    ...report.files.map(describeFile),
    ...section('Unmatched names (ops status suggests who they are):', names, MAX_NAMES),
    ...section('Typed names that matched nobody, and are now new players:', newPlayers, MAX_NAMES),
    ...waitingSection(report.waiting),
    '',
    describeTotals(report),
  ].join('\n');
}
