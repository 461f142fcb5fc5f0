import type { PlanId } from '@overline/core/accounts/plans';
import type { Language } from '@overline/core/api/accounts';
import type { Notice } from '@overline/core/api/notices';

// What an entry point hands the server. They are abstract classes so that Nest can inject them.

/** Data time: the moment that games, odds and picks are read at. Sign-in keeps real time. */
export abstract class Clock {
  abstract now(): number;
}

export abstract class Mail {
  abstract send(message: {
    to: string;
    subject: string;
    text: string;
    html: string;
  }): Promise<void>;
}

/** A subscription as its store reports it. */
export interface Purchase {
  /** The same through every renewal. */
  storeTxnId: string;
  plan: PlanId;
  status: 'trial' | 'active' | 'grace' | 'expired';
  expiresAt: number;
  renews: boolean;
}

export abstract class Receipts {
  /** Null for a receipt that the store does not stand behind. */
  abstract verify(receipt: string): Promise<Purchase | null>;
}

export abstract class Push {
  abstract send(token: string, notice: Notice, language: Language): Promise<void>;
}

export interface Services {
  clock: Clock;
  mail: Mail;
  receipts: Receipts;
  push: Push;
}
