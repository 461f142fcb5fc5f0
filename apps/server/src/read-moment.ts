import { z } from 'zod';

const withZone = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
]);

/** A moment typed on the command line. Without a zone it would be a guess. */
export function readMoment(option: string, text: string): number {
  if (withZone.safeParse(text).success) return Date.parse(text);
  throw new Error(
    `${option} must be a time with its zone, such as 2026-12-20T11:00Z, not "${text}".`,
  );
}
