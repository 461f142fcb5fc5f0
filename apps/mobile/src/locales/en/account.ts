export const account = {
  purposes: {
    none: 'Save picks, follow your players and see what hit.',
    savedPicks: 'Sign in to save this pick and see whether it hits.',
    favorites: 'Sign in to add this player to your favorites.',
    purchase: 'Sign in first, so that your plan follows you to any phone.',
    restore: 'Sign in to the account that should get your purchases.',
  },
  email: 'E-mail',
  emailExample: 'you@example.com',
  sendCode: 'Send code',
  noPassword:
    'No password: we e-mail you a six-digit code. If you’re new, that creates your account, and you accept our terms.',
  checkMail: 'Check your e-mail',
  codeSent: 'We sent a code to %{email}. It works for 10 minutes.',
  code: 'Six-digit code',
  resend: 'Send a new code',
  resendIn: 'Send a new code in %{seconds} s',
  otherEmail: 'Use another e-mail',
  problems: {
    not_an_email: 'Enter an e-mail address, like you@example.com.',
    short_code: 'Enter all six digits.',
    mail_down: 'We couldn’t send the e-mail. Try again in a moment.',
  },
  signedOut: 'You’re signed out.',
  deleted: 'Your account has been deleted.',
} as const;
