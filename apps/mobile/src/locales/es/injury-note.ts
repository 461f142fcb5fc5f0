import { AILMENTS, BODY_PARTS, REASONS, SIDES } from './injury-words';

const WORD_LISTS = { part: BODY_PARTS, ailment: AILMENTS, reason: REASONS, side: SIDES };

interface Term {
  kind: string;
  text: string;
}

const TERMS = new Map(
  Object.entries(WORD_LISTS).flatMap(([kind, words]) =>
    Object.entries(words).flatMap(([forms, text]) =>
      forms.split('|').map((form): [string, Term] => [form, { kind, text }]),
    ),
  ),
);

const LONGEST_FIRST = [...TERMS.keys()].sort((a, b) => b.length - a.length);
const PHRASE = new RegExp(`(?:${LONGEST_FIRST.join('|')})(?!\\S)|\\S+`, 'gi');
const BREAK = /injury\/illness|[;()]|, | - | & |\/(?!\d)/i;

/** A piece with several unknown words is a sentence, which word-for-word Spanish would garble. */
function termsIn(piece: string): Term[] {
  const terms = (piece.match(PHRASE) ?? []).map(
    (text) => TERMS.get(text.toLowerCase()) ?? { kind: 'unknown', text },
  );
  const unknown = terms.filter(({ kind }) => kind === 'unknown');
  return unknown.length > 1 ? [{ kind: 'unknown', text: piece.trim() }] : terms;
}

const textsOf = (terms: readonly Term[], ...kinds: string[]) => [
  ...new Set(terms.filter(({ kind }) => kinds.includes(kind)).map(({ text }) => text)),
];
const has = (terms: readonly Term[], kind: string) => textsOf(terms, kind).length > 0;

const onlyPlaced = (terms: readonly Term[]) => has(terms, 'part') && !has(terms, 'ailment');

/** "Left knee; ACL tear" is one complaint, and "Knee sprain, ankle" is two. */
function continues(complaint: readonly Term[], piece: readonly Term[]): boolean {
  if (!has(piece, 'part')) return true;
  const oneSide = textsOf([...complaint, ...piece], 'side').length < 2;
  return onlyPlaced(complaint) && has(piece, 'ailment') && oneSide;
}

/** A side agrees with the last noun: "el flexor de la cadera derecha". */
function withSide(part: string, side: string | undefined): string {
  if (!side) return part;
  const article = part.match(/\b(d?el|l[ao]s?|una?)\b/g)?.at(-1) ?? '';
  return `${part} ${side.replace(/o$/, article.match(/(as?|os)$/)?.[0] ?? 'o')}`;
}

/** Reports go from the limb to the detail, and Spanish from the detail to the limb. */
function placeOf(complaint: readonly Term[]): string {
  const [limb, ...details] = textsOf(complaint, 'part');
  if (!limb) return '';
  const sided = withSide(limb, textsOf(complaint, 'side')[0]);
  return [...details.reverse(), sided].join(' de ').replaceAll(' de el ', ' del ');
}

function inWords(complaint: readonly Term[]): string {
  const place = placeOf(complaint);
  const [ailment, ...others] = textsOf(complaint, 'ailment');
  const rest = [...others, ...textsOf(complaint, 'reason', 'unknown')];
  if (!place) return textsOf(complaint, 'ailment', 'reason', 'unknown', 'side').join(', ');
  const places = [place, ...textsOf(complaint, 'otherPart')];
  const nouns = places.map((withArticle) => withArticle.replace(/^\S+ /, ''));
  return [ailment ? `${ailment} en ${listed(places)}` : listed(nouns), ...rest].join(', ');
}

/** "Y" becomes "e" before the sound of an i. An item with its own commas needs a stronger stop. */
function listed(items: readonly string[]): string {
  if (items.some((item) => item.includes(','))) return items.join('; ');
  return items
    .join(', ')
    .replace(/, ([^,]*)$/, (_, last: string) => ` ${/^h?i/.test(last) ? 'e' : 'y'} ${last}`);
}

/** "Left ankle; sprain" gives "Esguince en el tobillo izquierdo". Unknown words stay as written. */
export function spanishInjuryNote(note: string): string {
  const pieces = note.split(BREAK).map(termsIn);
  if (pieces.flat().every(({ kind }) => kind === 'unknown' || kind === 'side')) return note;
  // "Foot/ankle; sprain" lists two places, where "Hand; thumb" narrows one down.
  const isList = /^[^;]*[/,&]/.test(note);
  const complaints: Term[][] = [];
  for (const piece of pieces.filter((terms) => terms.length)) {
    const last = complaints.at(-1);
    if (last && isList && onlyPlaced(last) && onlyPlaced(piece) && piece.length === 1)
      last.push(...piece.map(({ text }) => ({ kind: 'otherPart', text })));
    else if (last && continues(last, piece)) last.push(...piece);
    else complaints.push(piece);
  }
  const text = listed(complaints.map(inWords));
  return text.charAt(0).toUpperCase() + text.slice(1);
}
