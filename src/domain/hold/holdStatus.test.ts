import {
  buildHold,
  buildReadyHold,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import { listHoldsByStatus, refreshHoldStatuses } from './holdStatus';

test('a hold turns ready exactly at endsAt', () => {
  const holds = [buildHold({ endsAt: NOW_MS })];

  expect(refreshHoldStatuses(holds, NOW_MS - 1)).toBe(holds);
  expect(refreshHoldStatuses(holds, NOW_MS)).toEqual([{ ...holds[0], status: 'ready' }]);
});

test('a ready hold waits again when the clock is set back', () => {
  const hold = buildReadyHold();

  expect(refreshHoldStatuses([hold], hold.endsAt - 1)).toEqual([{ ...hold, status: 'waiting' }]);
});

test('a decided hold stays decided when the clock is set back', () => {
  const holds = [buildSkippedHold()];

  expect(refreshHoldStatuses(holds, 0)).toBe(holds);
});

test('lists the holds of one status by time left', () => {
  const [laterHold, earlierHold] = [2, 1].map(offset => buildHold({ endsAt: NOW_MS + offset }));

  expect(listHoldsByStatus([laterHold, buildReadyHold(), earlierHold], 'waiting')).toEqual([
    earlierHold,
    laterHold,
  ]);
});
