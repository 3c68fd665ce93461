import { createDefaultSettings } from './settings';

test.each([
  ['JPY', 'JPY'],
  ['XXX', 'USD'],
  [null, 'USD'],
])('the locale currency %s gives the default currency %s', (localeCurrency, expectedCurrency) => {
  expect(createDefaultSettings(localeCurrency).currency).toBe(expectedCurrency);
});

test('a new user is on the free tier, with notifications and quiet hours on', () => {
  expect(createDefaultSettings('USD')).toMatchObject({
    isPlus: false,
    onboardingDone: false,
    defaultCooldownHours: 72,
    notifyOnEnd: true,
    notifyPriceDrop: true,
    quietHoursEnabled: true,
  });
});
