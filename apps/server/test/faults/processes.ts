import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { vi } from 'vitest';

export type Env = Record<string, string | undefined>;

/** Waits until the check passes. The limit only ends a test that would never pass. */
export const eventually = <T>(check: () => T | Promise<T>) =>
  vi.waitFor(check, { timeout: 45_000, interval: 50 });

/** One process of the production build, with these settings and no others. */
export function launch(entry: 'main' | 'ops', env: Env, args: string[] = []) {
  const file = fileURLToPath(new URL(`../../dist/${entry}.js`, import.meta.url));
  const child = spawn(process.execPath, [file, ...args], { env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return {
    ended,
    output: () => output,
    kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return ended;
    },
  };
}

interface Request {
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

/** A launched server, once it listens. */
export async function listening(server: ReturnType<typeof launch>) {
  const url = await eventually(() => {
    const [, address] = /Listening on ([^"]+)/.exec(server.output()) ?? [];
    if (!address) throw new Error(`The server did not start: ${server.output()}`);
    return address;
  });

  async function call(method: string, path: string, { token, body, headers }: Request = {}) {
    const reply = await fetch(url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await reply.text();
    return {
      status: reply.status,
      headers: Object.fromEntries(reply.headers),
      body: text && JSON.parse(text),
    };
  }

  const get = async (path: string, token?: string) => (await call('GET', path, { token })).body;
  return { ...server, url, call, get };
}

export type LiveServer = Awaited<ReturnType<typeof listening>>;
