export const history = {
  filters: { all: 'All', skipped: 'Skipped', bought: 'Bought' },
  recent: { skipped: 'Skipped {{elapsed}}', bought: 'Bought {{elapsed}}' },
  undoDecision: 'Undo {{title}}',
  categoryFilter: '{{category}} · {{range}}',
  removeFilter: 'Remove filter: {{filter}}',
  empty: {
    title: 'No decisions yet',
    message: 'When a wait is over, what you skip or buy shows up here.',
  },
  noMatch: {
    title: 'Nothing found',
    message: 'Try another word or filter.',
    showAll: 'Show everything',
  },
} as const;
