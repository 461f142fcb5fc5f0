import { isoMoment } from '@overline/core/time';
import { customType } from 'drizzle-orm/pg-core';

/** A timestamp that code sees as milliseconds, as core does. */
export const moment = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  toDriver: isoMoment,
  fromDriver: (text) => Date.parse(text),
});

/** The id of a game, player or team. It sorts byte by byte, as in code, in any database locale. */
export const slug = customType<{ data: string }>({ dataType: () => 'text collate "C"' });
