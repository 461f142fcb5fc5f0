import type { Language } from '@overline/core/api/accounts';
import type { Notice } from '@overline/core/api/notices';
import { remember } from '@overline/core/collections';
import type { Push } from '@overline/server/services';

interface Pushed {
  notice: Notice;
  language: Language;
}

/** Keeps what would have been pushed, by device token. */
export class RecordedPush implements Push {
  readonly sent = new Map<string, Pushed[]>();

  send(token: string, notice: Notice, language: Language): Promise<void> {
    remember(this.sent, token, (): Pushed[] => []).push({ notice, language });
    return Promise.resolve();
  }
}
