import type { Notice } from '@overline/core/api/notices';

export interface Push {
  /** Called at each return to the app, so it may prompt only while the user has yet to answer. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** This phone's address at the vendor, or null with no vendor. */
  getToken(): Promise<string | null>;
  /** Returns the way to stop listening. */
  onReceive(listener: (notice: Notice) => void): () => void;
}

/** For a build with no vendor: notices show inside the app, which needs no permission. */
export const inAppPush: Push = {
  requestPermission: () => Promise.resolve('granted'),
  getToken: () => Promise.resolve(null),
  onReceive: () => () => undefined,
};
