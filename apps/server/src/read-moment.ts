import { z } from 'zod';

const withZone = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
]);

/** A moment typed on the command line. Without a zone it would be a guess. */
export function readMoment(option: string, text: string): number {
  // File names write 11:00 as 1100.
  const iso = text.replace(/T(\d\d)(\d\d)(?=[Z+-])/, 'T$1:$2');
  if (withZone.safeParse(iso).success) return Date.parse(iso);
  throw new Error(
    `${option} must be a time with its zone, such as 2026-12-20T11:00Z, not "${text}".`,
  );
}
