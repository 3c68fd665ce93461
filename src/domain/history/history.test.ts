import {
  buildBoughtHold,
  buildReadyHold,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import { filterHistory, groupHistoryByDay } from './history';

const MIDNIGHT_MS = new Date(2027, 0, 9).getTime();
const HOLDS = [
  buildSkippedHold({ title: 'Lamp', decidedAt: MIDNIGHT_MS, category: 'home' }),
  buildSkippedHold({ title: 'Café table', decidedAt: MIDNIGHT_MS - 1, category: 'home' }),
  buildBoughtHold({
    title: 'Shoes',
    decidedAt: NOW_MS,
    note: 'For the marathon',
    url: 'https://www.fleetfeet.example/products/7',
  }),
  buildReadyHold({ title: 'Satchel' }),
];

const listTitles = days => days.map(day => day.holds.map(hold => hold.title));

function filterTitles(filter) {
  return listTitles(
    filterHistory(groupHistoryByDay(HOLDS), { decision: 'all', query: '', ...filter }),
  );
}

test('groups decided holds by local day, latest first', () => {
  const days = groupHistoryByDay(HOLDS);

  expect(listTitles(days)).toEqual([['Shoes', 'Lamp'], ['Café table']]);
  expect(days.map(day => day.startMs)).toEqual([MIDNIGHT_MS, new Date(2027, 0, 8).getTime()]);
});

test.each([
  [{ decision: 'skipped' }, [['Lamp'], ['Café table']]],
  [{ decision: 'bought' }, [['Shoes']]],
  [{ query: 'CAFE ' }, [['Café table']]],
  [{ query: 'marathon' }, [['Shoes']]],
  [{ query: 'marathon', decision: 'skipped' }, []],
  [{ query: 'Home' }, [['Lamp'], ['Café table']]],
  [{ query: 'Fleet Feet' }, [['Shoes']]],
  [{ query: 'products' }, []],
  [{ query: 'https' }, []],
  [{ query: 'undefined' }, []],
  [{ query: 'null' }, []],
])('filters by %j and omits empty days', (filter, expectedTitles) => {
  expect(filterTitles(filter)).toEqual(expectedTitles);
});

test.each([
  [{}, [['Lamp'], ['Café table']]],
  [{ startMs: MIDNIGHT_MS }, [['Lamp']]],
  [{ endMs: MIDNIGHT_MS }, [['Café table']]],
  [{ currency: 'EUR' }, []],
])('filters by a category with %j', (overrides, expectedTitles) => {
  const categoryFilter = {
    category: 'home',
    currency: 'USD',
    startMs: 0,
    endMs: Infinity,
    ...overrides,
  };

  expect(filterTitles({ categoryFilter })).toEqual(expectedTitles);
});
