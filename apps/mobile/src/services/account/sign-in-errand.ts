import type { KeptKind } from '@overline/core/accounts/gating';
import { router } from 'expo-router';
import { create } from 'zustand';
import { hrefs } from '../../navigation/hrefs';

export type SignInPurpose = KeptKind | 'purchase' | 'restore';

/** What a visitor was doing when Sign-in opened. It lasts only as long as that screen. */
export const useErrand = create<{ purpose?: SignInPurpose; resume?: () => void }>(() => ({}));

export function signInThen(purpose: SignInPurpose, resume: () => void): void {
  useErrand.setState({ purpose, resume });
  router.navigate(hrefs.signIn());
}

export function forgetErrand(): void {
  useErrand.setState({}, true);
}
