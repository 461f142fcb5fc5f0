const UNACCENTED: Record<string, string> = { đ: 'd', ø: 'o', ł: 'l', ı: 'i', ß: 'ss', æ: 'ae' };

/** A name's words without case, accents or punctuation: "De’Aaron Fox Jr." gives "deaaron fox jr". */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’‘`ʼ]/g, '')
    .replace(/[^a-z0-9]/g, (letter) => UNACCENTED[letter] ?? ' ')
    .replace(/ +/g, ' ')
    .trim();
}

export function compareNames(a: string, b: string): number {
  return a.localeCompare(b, 'en');
}

/** Folded words that follow a surname without being part of it. */
export const NAME_SUFFIXES: ReadonlySet<string> = new Set(['jr', 'sr', 'ii', 'iii', 'iv', 'v']);

/** "Dario Pell" gives "D. Pell". A first name that is already initials stays whole. */
export function shortName(name: string): string {
  const [first = '', ...rest] = name.split(' ');
  if (!rest.length || first === first.toUpperCase()) return name;
  return `${first.charAt(0)}. ${rest.join(' ')}`;
}

export function initials(name: string): string {
  const [first = '', ...rest] = name.split(' ');
  const last = rest.filter((word) => !NAME_SUFFIXES.has(foldName(word))).pop() ?? '';
  return (first.charAt(0) + last.charAt(0)).toUpperCase();
}
