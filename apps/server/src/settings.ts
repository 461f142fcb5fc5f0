import { z } from 'zod';

const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const opsEnvironment = z.object({
  DATABASE_URL: z
    .string('must be an address such as postgres://user:password@host:5432/overline')
    .regex(/^postgres(ql)?:\/\//),
});

const serverEnvironment = opsEnvironment.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an address such as smtp://host:587',
  }),
  MAIL_FROM: z.string('must be a sender such as Overline <hello@example.com>').regex(/^.+@.+$/),
  PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  TRUST_PROXY: list
    .pipe(
      z.array(
        z
          .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or CIDR ranges')
          .refine((range) => !range.endsWith('/0'), 'must name your proxies, not every address'),
      ),
    )
    .default([]),
  ALLOWED_ORIGINS: list
    .pipe(
      z.array(z.url({ protocol: /^https?$/, error: 'must list origins such as https://a.com' })),
    )
    .transform((urls) => urls.map((url) => new URL(url).origin))
    .default([]),
  DROP_FOLDER: z.string().optional(),
});

export type Settings = z.output<typeof serverEnvironment>;
export const SETTINGS = Symbol('settings');

function read<Schema extends z.ZodType>(schema: Schema, environment: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [name = ''], message }) =>
    [String(name), ...(name in given ? [] : ['is not set: it']), message].join(' '),
  );
  throw new Error(`${[...new Set(problems)].join('; ')}.`);
}

export const readOpsSettings = (environment: NodeJS.ProcessEnv) =>
  read(opsEnvironment, environment);
export const readSettings = (environment: NodeJS.ProcessEnv) =>
  read(serverEnvironment, environment);
