import type { Notice } from '@overline/core/api/notices';
import { getPushes } from '@overline/dev-server/api/calls';
import { request } from '@overline/mobile/src/services/api';
import type { Push } from '@overline/mobile/src/services/push';
import { onTick, stopAll } from '@overline/mobile/src/services/ticks';
import { persistedStore } from '@overline/mobile/src/store/persisted-store';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

const phoneSchema = z.object({
  denied: z.boolean(),
  token: z.string().nullable(),
  lastPushId: z.string().nullable(),
});

export const useFakePhone = persistedStore('dev-push', phoneSchema, {
  denied: false,
  token: null,
  lastPushId: null,
});

const listeners = new Set<(notice: Notice) => void>();

export function fireNotice(notice: Notice): void {
  if (!useFakePhone.getState().denied) listeners.forEach((listener) => listener(notice));
}

/** Plays the vendor: brings what the dev server has pushed to this phone's token. */
async function relayPushes(): Promise<void> {
  const { token } = useFakePhone.getState();
  if (!token) return;
  const { pushes } = await request(getPushes, { query: { token } });
  const relayed = pushes.findIndex(
    ({ notice }) => notice.id === useFakePhone.getState().lastPushId,
  );
  for (const { notice } of pushes.slice(relayed + 1)) {
    useFakePhone.setState({ lastPushId: notice.id });
    fireNotice(notice);
  }
}

export const fakePush: Push = {
  requestPermission: () => Promise.resolve(useFakePhone.getState().denied ? 'denied' : 'granted'),
  getToken() {
    const token = useFakePhone.getState().token ?? `fake-push-${randomUUID()}`;
    useFakePhone.setState({ token });
    return Promise.resolve(token);
  },
  onReceive(listener) {
    listeners.add(listener);
    return stopAll(
      () => listeners.delete(listener),
      onTick(() => void relayPushes().catch(() => undefined)),
    );
  },
};
