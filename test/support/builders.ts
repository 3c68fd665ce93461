import { createEmptyData, type AppData } from '../../src/domain/appData';
import type { Goal } from '../../src/domain/goal/goal';
import { getReminderId } from '../../src/domain/hold/cooldown';
import type { Decision, Hold, HoldInput } from '../../src/domain/hold/hold';
import { reconcileData } from '../../src/domain/reconcileData';
import type { Settings } from '../../src/domain/settings/settings';
import { HOUR_MS } from '../../src/domain/time/duration';

/** Saturday, January 9, 2027 at 09:41 in the local time zone. */
export const NOW_MS = new Date(2027, 0, 9, 9, 41).getTime();

let idCount = 0;

function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildHoldInput(overrides: Partial<HoldInput> = {}): HoldInput {
  return {
    title: 'Desk lamp',
    price: 3900,
    currency: 'USD',
    url: null,
    note: null,
    category: null,
    imagePath: null,
    goalId: null,
    cooldownHours: 72,
    ...overrides,
  };
}

/** A waiting hold created at `NOW_MS`, or one cooldown before the given `endsAt`. */
export function buildHold(overrides: Partial<Hold> = {}): Hold {
  const input = buildHoldInput();
  const id = overrides.id ?? createId();
  const cooldownMs = (overrides.cooldownHours ?? input.cooldownHours) * HOUR_MS;
  const endsAt = overrides.endsAt ?? (overrides.createdAt ?? NOW_MS) + cooldownMs;
  const startMs = endsAt - cooldownMs;
  return {
    id,
    ...input,
    createdAt: startMs,
    updatedAt: startMs,
    cooldownStartedAt: startMs,
    endsAt,
    extensionsUsed: 0,
    status: 'waiting',
    decidedAt: null,
    priceAlertOn: false,
    lastCheckedPrice: null,
    lastCheckedAt: null,
    priceCheckFailureCount: 0,
    notificationId: getReminderId({ id, endsAt }),
    ...overrides,
  };
}

export function buildReadyHold(overrides: Partial<Hold> = {}): Hold {
  return buildHold({ status: 'ready', endsAt: NOW_MS - HOUR_MS, ...overrides });
}

function buildDecidedHold(status: Decision, overrides: Partial<Hold>): Hold {
  const decidedAt = overrides.decidedAt ?? NOW_MS - HOUR_MS;
  return buildHold({
    status,
    decidedAt,
    updatedAt: decidedAt,
    endsAt: decidedAt,
    notificationId: null,
    ...overrides,
  });
}

/** Skipped an hour before `NOW_MS`, unless `decidedAt` is given. */
export function buildSkippedHold(overrides: Partial<Hold> = {}): Hold {
  return buildDecidedHold('skipped', overrides);
}

export function buildBoughtHold(overrides: Partial<Hold> = {}): Hold {
  return buildDecidedHold('bought', overrides);
}

export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  const createdAt = overrides.createdAt ?? NOW_MS - 1000 * HOUR_MS;
  return {
    id: createId(),
    name: 'Trip',
    emoji: null,
    targetMinor: 50_000,
    currency: 'USD',
    creditedMinor: 0,
    reachedAt: null,
    archived: false,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export interface DataOverrides extends Partial<Omit<AppData, 'settings'>> {
  settings?: Partial<Settings>;
}

/** The data of an onboarded user, with statuses and goal credit consistent at `nowMs`. */
export function buildData(
  { settings, ...collections }: DataOverrides = {},
  nowMs = NOW_MS,
): AppData {
  const emptyData = createEmptyData('USD');
  const data = {
    ...emptyData,
    ...collections,
    settings: { ...emptyData.settings, onboardingDone: true, ...settings },
  };
  return reconcileData(data, nowMs);
}
