export const browser = {
  previousPage: 'Previous page',
  openExternally: 'Open in browser',
  openFailed: 'Couldn’t open your browser.',
  otherApp: 'Links to other apps only work in your browser.',
  progress: 'Loading the page',
  error: {
    title: 'This page didn’t load',
    message: 'Check your connection and try again, or open it in your browser.',
  },
} as const;
