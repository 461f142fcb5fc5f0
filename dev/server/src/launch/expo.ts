import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { stopsWithThisProcess } from './child.ts';
import { ROOT } from './root.ts';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
/** Without these, Expo calls outside hosts, opens windows and waits for answers. */
const UNATTENDED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs Expo in a workspace, for no longer than this process lives. */
export function runExpo(workspace: string, args: string[], env: NodeJS.ProcessEnv) {
  const expo = spawn(process.execPath, [CLI, ...args], {
    cwd: join(ROOT, workspace),
    env: { ...process.env, ...UNATTENDED, ...env },
  });
  return stopsWithThisProcess(expo);
}

/** Starts the dev app, and gives its log once it answers. The dev server stops if the app does. */
export async function startApp(port: number, apiUrl: string, host: string) {
  const env = { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host };
  const expo = runExpo('dev/mobile', ['start', '--port', String(port)], env);
  expo.stderr.pipe(process.stderr);
  expo.once('exit', (code) => {
    if (code) console.error('Expo failed, so the server has stopped too.');
    process.exit(code ?? 0);
  });
  while (!(await fetch(`http://127.0.0.1:${port}/status`).catch(() => null))?.ok) await sleep(250);
  return expo.stdout.resume();
}
