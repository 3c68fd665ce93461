export const browser = {
  previousPage: 'Previous page',
  openExternally: 'Open in browser',
  openFailed: 'Couldn’t open your browser.',
  otherApp: 'This page tried to open another app. To allow that, open it in your browser.',
  progress: 'Loading the page',
  error: {
    title: 'This page didn’t load',
    message: 'Check your connection and try again, or open it in your browser.',
  },
} as const;
