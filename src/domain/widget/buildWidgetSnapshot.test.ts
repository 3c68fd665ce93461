import {
  buildBoughtHold,
  buildData,
  buildHold,
  buildReadyHold,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import { HOUR_MS } from '../time/duration';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';

const buildSnapshot = (overrides, locale = 'en-US') =>
  buildWidgetSnapshot(buildData(overrides), locale, NOW_MS);

test('holds the total, the ready count and the waiting holds in end order', () => {
  const holds = [
    buildHold({ title: 'Satchel', cooldownHours: 6, endsAt: NOW_MS + 5 * HOUR_MS, createdAt: 0 }),
    buildHold({ title: 'Shoes', cooldownHours: 1, endsAt: NOW_MS + HOUR_MS }),
    buildReadyHold(),
    buildSkippedHold({ price: 132_350 }),
    buildBoughtHold(),
  ];

  expect(buildSnapshot({ holds, settings: { isPlus: true } })).toEqual({
    savedTotalMinor: 132_350,
    savedTotalText: '$1,323.50',
    savedTotalPrefix: '$',
    savedTotalInteger: '1,323',
    savedTotalSuffix: '.50',
    isPlus: true,
    readyCount: 1,
    nextTitle: 'Shoes',
    nextEndsAt: NOW_MS + HOUR_MS,
    upcomingHolds: [
      { title: 'Shoes', startsAt: NOW_MS, endsAt: NOW_MS + HOUR_MS },
      { title: 'Satchel', startsAt: NOW_MS - HOUR_MS, endsAt: NOW_MS + 5 * HOUR_MS },
    ],
    updatedAt: NOW_MS,
  });
});

test('has no next hold when nothing is waiting', () => {
  expect(buildSnapshot({ holds: [buildReadyHold()] })).toMatchObject({
    nextTitle: null,
    nextEndsAt: null,
    upcomingHolds: [],
  });
});

test('lists only the next ten holds', () => {
  const endTimes = Array.from({ length: 12 }, (_, index) => NOW_MS + (index + 1) * HOUR_MS);
  const holds = endTimes.map(endsAt => buildHold({ endsAt })).reverse();

  const { upcomingHolds } = buildSnapshot({ holds });

  expect(upcomingHolds.map(({ endsAt }) => endsAt)).toEqual(endTimes.slice(0, 10));
});

test('formats the total of the display currency in the locale', () => {
  const holds = [buildSkippedHold({ price: 132_350, currency: 'EUR' }), buildSkippedHold()];

  expect(buildSnapshot({ holds, settings: { currency: 'EUR' } }, 'de-DE')).toMatchObject({
    savedTotalText: '1.323,50\u00a0€',
    savedTotalPrefix: '',
    savedTotalSuffix: ',50\u00a0€',
  });
});
