import { groupBy, remember } from '@overline/core/collections';
import { mergeLines, type PricedLine } from '@overline/core/odds/boards';
import { americanFromDecimal } from '@overline/core/odds/prices';
import { FileFault } from './files/file-fault.ts';
import { boardId, type BoardRecord } from './records.ts';

/** A price as written, before the file's notation is known. */
export type Price = number | 'even';

interface Offer {
  subject: string;
  line: number;
  under: boolean;
  price: Price;
  /** Where the file has it. */
  where: string;
}

type BoardKey = Omit<BoardRecord, 'lines'>;

const EVEN = 100;

function toAmerican({ price, where }: Offer, decimal: boolean): number {
  if (price === 'even') return EVEN;
  if (decimal && price > 1) return americanFromDecimal(price);
  if (!decimal && Math.abs(price) >= EVEN) return Math.round(price);
  const notation = decimal ? 'decimal odds, such as 1.91' : 'American odds, such as -110 or +120';
  throw new FileFault(`the price ${price} does not fit a file of ${notation}`, where);
}

/** Gathers a file's prices into boards. Files don't declare their notation, so most prices decide. */
export class BoardCollector {
  private readonly boards = new Map<string, { key: BoardKey; offers: Offer[] }>();
  private decimalLead = 0;

  add(key: BoardKey, offer: Offer): void {
    this.open(key).push(offer);
    if (offer.price !== 'even') this.decimalLead += offer.price > 0 && offer.price < EVEN ? 1 : -1;
  }

  /** An update counts even if it offers nothing, since it withdraws the lines before it. */
  open(key: BoardKey): Offer[] {
    return remember(this.boards, boardId(key), () => ({ key, offers: [] })).offers;
  }

  finish(): BoardRecord[] {
    const priced = (offer: Offer): PricedLine => {
      const odds = toAmerican(offer, this.decimalLead > 0);
      return offer.under ? [offer.line, null, odds] : [offer.line, odds, null];
    };
    return [...this.boards.values()].map(({ key, offers }) => {
      const bySubject = [...groupBy(offers, ({ subject }) => subject)];
      const lines = bySubject.map(([name, own]) => [name, mergeLines(own.map(priced))] as const);
      return { ...key, lines: Object.fromEntries(lines) };
    });
  }
}
