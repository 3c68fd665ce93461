import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildBoughtHold,
  buildHold,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import { renderApp, simulateEvent } from '../../../test/support/renderApp';
import { fillField, openTab, pressButton } from '../../../test/support/userActions';
import { DAY_MS } from '../../domain/time/duration';

const DECIDED_HOLDS = [
  buildBoughtHold({ title: 'Café chair', decidedAt: NOW_MS - 3 * DAY_MS }),
  buildSkippedHold({ title: 'Desk lamp', note: 'For the study' }),
];

async function renderHistory(holds = DECIDED_HOLDS) {
  const app = await renderApp({ holds });
  await openTab('History');
  return app;
}

function listRowTitles() {
  return screen
    .queryAllByRole('button', { name: /\$39\.00/ })
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

test('is empty until the first decision', async () => {
  await renderHistory([buildHold()]);

  expect(screen.getByText('No decisions yet')).toBeVisible();
});

test('groups decisions by day, latest first', async () => {
  await renderHistory();

  const headings = screen.getAllByRole('heading').map(heading => heading.props.children);

  expect(headings).toEqual(['History', 'Today', 'Wednesday, Jan 6']);
});

test.each([
  ['All', ['Desk lamp', 'Café chair']],
  ['Skipped', ['Desk lamp']],
  ['Bought', ['Café chair']],
])('lists the right entries under %s', async (tabName, expectedTitles) => {
  await renderHistory();
  // A row's caption can have the same text as a tab.
  const [tab] = screen.getAllByText(tabName);

  await simulateEvent(() => fireEvent.press(tab));

  expect(listRowTitles()).toEqual(expectedTitles);
});

test.each([
  [' CAFE ', 'Café chair'],
  ['study', 'Desk lamp'],
])('finds "%s" in titles and notes', async (query, expectedTitle) => {
  await renderHistory();

  await fillField('Search', query);

  expect(listRowTitles()).toEqual([expectedTitle]);
});

test('offers to clear a search that finds nothing', async () => {
  await renderHistory();
  await fillField('Search', 'piano');

  await pressButton('Show everything');

  expect(listRowTitles()).toHaveLength(2);
});

test('withdraws Undo after 24 hours', async () => {
  const { controls } = await renderHistory();
  const undoButton = screen.getByRole('button', { name: 'Undo Desk lamp' });

  await simulateEvent(() => controls.advanceClock(DAY_MS));

  expect(undoButton).not.toBeOnTheScreen();
});

test('warns that deleting a skip lowers Money Saved', async () => {
  await renderHistory();

  await pressButton(/^Desk lamp/);
  await pressButton('Delete');

  expect(screen.getByText(/\$39\.00 comes off your Money Saved/)).toBeVisible();
});

test('removes a deleted skip from Money Saved', async () => {
  await renderHistory();

  await pressButton(/^Desk lamp/);
  await pressButton('Delete');
  await pressButton('Delete item');
  await openTab('Home');

  expect(screen.getByLabelText('Money Saved: $0.00')).toBeVisible();
});
