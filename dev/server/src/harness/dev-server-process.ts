import { spawn } from 'node:child_process';
import { ROOT } from '../launch/root.ts';
import { readyLine, stop, stopsWithThisProcess } from '../launch/child.ts';

const ENTRY = ['--import', '@swc-node/register/esm-register', 'dev/server/src/main.ts'];

/** Runs `npm run dev` without the app, on any free port. */
export async function startDevServer(args: string[]) {
  const child = spawn(process.execPath, [...ENTRY, '--no-app', '--port', '0', ...args], {
    cwd: ROOT,
  });
  const url = await readyLine(stopsWithThisProcess(child), /API +(http\S+)\n/);
  child.stderr.pipe(process.stderr);
  return { url, stop: () => stop(child) };
}
