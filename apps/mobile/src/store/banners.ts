import { create } from 'zustand';
import { onAccountLeft } from './session';

export interface Banner {
  text: string;
  /** Chooses its icon. */
  kind?: 'info' | 'success' | 'failure';
  action?: { label: string; onPress: () => void };
}

const MOST_AT_ONCE = 3;

export const useBanners = create<{ banners: Banner[] }>(() => ({ banners: [] }));

/** Shows a notice for a few seconds, in place of any with the same text. */
export function showBanner(banner: Banner): void {
  useBanners.setState(({ banners }) => ({
    banners: [...banners.filter(({ text }) => text !== banner.text), banner].slice(-MOST_AT_ONCE),
  }));
}

export function dismissBanner(banner: Banner): void {
  useBanners.setState(({ banners }) => ({ banners: banners.filter((shown) => shown !== banner) }));
}

// Banners name the account's picks, and act on them.
onAccountLeft(() => useBanners.setState({ banners: [] }));
