export const legal = {
  terms: {
    title: 'Terms of Use',
    short: 'Terms',
    service: {
      title: 'What Overline is',
      text: 'Overline shows sports statistics beside the lines that sportsbooks offer. It is for information only. It is not a sportsbook, takes no bets and gives no betting or financial advice.',
    },
    adults: {
      title: 'Adults only',
      text: 'You must be 18 or older to use Overline. The laws on gambling, and its legal age, depend on where you are, and it is up to you to follow them.',
    },
    figures: {
      title: 'No guarantees',
      text: 'A hit rate or a trend counts past games and does not predict the next one. Odds, stats and injury reports can be late or wrong, and a sportsbook may grade a line differently. Overline is provided as it is; as far as the law allows, we are not liable for losses from decisions you make with it.',
    },
    account: {
      title: 'Your account',
      text: 'You sign in with a code sent to your e-mail, so keep that inbox safe. An account is for one person. You can delete yours at any time in Settings.',
    },
    plans: {
      title: 'Plans and trials',
      text: 'Your app store bills Premium at the price shown when you buy, and renews it until you cancel there. A free trial is given once for each account, and becomes a paid plan unless you cancel before it ends. Refunds follow the store’s rules. Deleting the app or your account does not cancel a plan.',
    },
    use: {
      title: 'Fair use',
      text: 'Overline is for your own use. Don’t copy its content in bulk, resell it or disrupt the service. We may close an account that does.',
    },
    names: {
      title: 'No affiliation',
      text: 'Overline is not affiliated with or endorsed by any league, team, player or sportsbook. Their names appear only to identify them.',
    },
  },
  privacy: {
    title: 'Privacy Policy',
    short: 'Privacy',
    kept: {
      title: 'What we keep',
      text: 'You can browse without an account. If you sign in, we keep your e-mail address, your settings, that you confirmed your age, your saved picks and favorites, and your plans with the store’s reference for each. With notifications on, we may keep this phone’s address for them. We never see your payment details.',
    },
    phone: {
      title: 'What stays on your phone',
      text: 'Your birth year is checked on the phone and is never sent to us. The app stores your session and what you last viewed, so that it works offline. Signing out removes your picks and favorites from the phone.',
    },
    use: {
      title: 'How we use it',
      text: 'We use your e-mail to send sign-in codes, and the rest to run your account and tell you how your picks did. We briefly count sign-in attempts by e-mail and network address, to stop abuse.',
    },
    sharing: {
      title: 'Who else sees it',
      text: 'We don’t sell your data or share it with sportsbooks, and the app has no ads or trackers. Only the services that carry our mail, notifications and purchases get what they need to do so.',
    },
    erasing: {
      title: 'Deleting your data',
      text: 'Delete account, in Settings, erases your account, saved picks, favorites and plans at once, and ends all your sessions. Result notices are erased after 30 days in any case.',
    },
  },
} as const;
