import { groupBy, remember } from '@overline/core/collections';
import { mergeLines, type PricedLine } from '@overline/core/odds/boards';
import { americanFromDecimal } from '@overline/core/odds/prices';
import { FileFault } from './files/file-fault.ts';
import { boardId, type BoardRecord } from './records.ts';

type Notation = 'American' | 'decimal';

export interface Price {
  figure: number;
  /** Absent where only the rest of the file can tell, as for 13 or 150. */
  notation?: Notation;
}

interface Offer {
  subject: string;
  line: number;
  under: boolean;
  price: Price;
  /** Where the file has it. */
  where: string;
}

type BoardKey = Omit<BoardRecord, 'lines'>;

export const EVEN = 100;

function toAmerican({ price, where }: Offer, usual: Notation | undefined): number {
  const { figure, notation = usual } = price;
  if (notation === 'decimal' && figure > 1) return americanFromDecimal(figure);
  if (notation === 'American' && Math.abs(figure) >= EVEN) return Math.round(figure);
  const cause = notation ? `does not fit ${notation} odds` : 'is ambiguous among mixed notations';
  throw new FileFault(`the price ${figure} ${cause}; write it like -110, +120 or 1.91`, where);
}

/** Gathers a file's prices into boards. Files don't declare their notation, so most prices decide. */
export class BoardCollector {
  private readonly boards = new Map<string, { key: BoardKey; offers: Offer[] }>();
  private decimalLead = 0;
  private hasSigns = false;

  add(key: BoardKey, offer: Offer): void {
    this.open(key).push(offer);
    const { figure, notation } = offer.price;
    // EVEN is written in files of both notations.
    if (figure === EVEN && notation) return;
    this.decimalLead += figure > 0 && figure < EVEN ? 1 : -1;
    this.hasSigns ||= notation === 'American';
  }

  /** An update counts even if it offers nothing, since it withdraws the lines before it. */
  open(key: BoardKey): Offer[] {
    return remember(this.boards, boardId(key), () => ({ key, offers: [] })).offers;
  }

  finish(): BoardRecord[] {
    const priced = (offer: Offer): PricedLine => {
      const odds = toAmerican(offer, this.notationOf(offer.price));
      return offer.under ? [offer.line, null, odds] : [offer.line, odds, null];
    };
    return [...this.boards.values()].map(({ key, offers }) => {
      const bySubject = [...groupBy(offers, ({ subject }) => subject)];
      const lines = bySubject.map(([name, own]) => [name, mergeLines(own.map(priced))] as const);
      return { ...key, lines: Object.fromEntries(lines) };
    });
  }

  /** Beside both 1.91 and -110, a bare 120 could be either +120 or +11900. */
  private notationOf({ figure }: Price): Notation | undefined {
    if (this.decimalLead <= 0) return 'American';
    return this.hasSigns && figure >= EVEN ? undefined : 'decimal';
  }
}
