export const paywall = {
  reasons: {
    holdLimit:
      'The free plan holds {{maxActiveHolds}} items at a time. Plus has room for this one too.',
    goalLimit:
      'The free plan has one goal at a time. Archive to make room, or keep them all with Plus.',
    extensionLimit:
      'On the free plan you can hold an item longer once. With Plus, take all the time you need.',
    customCooldown:
      'On the free plan every wait is {{cooldownHours}} hours. With Plus, you choose how long.',
    priceAlert: 'Plus follows the price while you wait, if it can read the shop’s page.',
    analytics: 'See how your savings grow, and when temptation strikes.',
    ads: 'Plus removes the ads, and gives you room for everything you want to wait on.',
    general: 'More room to wait, and a clearer view of what you keep.',
  },
  features: {
    unlimited: 'Unlimited holds and goals',
    cooldowns: 'Waits from 1 hour to 30 days',
    priceAlerts: 'Price-drop alerts, where shops allow',
    analytics: 'Savings analytics',
    widget: 'Home-screen widget',
    noAds: 'No ads',
  },
  plans: {
    label: 'Plans',
    loading: 'Getting prices from the store…',
    saving: 'Save {{percent}}',
    wantwait_plus_yearly: { name: 'Yearly', period: '/ year', price: '{{price}} a year' },
    wantwait_plus_monthly: { name: 'Monthly', period: '/ month', price: '{{price}} a month' },
  },
  trial: {
    days_one: '{{count}} day free',
    days_other: '{{count}} days free',
    months_one: '{{count}} month free',
    months_other: '{{count}} months free',
  },
  loadErrors: {
    offline: {
      title: 'Connect to subscribe',
      message: 'We can’t reach the store. Your holds and goals work offline.',
    },
    timeout: { title: 'The store isn’t answering', message: 'Try again in a moment.' },
    unavailable: { title: 'Plans aren’t available', message: 'Try again later.' },
  },
  checkout: {
    startTrial: 'Start free trial',
    subscribe: 'Subscribe',
    trialTerms:
      'Free until {{date}}, then {{price}}. Renews automatically until you cancel in the store.',
    terms: '{{price}}, starting today. Renews automatically until you cancel in the store.',
    stayFree: 'Keep the free plan',
  },
  restore: 'Restore',
  restoring: 'Restoring purchases',
  outcomes: {
    pending: 'Your purchase is waiting for approval. Plus turns on as soon as it goes through.',
    nothingToRestore: 'Nothing to restore. This store account doesn’t have Plus.',
    offline: 'Connect to subscribe or restore.',
    timeout: 'The store didn’t answer. Try again in a moment.',
    refused: 'That didn’t go through. {{reason}}',
    notSaved:
      'You’re subscribed, but this phone couldn’t save it. Free up storage, then tap Restore.',
  },
  success: { title: 'You have Plus', message: 'Back to where you were…' },
} as const;
