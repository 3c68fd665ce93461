export const home = {
  thisMonth: '+{{amount}} this month',
  readyTitle: 'Ready to decide',
  waitingTitle: 'On hold',
  decide: 'Decide',
  decideOn: 'Decide on {{title}}',
  freeSpots_zero: 'No free spots left',
  freeSpots_one: '{{count}} free spot left',
  freeSpots_other: '{{count}} free spots left',
  empty: {
    title: 'Nothing on hold.',
    message: 'Share something you want, or tap +.',
    addFirst: 'Add your first item',
    add: 'Add an item',
  },
  reminders: {
    message: 'Reminders are off, so we can’t tell you when a wait ends.',
    enable: 'Turn on',
    failed: 'Couldn’t open that. You can turn on reminders in your phone’s settings.',
  },
  draft: {
    message: 'Draft: {{title}}',
    untitled: 'You have an unfinished draft.',
    resume: 'Continue',
  },
  ad: { label: 'Ad', region: 'Advertisement', remove: 'Remove ads' },
} as const;
