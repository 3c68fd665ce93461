import { buildData, buildGoal, buildHold, buildSkippedHold } from '../../../test/support/builders';
import { buildDraft } from '../../../test/support/drafts';
import { createEditDraft } from './createDraft';
import { getPendingDraft } from './pendingDraft';

const PAYLOADS = [
  { id: 'first', receivedAt: 1, text: 'Desk lamp 39,00 € https://lights.example/lamp' },
  { id: 'second', receivedAt: 2, text: 'Garden chair' },
];

function getDraftFor(data) {
  return getPendingDraft(buildData(data), PAYLOADS, 'en-US');
}

test('puts an interrupted draft before every share', () => {
  expect(getDraftFor({ drafts: [buildDraft()] })).toEqual(buildDraft());
});

test('takes the oldest share when the only draft is deferred', () => {
  expect(getDraftFor({ drafts: [buildDraft({ isDeferred: true })] }).id).toBe('first');
});

test('skips a share whose draft is deferred', () => {
  expect(getDraftFor({ drafts: [buildDraft({ id: 'first', isDeferred: true })] }).id).toBe(
    'second',
  );
});

test('skips a share that already is a hold', () => {
  expect(getDraftFor({ holds: [buildHold({ id: 'first' })] }).id).toBe('second');
});

test('does not reopen the edit of a hold that has been decided', () => {
  const hold = buildSkippedHold();

  expect(getDraftFor({ holds: [hold], drafts: [createEditDraft(hold, 'en-US')] }).id).toBe('first');
});

test('preselects a goal in the currency of the shared price', () => {
  const euroGoal = buildGoal({ currency: 'EUR' });

  expect(getDraftFor({ goals: [euroGoal, buildGoal()] }).goalId).toBe(euroGoal.id);
});
