export const onboarding = {
  skip: 'Skip',
  next: 'Next',
  pageIndicator: 'Page {{position}} of {{total}}',
  cards: {
    capture: {
      title: 'Tempted? Share it',
      message: 'Send it here from any app instead of buying it. No account, no bank.',
      button: 'Share to Wantwait',
    },
    wait: {
      title: 'Give it three days',
      message: 'Your item waits here for 72 hours. We’ll tell you when it’s time to decide.',
    },
    decide: {
      title: 'Then decide',
      message: 'Still want it? Enjoy it. If not, the price is added to your Money Saved.',
      badge: 'Skipped',
    },
  },
  reminders: {
    title: 'Get a reminder',
    message: 'Just one when a wait ends, and silent at night. Nothing to sell you.',
    enable: 'Turn on reminders',
    decline: 'Not now',
  },
  currency: {
    title: 'Your currency',
    message: 'Money Saved is counted in it. You can change it later in Settings.',
    finish: 'Get started',
    import: 'Import from another phone',
  },
} as const;
