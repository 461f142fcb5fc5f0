export const settings = {
  visitor: 'You’re not signed in',
  preferences: 'Preferences',
  language: 'Language',
  locales: { system: 'System', en: 'English', es: 'Español' },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  notices: {
    title: 'Pick result notifications',
    on: 'We’ll tell you when a saved pick is settled.',
    off: 'Results still show in My Picks.',
    denied: 'Notifications are blocked. Allow them for Overline in system settings.',
    visitor: 'Sign in to hear when a saved pick is settled.',
    openSystem: 'Open system settings',
  },
  play: {
    title: 'Responsible play',
    advice:
      'A hit rate is history, not a promise. If gambling stops being fun for you or someone close, help is free and confidential, day and night.',
    call: 'Call %{name}',
    reset: 'National Problem Gambling Helpline',
    gambler: 'Support and referrals near you',
    dial: 'This device can’t place calls. Dial %{number} from a phone.',
  },
  about: 'About',
  version: 'Version',
  account: 'Account',
  signOut: {
    title: 'Sign out',
    question: 'Sign out now?',
    unsent: {
      one: '%{count} change to your picks or favorites hasn’t synced yet. Signing out discards it.',
      other:
        '%{count} changes to your picks or favorites haven’t synced yet. Signing out discards them.',
    },
    confirm: 'Sign out anyway',
    stay: 'Stay signed in',
  },
  delete: {
    title: 'Delete account',
    question: 'Delete your account?',
    erases:
      'This erases your account, saved picks and favorites, and signs you out on every device. It can’t be undone.',
    billing:
      'It doesn’t cancel a subscription. Cancel that in your app store, or the store will keep billing you.',
    confirm: 'Delete my account',
    keep: 'Keep my account',
  },
} as const;
