import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';
import { runExpo } from '../launch/expo.ts';
import { ROOT } from '../launch/root.ts';
import { finished } from '../launch/child.ts';

/** An export calls the API under this path of its own origin, so one export suits any server. */
export const API_PATH = '/api';

/** Builds a workspace's web app as for a release, and returns its folder. */
export async function exportWebApp(workspace: 'apps/mobile' | 'dev/mobile'): Promise<string> {
  const folder = join(ROOT, workspace, '.expo/web-export');
  // Metro caches in the temporary folder, without regard to the API address that it has inlined.
  const cache = join(ROOT, 'node_modules/.cache/web-export');
  await mkdir(cache, { recursive: true });
  const env = { EXPO_PUBLIC_API_URL: API_PATH, TMPDIR: cache, TEMP: cache };
  const args = ['export', '--platform', 'web', '--output-dir', folder];
  await finished(runExpo(workspace, args, env));
  return folder;
}

function forward(to: string, incoming: IncomingMessage, outgoing: ServerResponse): void {
  const { method, headers, url = '' } = incoming;
  const call = request(to, { method, headers, path: url.slice(API_PATH.length) }, (reply) =>
    reply.pipe(outgoing.writeHead(reply.statusCode ?? 502, reply.headers)),
  );
  incoming.pipe(call).on('error', () => outgoing.destroy());
}

/** Serves an export on any free port, in front of a server. */
export async function serveWebApp(folder: string, apiUrl: string) {
  const files = sirv(folder, { single: true, dotfiles: true, etag: true });
  const server = createServer((incoming, outgoing) => {
    if (incoming.url?.startsWith(`${API_PATH}/`)) forward(apiUrl, incoming, outgoing);
    else files(incoming, outgoing);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
