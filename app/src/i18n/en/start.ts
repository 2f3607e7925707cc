export const start = {
  lockedTitle: 'Your session cannot be read',
  lockedMessage:
    'Unlock the phone, and Pindocket opens by itself. If it does not, register again with a new code. Unsent work is kept.',
  registerAgain: 'Register again',
  registerAgainTitle: 'Register again?',
  registerAgainMessage: 'You will need a new code from your administrator. Unsent work is kept.',
  crashTitle: 'This screen stopped working',
  crashMessage: 'Your unsent work is safe on this phone.',
  goBack: 'Go back',
} as const;
