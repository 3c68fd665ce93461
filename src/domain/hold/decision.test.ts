import {
  buildBoughtHold,
  buildData,
  buildHold,
  buildReadyHold,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import { HOUR_MS } from '../time/duration';
import { decideHold, extendHold, undoDecision } from './decision';

const INVALID_STATUS = { ok: false, error: 'invalidStatus' };

const buildPlusData = hold => buildData({ holds: [hold], settings: { isPlus: true } });

test.each(['skipped', 'bought'] as const)('a ready hold can be %s', status => {
  const hold = buildReadyHold();

  expect(decideHold(buildPlusData(hold), hold.id, status, NOW_MS).value.holds).toEqual([
    { ...hold, status, decidedAt: NOW_MS, updatedAt: NOW_MS, notificationId: null },
  ]);
});

test.each([buildHold({ endsAt: NOW_MS + 1 }), buildSkippedHold(), buildBoughtHold()])(
  'a $status hold can be neither decided nor extended',
  hold => {
    expect(decideHold(buildPlusData(hold), hold.id, 'skipped', NOW_MS)).toEqual(INVALID_STATUS);
    expect(extendHold(buildPlusData(hold), hold.id, NOW_MS)).toEqual(INVALID_STATUS);
  },
);

test('a deleted hold cannot be decided', () => {
  expect(decideHold(buildData(), 'id', 'skipped', NOW_MS)).toEqual({
    ok: false,
    error: 'notFound',
  });
});

test('an extension restarts a cooldown of the same length from now', () => {
  const hold = buildReadyHold({ cooldownHours: 24 });

  expect(extendHold(buildPlusData(hold), hold.id, NOW_MS).value.holds).toMatchObject([
    {
      status: 'waiting',
      createdAt: hold.createdAt,
      cooldownStartedAt: NOW_MS,
      endsAt: NOW_MS + 24 * HOUR_MS,
      extensionsUsed: 1,
    },
  ]);
});

test.each([buildSkippedHold(), buildBoughtHold()])('undo makes a $status hold ready', hold => {
  expect(undoDecision(buildPlusData(hold), hold.id, NOW_MS).value.holds).toMatchObject([
    { status: 'ready', decidedAt: null, endsAt: hold.endsAt },
  ]);
});

test.each([
  [-1, false],
  [0, true],
  [24 * HOUR_MS, true],
  [24 * HOUR_MS + 1, false],
])('undo %i ms after the decision succeeds: %s', (elapsedMs, expectedOk) => {
  const hold = buildSkippedHold({ decidedAt: NOW_MS });

  expect(undoDecision(buildPlusData(hold), hold.id, NOW_MS + elapsedMs).ok).toBe(expectedOk);
});

test('an undecided hold has nothing to undo', () => {
  const hold = buildHold();

  expect(undoDecision(buildPlusData(hold), hold.id, NOW_MS)).toEqual(INVALID_STATUS);
});
