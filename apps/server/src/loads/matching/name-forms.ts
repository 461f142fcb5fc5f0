import { foldName, NAME_SUFFIXES } from '@overline/core/names';
import { LRUCache } from 'lru-cache';
import { SHORT_FORMS } from './known-names.ts';

export interface NameForm {
  /** The first name, in full where it is a known short form. */
  first: string;
  surname: string;
  suffix: string;
  /** All but the suffix, run together as written and with the words in order. */
  joined: string;
  sorted: string;
  /** Two names that are at all alike share one of these. */
  lookups: string[];
}

const FULL_FORMS = new Map(
  Object.entries(SHORT_FORMS).flatMap(([full, forms]) =>
    forms.map((form) => [form, full] as const),
  ),
);

/** A word in another alphabet only loses its case and punctuation. */
function foldWord(word: string): string {
  return foldName(word).replaceAll(' ', '') || word.toLowerCase().replace(/\P{L}/gu, '');
}

function parseName(name: string): NameForm {
  const words = name
    .split(/ |(?<=^\w\.)(?=\w{2})/)
    .map(foldWord)
    .filter(Boolean);
  const suffix = words.length > 2 && NAME_SUFFIXES.has(words.at(-1) ?? '') ? words.pop() : '';
  const [given = '', ...rest] = words;
  const [first, surname, joined] = [FULL_FORMS.get(given) ?? given, rest.join(''), words.join('')];
  const letters = joined.split('').sort().join('');
  return {
    first,
    surname,
    suffix: suffix ?? '',
    joined,
    sorted: words.sort().join(''),
    lookups: [letters, `${first.charAt(0)} ${surname}`],
  };
}

const forms = new LRUCache<string, NameForm>({ max: 50_000, memoMethod: parseName });

export const nameForm = (name: string): NameForm => forms.memo(name);

/** Equal for two spellings of the very same name. */
export function spelling(name: string): string {
  const { joined, suffix } = nameForm(name);
  return joined + suffix;
}

export const LIKENESS = {
  none: 0,
  /** Herb and Herbert, or an initial. Enough only among the players of a game. */
  shortened: 1,
  /** The same words, in another order or without the suffix. */
  reworded: 2,
  exact: 3,
};

function isShortFor(short: string, full: string): boolean {
  return short.length !== 2 && full.startsWith(short);
}

export function likeness(a: NameForm, b: NameForm): number {
  if (a.joined === b.joined && a.suffix === b.suffix) return LIKENESS.exact;
  const suffixesClash = a.suffix && b.suffix && a.suffix !== b.suffix;
  if (a.joined === b.joined || a.sorted === b.sorted) {
    return suffixesClash ? LIKENESS.shortened : LIKENESS.reworded;
  }
  const isShortened = isShortFor(a.first, b.first) || isShortFor(b.first, a.first);
  return a.surname && a.surname === b.surname && isShortened && !suffixesClash
    ? LIKENESS.shortened
    : LIKENESS.none;
}
