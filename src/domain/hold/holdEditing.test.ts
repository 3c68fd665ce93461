import {
  buildData,
  buildHold,
  buildHoldInput,
  buildReadyHold,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import { HOUR_MS } from '../time/duration';
import { createHold, deleteHold, editHold } from './holdEditing';

const PAGE_URL = 'https://shop.example/lamp';
const PRICE_CHECK_FIELDS = {
  lastCheckedPrice: 3000,
  lastCheckedAt: NOW_MS,
  priceCheckFailureCount: 3,
};

const buildPricePoint = hold => ({ id: hold.id, holdId: hold.id, price: 3000, checkedAt: NOW_MS });

function applyEdit(hold, changes, { isPlus = true, nowMs = NOW_MS } = {}) {
  const data = buildData({
    holds: [hold],
    pricePoints: [buildPricePoint(hold)],
    settings: { isPlus },
  });
  const input = buildHoldInput({ url: hold.url, cooldownHours: hold.cooldownHours, ...changes });
  const { holds, pricePoints } = editHold(data, hold.id, input, nowMs).value;
  return { hold: holds[0], pricePoints };
}

describe('createHold', () => {
  test('starts a 72-hour cooldown', () => {
    const { holds } = createHold(buildData(), 'id', buildHoldInput(), NOW_MS).value;

    expect(holds).toMatchObject([
      {
        ...buildHoldInput(),
        status: 'waiting',
        createdAt: NOW_MS,
        cooldownStartedAt: NOW_MS,
        endsAt: NOW_MS + 72 * HOUR_MS,
        extensionsUsed: 0,
        decidedAt: null,
      },
    ]);
  });

  test('creates nothing for an id that exists', () => {
    const data = buildData({ holds: [buildSkippedHold({ id: 'id' })] });

    expect(createHold(data, 'id', buildHoldInput(), NOW_MS).value).toBe(data);
  });

  test.each([
    [true, PAGE_URL, true],
    [true, null, false],
    [false, PAGE_URL, false],
  ])('with isPlus %s and url %s, priceAlertOn is %s', (isPlus, url, priceAlertOn) => {
    const data = buildData({ settings: { isPlus } });

    const { holds } = createHold(data, 'id', buildHoldInput({ url }), NOW_MS).value;

    expect(holds).toMatchObject([{ priceAlertOn }]);
  });
});

describe('editHold', () => {
  test('changes the fields and keeps the cooldown', () => {
    const originalHold = buildHold();
    const changes = { title: 'Floor lamp', price: 5900, note: 'For the hall' };

    const { hold } = applyEdit(originalHold, changes, { nowMs: NOW_MS + HOUR_MS });

    expect(hold).toEqual({ ...originalHold, ...changes, updatedAt: NOW_MS + HOUR_MS });
  });

  test('computes a new cooldown from its start', () => {
    const { hold } = applyEdit(buildHold(), { cooldownHours: 24 }, { nowMs: NOW_MS + HOUR_MS });

    expect(hold).toMatchObject({ cooldownHours: 24, endsAt: NOW_MS + 24 * HOUR_MS });
  });

  test('never sets endsAt before now', () => {
    const nowMs = NOW_MS + 10 * HOUR_MS;

    expect(applyEdit(buildHold(), { cooldownHours: 1 }, { nowMs }).hold.endsAt).toBe(nowMs);
  });

  test('does not end an extended hold that is lengthened', () => {
    const extendedHold = { ...buildHold(), createdAt: NOW_MS - 200 * HOUR_MS, extensionsUsed: 1 };

    expect(applyEdit(extendedHold, { cooldownHours: 96 }).hold.endsAt).toBe(NOW_MS + 96 * HOUR_MS);
  });

  test('keeps the cooldown of a ready hold', () => {
    const readyHold = buildReadyHold();

    const { hold } = applyEdit(readyHold, { title: 'Floor lamp', cooldownHours: 720 });

    expect(hold).toMatchObject({
      title: 'Floor lamp',
      cooldownHours: 72,
      endsAt: readyHold.endsAt,
    });
  });

  test.each([
    ['skipped', 'invalidStatus'],
    ['deleted', 'notFound'],
  ])('refuses a %s hold with %s', (id, error) => {
    const data = buildData({ holds: [buildSkippedHold({ id: 'skipped' })] });

    expect(editHold(data, id, buildHoldInput(), NOW_MS)).toEqual({ ok: false, error });
  });

  test.each([{ url: `${PAGE_URL}-2` }, { url: null }, { currency: 'EUR' }])(
    'resets the price checks after the change %j',
    changes => {
      expect(applyEdit(buildHold({ url: PAGE_URL, ...PRICE_CHECK_FIELDS }), changes)).toMatchObject(
        {
          hold: { lastCheckedPrice: null, lastCheckedAt: null, priceCheckFailureCount: 0 },
          pricePoints: [],
        },
      );
    },
  );

  test('keeps the price checks when the link and the currency are unchanged', () => {
    const result = applyEdit(buildHold({ url: PAGE_URL, ...PRICE_CHECK_FIELDS }), { price: 100 });

    expect(result).toMatchObject({ hold: PRICE_CHECK_FIELDS, pricePoints: [{ price: 3000 }] });
  });

  test.each([
    ['turns the alert on for a first link', { url: null, priceAlertOn: false }, PAGE_URL, true],
    ['turns the alert off without a link', { url: PAGE_URL, priceAlertOn: true }, null, false],
    ['leaves a disabled alert off', { url: PAGE_URL, priceAlertOn: false }, `${PAGE_URL}-2`, false],
  ])('%s', (_name, fields, url, expectedIsOn) => {
    expect(applyEdit(buildHold(fields), { url }).hold.priceAlertOn).toBe(expectedIsOn);
  });
});

test('deleteHold removes the hold and only its price points', () => {
  const holds = [buildHold(), buildHold()];
  const data = buildData({ holds, pricePoints: holds.map(buildPricePoint) });

  expect(deleteHold(data, holds[0].id).value).toMatchObject({
    holds: [holds[1]],
    pricePoints: [{ holdId: holds[1].id }],
  });
});
