import { buildData, buildHold, NOW_MS } from '../../../test/support/builders';
import { HOUR_MS } from '../time/duration';
import { listDuePriceChecks } from './priceCheckSchedule';

function listDueIds(holdOverrides, isPlus = true) {
  const holds = holdOverrides.map(overrides =>
    buildHold({ url: 'https://shop.example/lamp', priceAlertOn: true, ...overrides }),
  );
  return listDuePriceChecks(buildData({ holds, settings: { isPlus } }), NOW_MS).map(({ id }) => id);
}

test.each([
  ['was never checked', null],
  ['was checked 12 hours ago', NOW_MS - 12 * HOUR_MS],
  ['has a check time in the future', NOW_MS + HOUR_MS],
])('a hold that %s is due', (_name, lastCheckedAt) => {
  expect(listDueIds([{ id: 'due', lastCheckedAt }])).toEqual(['due']);
});

test.each([
  ['was checked under 12 hours ago', { lastCheckedAt: NOW_MS - 12 * HOUR_MS + 1 }],
  ['has no link', { url: null }],
  ['has its alert off', { priceAlertOn: false }],
  ['is ready', { endsAt: NOW_MS }],
  ['is skipped', { status: 'skipped', decidedAt: NOW_MS }],
])('a hold that %s is not due', (_name, overrides) => {
  expect(listDueIds([overrides])).toEqual([]);
});

test('no hold is due on the free tier', () => {
  expect(listDueIds([{}], false)).toEqual([]);
});

test('lists the longest unchecked hold first', () => {
  const ids = listDueIds([
    { id: '13 hours', lastCheckedAt: NOW_MS - 13 * HOUR_MS },
    { id: 'never', lastCheckedAt: null },
    { id: '40 hours', lastCheckedAt: NOW_MS - 40 * HOUR_MS },
  ]);

  expect(ids).toEqual(['never', '40 hours', '13 hours']);
});
