export const recovery = {
  unreadable: {
    title: 'We can’t read your data',
    message: 'Nothing was changed or deleted. Try again, or restart your phone.',
  },
  newerVersion: {
    title: 'Update Wantwait',
    message:
      'Your data was saved by a newer version of the app. It’s safe, and it will open once you update.',
  },
  retryFailed: 'Your data still can’t be opened.',
  exportRawData: 'Export raw data',
  exportFailed: 'Couldn’t make a copy of your data. Restart your phone and try again.',
  reset: {
    open: 'Reset the app',
    title: 'Reset the app?',
    message:
      'This removes every hold, goal and photo from this phone, and it can’t be undone. Export the raw data first to keep a copy.',
    confirm: 'Delete and start over',
    failed: 'Couldn’t reset the app. Your data is still on this phone.',
  },
  renderError: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Your holds and savings are safe.',
  },
} as const;
