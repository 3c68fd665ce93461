import { buildHold } from '../../../test/support/builders';
import { getWorkTime } from './workTime';

const HOURLY_PAY = { amountMinor: 2000, currency: 'USD' };

test.each([
  [1, 1, 'minutes'],
  [1000, 30, 'minutes'],
  [1999, 1, 'hours'],
  [24_900, 12, 'hours'],
])('a price of %i at a pay of 2000 is %i %s', (price, count, unit) => {
  expect(getWorkTime(buildHold({ price }), HOURLY_PAY)).toEqual({ count, unit });
});

test.each([null, HOURLY_PAY])('a EUR price has no work time with the pay %j', hourlyPay => {
  expect(getWorkTime(buildHold({ currency: 'EUR' }), hourlyPay)).toBeNull();
});
