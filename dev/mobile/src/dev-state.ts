import { getDevState } from '@overline/dev-server/api/calls';
import { request } from '@overline/mobile/src/services/api';
import type { Clock } from '@overline/mobile/src/services/clock';
import { persistedStore, storesRestored } from '@overline/mobile/src/store/persisted-store';
import { z } from 'zod';

const POLL_INTERVAL = 30_000;
/** A smaller difference is the network's delay, not a move of the server's clock. */
const LEAST_JUMP = 15_000;

const stateSchema = getDevState.response.pick({ sample: true, logins: true }).extend({
  frozenAt: z.number().nullable(),
  /** How far a running clock is ahead of this device's. */
  offset: z.number(),
});
type DevState = z.infer<typeof stateSchema>;

/** Kept on the device, so that cached screens read right while the server is away. */
export const useDevState = persistedStore('dev', stateSchema, {
  frozenAt: null,
  offset: 0,
  sample: false,
  logins: [],
});

const timeIn = ({ frozenAt, offset }: DevState) => frozenAt ?? Date.now() + offset;

export const devClock: Clock = {
  now: () => timeIn(useDevState.getState()),
  onChange: (listener) =>
    useDevState.subscribe((state, previous) => {
      if (Math.abs(timeIn(state) - timeIn(previous)) >= LEAST_JUMP) listener();
    }),
};

export async function readDevState(): Promise<void> {
  const answer = await request(getDevState, {}).catch(() => null);
  if (!answer) return;
  const { frozen, sample, logins } = answer;
  const now = Date.parse(answer.now);
  useDevState.setState({ frozenAt: frozen ? now : null, offset: now - Date.now(), sample, logins });
}

export async function followDevServer(): Promise<void> {
  await storesRestored();
  await readDevState();
  setInterval(() => void readDevState(), POLL_INTERVAL);
}
