import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tailscale)/i;

export async function requireFreePort(port: number, option: string): Promise<void> {
  const probe = createServer().listen(port);
  try {
    await once(probe, 'listening');
  } catch {
    throw new Error(
      `Port ${port} is taken: stop what uses it, or choose another with npm run dev -- ${option} NUMBER.`,
    );
  }
  await once(probe.close(), 'close');
}

/** This machine's address for a phone on the same network, if it has one. */
export function networkAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}
