import { DAY_MS, HOUR_MS } from '../../src/domain/time/duration';
import {
  buildGoal,
  buildHold,
  buildSkippedHold,
  type DataOverrides,
} from '../../test/support/builders';
import { buildSampleHistory } from '../samples/sampleHistory';
import { buildActiveHolds, buildRecentDecisions } from './scenarioParts';

const LONG_TITLE =
  'Electric standing desk, 55 × 24 inches, height adjustable, with four memory presets, a cable tray and a solid walnut top';
const RECENT_HOLD_COUNT = 7;
const MAX_PRICE = 999_999_999;

function buildFreeScenario(nowMs: number): DataOverrides {
  const trip = buildGoal({ name: 'Lisbon trip', emoji: '✈️', createdAt: nowMs - 20 * DAY_MS });
  return {
    goals: [trip],
    holds: [
      ...buildSampleHistory(6, 12, nowMs),
      ...buildRecentDecisions(nowMs, trip.id),
      ...buildActiveHolds(nowMs, trip.id),
    ],
  };
}

function buildPlusScenario(
  nowMs: number,
  historyHoldCount = 34,
  historyDayCount = 175,
): DataOverrides {
  const createdAt = nowMs - (historyDayCount + 10) * DAY_MS;
  const trip = buildGoal({ name: 'Lisbon trip', emoji: '✈️', createdAt });
  const fund = buildGoal({ name: 'Emergency fund', emoji: '🛟', targetMinor: 100_000, createdAt });
  const lessons = buildGoal({
    name: 'Guitar lessons',
    emoji: '🎸',
    targetMinor: 40_000,
    createdAt,
  });
  const history = buildSampleHistory(historyHoldCount, historyDayCount, nowMs).map(
    (hold, index) => ({
      ...hold,
      goalId: [fund.id, lessons.id, null][index % 3] ?? null,
    }),
  );
  const watched = {
    id: 'watched-headphones',
    priceAlertOn: true,
    lastCheckedPrice: 21_900,
    lastCheckedAt: nowMs - 2 * HOUR_MS,
  };
  return {
    settings: { isPlus: true, hourlyPay: { amountMinor: 2100, currency: 'USD' } },
    goals: [trip, fund, lessons],
    holds: [
      ...history,
      ...buildRecentDecisions(nowMs, trip.id),
      ...buildActiveHolds(nowMs, trip.id, watched),
    ],
    pricePoints: [
      { id: 'first-drop', holdId: watched.id, price: 23_900, checkedAt: nowMs - 27 * HOUR_MS },
      { id: 'second-drop', holdId: watched.id, price: 21_900, checkedAt: nowMs - 14 * HOUR_MS },
    ],
  };
}

/** The Plus scenario with four years of history, and `holdCount` holds in all. */
export function buildLargeScenario(nowMs: number, holdCount: number): DataOverrides {
  return buildPlusScenario(nowMs, holdCount - RECENT_HOLD_COUNT, 4 * 365);
}

/** Nine active holds and three goals on the free tier. */
function buildExpiredScenario(nowMs: number): DataOverrides {
  const { holds = [], ...plusScenario } = buildPlusScenario(nowMs);
  const extraHolds = ['Camping stove', 'Silk scarf', 'Chess set', 'Yoga mat', 'Record player'].map(
    (title, index) =>
      buildHold({
        title,
        price: 4500 + index * 1750,
        cooldownHours: 168,
        extensionsUsed: 1,
        endsAt: nowMs + (index - 1) * 2 * DAY_MS - HOUR_MS,
      }),
  );
  return {
    ...plusScenario,
    settings: { defaultCooldownHours: 168 },
    holds: [...holds, ...extraHolds],
  };
}

/** The longest titles, the largest amounts, three currencies and a missing photo. */
function buildEdgeCaseScenario(nowMs: number): DataOverrides {
  const goal = buildGoal({
    name: 'A small house by the sea with a garden and a boat of its own',
    targetMinor: MAX_PRICE,
    createdAt: nowMs - 90 * DAY_MS,
  });
  const largest = { title: LONG_TITLE, price: MAX_PRICE, goalId: goal.id };
  return {
    settings: { isPlus: true, hourlyPay: { amountMinor: 2100, currency: 'USD' } },
    goals: [goal],
    holds: [
      buildSkippedHold({ ...largest, goalId: null, decidedAt: nowMs - HOUR_MS }),
      buildSkippedHold({
        title: 'Sailboat',
        price: 450_000_000,
        goalId: goal.id,
        decidedAt: nowMs - 40 * DAY_MS,
      }),
      buildSkippedHold({
        title: 'Füllfederhalter',
        price: 12_950,
        currency: 'EUR',
        decidedAt: nowMs - 2 * DAY_MS,
      }),
      buildSkippedHold({
        title: '南部鉄器の急須',
        price: 8800,
        currency: 'JPY',
        decidedAt: nowMs - 2 * DAY_MS,
      }),
      buildHold({ ...largest, endsAt: nowMs - 2 * HOUR_MS }),
      buildHold({
        title: 'Café chair',
        currency: 'EUR',
        goalId: goal.id,
        imagePath: 'missing.jpg',
        endsAt: nowMs - HOUR_MS,
      }),
      buildHold({
        ...largest,
        url: 'https://furniture.example/desk',
        note: 'Measure the alcove first. '.repeat(19).trim(),
        priceAlertOn: true,
        lastCheckedAt: nowMs - HOUR_MS,
        priceCheckFailureCount: 3,
        cooldownHours: 720,
        endsAt: nowMs + 600 * HOUR_MS,
      }),
    ],
  };
}

/** A scenario returns the stored data, or null for an app that has never run. */
export const SCENARIOS = {
  'first-run': () => null,
  'no-holds': () => ({}),
  free: buildFreeScenario,
  plus: nowMs => buildPlusScenario(nowMs),
  'plus-expired': buildExpiredScenario,
  'large-dataset': nowMs => buildLargeScenario(nowMs, 3000),
  'edge-cases': buildEdgeCaseScenario,
} satisfies Record<string, (nowMs: number) => DataOverrides | null>;

export type ScenarioName = keyof typeof SCENARIOS;
