import {
  buildData,
  buildGoal,
  buildHold,
  buildSkippedHold,
  NOW_MS,
} from '../../test/support/builders';
import { reconcileData } from './reconcileData';

const goal = buildGoal();
const endedHold = buildHold({ endsAt: NOW_MS, goalId: 'deleted' });
const skippedHold = buildSkippedHold({ price: 12_000, goalId: goal.id });
const inconsistentData = { ...buildData(), holds: [endedHold, skippedHold], goals: [goal] };

test('derives statuses, goal references and credit without changing updatedAt', () => {
  expect(reconcileData(inconsistentData, NOW_MS)).toMatchObject({
    holds: [{ ...endedHold, status: 'ready', goalId: null }, skippedHold],
    goals: [{ ...goal, creditedMinor: 12_000 }],
  });
});

test('keeps the identity of consistent collections, so that they are not written again', () => {
  const data = reconcileData(inconsistentData, NOW_MS);

  const reconciledData = reconcileData(data, NOW_MS);

  expect(Object.keys(data).filter(name => reconciledData[name] !== data[name])).toEqual([]);
});
