import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { readMoment } from '@overline/server/read-moment';
import { Command, InvalidArgumentError } from 'commander';

export interface Options {
  data?: string[];
  at?: number;
  port: number;
  appPort: number;
  app: boolean;
  database?: string;
  reset?: true;
  seed: string;
  scale: number;
}

export const wholeNumber = (least: number, most: number) => (text: string) => {
  if (/^\d+$/.test(text) && Number(text) >= least && Number(text) <= most) return Number(text);
  throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
};

function databaseName(text: string): string {
  if (/^[a-z_][a-z0-9_]{0,62}$/.test(text)) return text;
  throw new InvalidArgumentError('Use lower-case letters, digits and underscores.');
}

/** npm runs scripts from the project's root, and names the caller's folder in INIT_CWD. */
function addPath(text: string, paths: string[] = []): string[] {
  const path = resolve(process.env.INIT_CWD ?? '.', text);
  if (existsSync(path)) return [...paths, path];
  throw new InvalidArgumentError('There is no such file or folder.');
}

export function readOptions(): Options {
  return new Command('npm run dev --')
    .description('Starts the server and the app with stand-ins for mail, the store and push.')
    .option('--data <paths...>', 'load these files or folders, not the sample league', addPath)
    .option('--at <time>', 'stop the clock at this moment', (text) => readMoment('--at', text))
    .option('--port <number>', 'the server’s port; 0 takes any', wholeNumber(0, 65_535), 3000)
    .option('--app-port <number>', 'the app’s port', wholeNumber(1, 65_535), 8081)
    .option('--no-app', 'start only the server')
    .option('--database <name>', 'the database to make or reuse', databaseName)
    .option('--reset', 'empty that database first')
    .option('--seed <text>', 'the sample league’s seed', 'overline')
    .option('--scale <number>', 'so many times the seasons and quotes', wholeNumber(1, 20), 1)
    .parse()
    .opts<Options>();
}
