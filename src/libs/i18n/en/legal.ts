export const legal = {
  privacy: {
    title: 'Privacy',
    headline: 'What you want is your business',
    summary:
      'Wantwait has no account, no server and no tracking. Here is everything that leaves your phone, and what doesn’t.',
    outgoing: 'What leaves your phone',
    local: 'What stays on it',
    control: 'Keeping and deleting',
  },
  terms: {
    title: 'Terms',
    headline: 'The terms, in plain words',
    summary:
      'Wantwait is free to use, and Plus is an optional subscription. The standard terms of the store where you got the app also apply.',
    subscription: 'Your subscription',
    usage: 'Using Wantwait',
  },
  topics: {
    links: {
      title: 'Links you add',
      text: 'When you share or enter a link, the app loads that page and its photo to fill in the details. Those sites see the link and your IP address. No cookies are sent. To stop this, turn off “Fill in details from links” in Settings.',
    },
    priceChecks: {
      title: 'Price checks',
      text: 'With Plus, the app loads an item’s page in the same way up to twice a day, also in the background. The alert starts on for an item with a link, and you can turn it off on that item.',
    },
    browser: {
      title: 'Pages you open',
      text: '“Open link” shows the page in a private browser, apart from your usual one. The site, and anything it loads, sees your visit.',
    },
    browserOnAndroid: {
      title: 'Pages you open',
      text: '“Open link” shows the page in the app’s own browser, apart from your usual one. The site, and anything it loads, sees your visit. It can keep data in that browser until you delete all data.',
    },
    store: {
      title: 'The store',
      text: 'The app asks the App Store for prices and whether you have Plus. The store handles payment, so the app never sees your name or card.',
    },
    storeOnAndroid: {
      title: 'The store',
      text: 'The app asks Google Play for prices and whether you have Plus. The store handles payment, so the app never sees your name or card. Google Play billing also sends its own diagnostics to Google.',
    },
    exports: {
      title: 'Files you export',
      text: 'An export holds your items, goals and photos, and goes only where you send it. Anyone who has the file can read it.',
    },
    records: {
      title: 'Holds, goals and savings',
      text: 'Your items, notes, decisions and hourly pay are stored only on this phone. Analytics are worked out here too.',
    },
    photos: {
      title: 'Photos',
      text: 'The app keeps a small copy of each photo you add, without its location or camera details.',
    },
    reminders: {
      title: 'Reminders and the widget',
      text: 'Both are made on your phone. They can show an item’s name and amounts on your lock screen or home screen.',
    },
    ads: {
      title: 'Ads',
      text: 'The ad on the free plan is built into the app. It loads nothing and knows nothing about you.',
    },
    backup: {
      title: 'No cloud backup',
      text: 'Your data is left out of iCloud and computer backups. To move it to a new phone, export it and import it there.',
    },
    backupOnAndroid: {
      title: 'No cloud backup',
      text: 'Your data is left out of Google backups. To move it to a new phone, export it and import it there, or use the direct phone-to-phone transfer of Android 9 and later.',
    },
    deletion: {
      title: 'Deleting everything',
      text: '“Delete all data” in Settings removes your holds, goals, photos, reminders and browser data. Your subscription stays, and so do exports you sent elsewhere.',
    },
    renewal: {
      title: 'Payment and renewal',
      text: 'Plus is billed monthly or yearly to your store account, at the price shown before you confirm. It renews automatically until you cancel.',
    },
    trial: {
      title: 'Free trial',
      text: 'The store decides whether you get a trial. When it ends, it becomes a paid subscription unless you have cancelled.',
    },
    cancellation: {
      title: 'Cancelling and refunds',
      text: 'Cancel in your store’s subscription settings, at least 24 hours before a trial or period ends. You keep Plus for the time you paid for. Deleting the app doesn’t cancel it. The store handles refunds.',
    },
    expiry: {
      title: 'When Plus ends',
      text: 'You keep every hold and goal, and running waits finish as set. New ones follow the free limits. Price checks stop, analytics and the widget lock, and the ad returns.',
    },
    savings: {
      title: 'Money Saved is a tally',
      text: 'It adds up the prices of things you skipped. Wantwait doesn’t hold or move money, and it doesn’t give financial advice.',
    },
    priceAccuracy: {
      title: 'Prices and alerts',
      text: 'Not every shop’s page can be read, so an alert can be missing or out of date, and your phone can delay reminders. Check the price at the shop before you buy.',
    },
    ownership: {
      title: 'Your data is yours',
      text: 'It lives only on your phone, so nobody can recover it for you. Export a copy from Settings at any time, on either plan.',
    },
    consumerRights: {
      title: 'Your rights',
      text: 'Nothing here limits the rights you have as a consumer where you live.',
    },
  },
} as const;
