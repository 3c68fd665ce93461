export const history = {
  filters: { all: 'All', skipped: 'Skipped', bought: 'Bought' },
  recent: { skipped: 'Skipped {{elapsed}}', bought: 'Bought {{elapsed}}' },
  undoDecision: 'Undo {{title}}',
  categoryFilter: '{{category}} · {{start}} – {{end}}',
  removeFilter: 'Remove filter: {{filter}}',
  empty: {
    title: 'No decisions yet.',
    message: 'What you skip or buy after a wait shows up here.',
  },
  noMatch: {
    title: 'Nothing found.',
    message: 'Try another word or filter.',
    showAll: 'Show everything',
  },
} as const;
