import { useLocalSearchParams } from 'expo-router';
import type { z } from 'zod';

type Params<Shape> = { [Name in keyof Shape]?: z.output<Shape[Name]> };

/** The address's parameters. Anyone can type a link, so one that fails its schema is left out. */
export function useParams<Shape extends Record<string, z.ZodType>>(shape: Shape): Params<Shape> {
  const given = useLocalSearchParams();
  const entries = Object.entries(shape).map(([name, schema]) => [
    name,
    given[name] ? schema.safeParse(given[name]).data : undefined,
  ]);
  return Object.fromEntries(entries) as Params<Shape>;
}
