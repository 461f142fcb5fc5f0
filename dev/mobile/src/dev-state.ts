import type { ResponseOf } from '@overline/core/api/call';
import { getDevState } from '@overline/dev-server/api/calls';
import { request } from '@overline/mobile/src/services/api';
import type { Clock } from '@overline/mobile/src/services/clock';
import { persistedStore, storesRestored } from '@overline/mobile/src/store/persisted-store';

const POLL_INTERVAL = 30_000;
/** A smaller difference is the network's delay, not a move of the server's clock. */
const LEAST_JUMP = 15_000;

interface DevState {
  frozenAt: number | null;
  /** How far a running clock is ahead of this device's. */
  offset: number;
  sample: boolean;
  logins: ResponseOf<typeof getDevState>['logins'];
}

/** Kept on the device, so that cached screens read right while the server is away. */
export const useDevState = persistedStore<DevState>('dev', {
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
