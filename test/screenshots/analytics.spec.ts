import type { Page } from '@playwright/test';
import { DAY_MS } from '../../src/domain/time/duration';
import {
  callControl,
  fillNewHold,
  openTab,
  pressButtons,
  pressControl,
  setDeviceState,
} from '../support/previewPage';
import { defineScreenshot } from './defineScreenshot';

const plus = { scenario: 'plus' };
const edgeCases = { scenario: 'edge-cases' };
const largeDataset = { scenario: 'large-dataset' };
const noHolds = { scenario: 'no-holds' };
const largeText = { textScale: '2' };

type Step = (page: Page) => Promise<unknown>;

const openAnalytics: Step = page => pressControl(page, 'tab', /^Analytics/);
const activatePlus: Step = page => callControl(page, 'setPlusActive', true);
const showWeeks: Step = page => openTab(page, 'By week');
const showEarlier: Step = page => pressButtons(page, /^Earlier/);

function selectOption(name: string | RegExp): Step {
  return page => pressControl(page, 'radio', name);
}

function scrollToText(text: string): Step {
  return page =>
    page.getByText(text, { exact: true }).evaluate(element => {
      element.scrollIntoView();
      new ResizeObserver(() => element.scrollIntoView()).observe(document.body);
    });
}

function decideFirstHold(choice: string): Step {
  return async page => {
    await fillNewHold(page, 'Desk lamp', '39');
    await pressButtons(page, 'Save');
    await page.getByRole('button', { name: /^Desk lamp/ }).waitFor();
    await callControl(page, 'advanceClock', 3 * DAY_MS);
    await pressButtons(page, 'Decide on Desk lamp', choice, 'Done');
    await openAnalytics(page);
  };
}

function defineAnalyticsScreenshot(name: string, options, ...steps: Step[]) {
  defineScreenshot(`analytics-${name}`, options, async page => {
    for (const runStep of [openAnalytics, ...steps]) {
      await runStep(page);
    }
  });
}

defineAnalyticsScreenshot('month', plus);
defineAnalyticsScreenshot('month-cards', plus, scrollToText('Aug 2026 – Jan 2027'));
defineAnalyticsScreenshot('month-end', plus, scrollToText('Night'));
defineAnalyticsScreenshot('lower-period', plus, selectOption(/, −\$/));
defineAnalyticsScreenshot('week', plus, showWeeks);
defineAnalyticsScreenshot('running-total', plus, selectOption('Running total'));
defineAnalyticsScreenshot(
  'no-decisions-in-range',
  plus,
  showWeeks,
  page => setDeviceState(page, { scheduledNotifications: [] }),
  page => callControl(page, 'advanceClock', 60 * DAY_MS),
);

defineAnalyticsScreenshot('locked', { scenario: 'free' });
defineAnalyticsScreenshot('empty', noHolds, activatePlus);
defineAnalyticsScreenshot('one-skip', noHolds, activatePlus, decideFirstHold('Skip it'));
defineAnalyticsScreenshot('only-bought', noHolds, activatePlus, decideFirstHold('Buy it'));

defineAnalyticsScreenshot('years', largeDataset, showEarlier, showEarlier);
defineAnalyticsScreenshot('years-end', largeDataset, scrollToText('Biggest skip'));
defineAnalyticsScreenshot('largest-amounts', edgeCases);
defineAnalyticsScreenshot('largest-amounts-end', edgeCases, scrollToText('Skip rate'));
defineAnalyticsScreenshot(
  'de-DE',
  { ...edgeCases, locale: 'de-DE' },
  selectOption('EUR'),
  showWeeks,
);
defineAnalyticsScreenshot(
  'ja-JP',
  { ...edgeCases, locale: 'ja-JP' },
  selectOption('JPY'),
  showWeeks,
);

defineAnalyticsScreenshot('large-text', { ...plus, ...largeText }, showWeeks);
defineAnalyticsScreenshot('large-text-cards', { ...plus, ...largeText }, scrollToText('Skip rate'));
defineAnalyticsScreenshot('large-text-end', { ...plus, ...largeText }, scrollToText('Night'));
defineAnalyticsScreenshot('large-text-locked', { scenario: 'free', ...largeText });
