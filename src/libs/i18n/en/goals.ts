export const goals = {
  create: 'New goal',
  archived: 'Archived',
  reached: 'Reached',
  reachedOn: 'Reached on {{date}}',
  progress: '{{credited}} of {{target}}',
  remaining: '{{amount}} to go',
  remainingAndSkips_zero: '{{amount}} to go · No skips yet',
  remainingAndSkips_one: '{{amount}} to go · {{count}} skip so far',
  remainingAndSkips_other: '{{amount}} to go · {{count}} skips so far',
  empty: {
    title: 'What would you rather have?',
    message: 'Set a goal, and each thing you skip brings it a little closer.',
  },
  detail: {
    saved: 'Saved toward this goal',
    percentOfTarget: '{{percent}} of {{target}}',
    target: 'Your target was {{target}}',
    potential_one: '{{count}} item on hold would add {{amount}} to this goal if you skip it.',
    potential_other: '{{count}} items on hold would add {{amount}} to this goal if you skip them.',
    skips: 'Skipped for this goal',
    noSkips: 'No skips yet',
    noSkipsHint:
      'Choose this goal when you add or edit an item. Skip that item, and it shows up here.',
  },
  archive: {
    action: 'Archive',
    moveToArchive: 'Move to archive',
    title: 'Archive this goal?',
    message_zero: 'It keeps its progress, and you can restore it later.',
    message_one:
      'It keeps its progress, and you can restore it later. {{count}} item on hold stops counting toward it.',
    message_other:
      'It keeps its progress, and you can restore it later. {{count}} items on hold stop counting toward it.',
    confirm: 'Archive goal',
    restore: 'Restore goal',
  },
  delete: {
    title: 'Delete this goal?',
    message: 'The goal is removed for good. Your items and your Money Saved stay as they are.',
    confirm: 'Delete goal',
  },
  form: {
    title: { create: 'New goal', edit: 'Edit goal' },
    save: 'Save goal',
    name: {
      label: 'Name',
      placeholder: 'What are you saving for?',
    },
    target: {
      label: 'Target',
      currencyHint: {
        create: 'The currency can’t be changed later.',
        edit: 'This goal counts skips in {{currency}}.',
      },
    },
    assignHolds: {
      label_one: 'Count {{count}} item already on hold',
      label_other: 'Count {{count}} items already on hold',
      description_one: 'Skipping it adds {{amount}}.',
      description_other: 'Skipping them adds {{amount}}.',
    },
    queuedShares_one: 'An item you shared is waiting for you.',
    queuedShares_other: '{{count}} items you shared are waiting for you.',
    emoji: {
      label: 'Emoji',
      none: 'No emoji',
      custom: 'Or type any emoji',
      placeholder: 'Optional',
      invalid: 'Use one emoji, or leave this empty.',
    },
    close: {
      create: { title: 'Discard this goal?', message: 'It hasn’t been saved yet.' },
      edit: { title: 'Discard your changes?', message: 'The goal stays as it was.' },
    },
  },
} as const;
