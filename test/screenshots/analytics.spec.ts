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
import { scrollToText } from './pageLayout';
import {
  EDGE_CASES,
  FREE,
  FREE_LARGE_TEXT,
  LARGE_DATASET,
  NO_HOLDS,
  PLUS,
  PLUS_LARGE_TEXT,
} from './screenshotOptions';

type Step = (page: Page) => Promise<unknown>;

const openAnalytics: Step = page => pressControl(page, 'tab', /^Analytics/);
const activatePlus: Step = page => callControl(page, 'setPlusActive', true);
const showWeeks: Step = page => openTab(page, 'By week');
const showEarlier: Step = page => pressButtons(page, /^Earlier/);

function selectOption(name: string | RegExp): Step {
  return page => pressControl(page, 'radio', name);
}

function showText(text: string): Step {
  return page => scrollToText(page, text);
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

defineAnalyticsScreenshot('month', PLUS);
defineAnalyticsScreenshot('month-cards', PLUS, showText('Aug 2026 – Jan 2027'));
defineAnalyticsScreenshot('month-end', PLUS, showText('Night'));
defineAnalyticsScreenshot('lower-period', PLUS, selectOption(/, −\$/));
defineAnalyticsScreenshot('week', PLUS, showWeeks);
defineAnalyticsScreenshot('running-total', PLUS, selectOption('Running total'));
defineAnalyticsScreenshot(
  'no-decisions-in-range',
  PLUS,
  showWeeks,
  page => setDeviceState(page, { scheduledNotifications: [] }),
  page => callControl(page, 'advanceClock', 60 * DAY_MS),
);

defineAnalyticsScreenshot('locked', FREE);
defineAnalyticsScreenshot('empty', NO_HOLDS, activatePlus);
defineAnalyticsScreenshot('one-skip', NO_HOLDS, activatePlus, decideFirstHold('Skip it'));
defineAnalyticsScreenshot('only-bought', NO_HOLDS, activatePlus, decideFirstHold('Buy it'));

defineAnalyticsScreenshot('years', LARGE_DATASET, showEarlier, showEarlier);
defineAnalyticsScreenshot('category-in-history', LARGE_DATASET, showEarlier, page =>
  pressButtons(page, /^Clothes/),
);
defineAnalyticsScreenshot('years-end', LARGE_DATASET, showText('Biggest skip'));
defineAnalyticsScreenshot('largest-amounts', EDGE_CASES);
defineAnalyticsScreenshot('largest-amounts-end', EDGE_CASES, showText('Skip rate'));
defineAnalyticsScreenshot(
  'de-DE',
  { ...EDGE_CASES, locale: 'de-DE' },
  selectOption('EUR'),
  showWeeks,
);
defineAnalyticsScreenshot(
  'ja-JP',
  { ...EDGE_CASES, locale: 'ja-JP' },
  selectOption('JPY'),
  showWeeks,
);

defineAnalyticsScreenshot('large-text', PLUS_LARGE_TEXT, showWeeks);
defineAnalyticsScreenshot('large-text-cards', PLUS_LARGE_TEXT, showText('Skip rate'));
defineAnalyticsScreenshot('large-text-end', PLUS_LARGE_TEXT, showText('Night'));
defineAnalyticsScreenshot('large-text-locked', FREE_LARGE_TEXT);
