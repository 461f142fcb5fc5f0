import type { PickRecord } from '@overline/core/settlement/record';
import type { Translate } from '../../locales/translate';

/** The picks that a record leaves out: "3 void", "2 pending". */
export function undecided(record: PickRecord, t: Translate): string[] {
  return (['voids', 'pending'] as const)
    .filter((kind) => record[kind] > 0)
    .map((kind) => t(`record.${kind}`, { count: record[kind] }));
}
