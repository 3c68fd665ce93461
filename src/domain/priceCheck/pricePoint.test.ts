import { buildHold } from '../../../test/support/builders';
import { listPriceHistory } from './pricePoint';

const hold = buildHold({ price: 100, createdAt: 0 });

const buildPoint = (price, checkedAt, holdId = hold.id) => ({
  id: `${checkedAt}`,
  holdId,
  price,
  checkedAt,
});

test('lists the saved price, then the changes of this hold in time order', () => {
  const points = [buildPoint(85, 20), buildPoint(80, 10), buildPoint(5, 15, 'other')];

  expect(
    listPriceHistory({ ...hold, lastCheckedAt: 20, lastCheckedPrice: 85 }, points),
  ).toMatchObject([
    { price: 100, checkedAt: 0 },
    { price: 80, checkedAt: 10 },
    { price: 85, checkedAt: 20 },
  ]);
});

test('extends an unchanged price to the latest check', () => {
  const history = listPriceHistory({ ...hold, lastCheckedAt: 30, lastCheckedPrice: 80 }, [
    buildPoint(80, 10),
  ]);

  expect(history.at(-1)).toEqual({ price: 80, checkedAt: 30 });
});

test('ends at the checked price after the saved price was edited', () => {
  expect(
    listPriceHistory({ ...hold, price: 120, lastCheckedAt: 30, lastCheckedPrice: 100 }, []),
  ).toEqual([
    { price: 120, checkedAt: 0 },
    { price: 100, checkedAt: 30 },
  ]);
});

test('does not extend the price to a failed check', () => {
  const failedHold = {
    ...hold,
    lastCheckedAt: 30,
    lastCheckedPrice: 80,
    priceCheckFailureCount: 1,
  };

  const history = listPriceHistory(failedHold, [buildPoint(80, 10)]);

  expect(history.at(-1)).toMatchObject({ price: 80, checkedAt: 10 });
});
