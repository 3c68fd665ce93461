export const notifications = {
  cooldownEnd: {
    title: 'Still want it?',
    body: 'The wait is over for {{title}} ({{price}}).',
  },
  priceDrop: {
    title: 'Price update',
    body: 'Price dropped on {{title}}: {{oldPrice}} → {{newPrice}}',
  },
  skipAction: 'Skip it',
  channels: {
    cooldownEnd: 'When a wait ends',
    cooldownEndSilent: 'When a wait ends, at night',
    priceDrop: 'When a price drops',
    priceDropSilent: 'When a price drops, at night',
  },
} as const;
