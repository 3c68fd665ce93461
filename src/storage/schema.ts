import * as v from '@badrap/valita';
import type { AppData } from '../domain/appData';
import { DRAFT_FIELDS, PRICE_SOURCES, type HoldDraft } from '../domain/draft/holdDraft';
import { MAX_GOAL_EMOJI_LENGTH, MAX_GOAL_NAME_LENGTH, type Goal } from '../domain/goal/goal';
import { isValidCooldown } from '../domain/hold/cooldown';
import {
  CATEGORIES,
  HOLD_STATUSES,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  type Hold,
} from '../domain/hold/hold';
import type { ExportedData } from '../domain/import/exportedData';
import { isWebUrl, MAX_URL_LENGTH } from '../domain/link/parseLink';
import { isSupportedCurrency } from '../domain/money/currency';
import { isValidAmount } from '../domain/money/minorUnits';
import type { PricePoint } from '../domain/priceCheck/pricePoint';
import { APPEARANCES, type Settings } from '../domain/settings/settings';

export const SCHEMA_VERSION = 1;

/** The largest time that a `Date` can hold. */
const MAX_TIME_MS = 8.64e15;
const MAX_ID_LENGTH = 64;

/** No separator and no leading dot, so the name cannot point outside the photo directory. */
const PHOTO_FILE_NAME = /^[\w-][\w.-]{0,127}$/;

function createEnumSchema<const Value extends string>(values: readonly Value[]): v.Type<Value> {
  return v.union(...values.map(value => v.literal(value))) as v.Type<Value>;
}

function createTextSchema(maxLength: number): v.Type<string> {
  return v.string().assert(text => text.length > 0 && text.length <= maxLength);
}

const id = createTextSchema(MAX_ID_LENGTH);
const time = v.number().assert(timeMs => timeMs >= 0 && timeMs <= MAX_TIME_MS);
// These two have no upper bound: the app increments them, and must still read what it then writes.
const updatedAt = v.number().assert(timeMs => Number.isFinite(timeMs) && timeMs >= 0);
const count = v.number().assert(value => Number.isInteger(value) && value >= 0);
const amount = v.number().assert(value => Number.isSafeInteger(value) && value > 0);
const currency = v.string().assert(isSupportedCurrency);
const cooldownHours = v.number().assert(isValidCooldown);
const category = createEnumSchema(CATEGORIES).nullable();
const imagePath = v
  .string()
  .assert(fileName => PHOTO_FILE_NAME.test(fileName))
  .nullable();

const holdSchema: v.Type<Hold> = v
  .object({
    id,
    title: createTextSchema(MAX_TITLE_LENGTH),
    price: amount,
    currency,
    url: createTextSchema(MAX_URL_LENGTH).assert(isWebUrl).nullable(),
    note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
    category,
    imagePath,
    goalId: id.nullable(),
    cooldownHours,
    createdAt: time,
    updatedAt,
    cooldownStartedAt: time,
    endsAt: time,
    extensionsUsed: count,
    status: createEnumSchema(HOLD_STATUSES),
    decidedAt: time.nullable(),
    priceAlertOn: v.boolean(),
    lastCheckedPrice: amount.nullable(),
    lastCheckedAt: time.nullable(),
    priceCheckFailureCount: count,
    notificationId: v.string().nullable(),
  })
  .assert(hold => isValidAmount(hold.price, hold.currency), { path: ['price'] })
  .assert(
    ({ status, decidedAt }) =>
      (status === 'skipped' || status === 'bought') === (decidedAt !== null),
    { path: ['decidedAt'] },
  );

const pricePointSchema: v.Type<PricePoint> = v.object({
  id,
  holdId: id,
  price: amount,
  checkedAt: time,
});

const goalSchema: v.Type<Goal> = v
  .object({
    id,
    name: createTextSchema(MAX_GOAL_NAME_LENGTH),
    emoji: createTextSchema(MAX_GOAL_EMOJI_LENGTH).nullable(),
    targetMinor: amount,
    currency,
    creditedMinor: count,
    reachedAt: time.nullable(),
    archived: v.boolean(),
    createdAt: time,
    updatedAt,
  })
  .assert(goal => isValidAmount(goal.targetMinor, goal.currency), { path: ['targetMinor'] });

export const preferencesSchema = v.object({
  currency,
  defaultCooldownHours: cooldownHours,
  hourlyPay: v.object({ amountMinor: amount, currency }).nullable(),
  linkAutofillEnabled: v.boolean(),
  notifyOnEnd: v.boolean(),
  notifyPriceDrop: v.boolean(),
  quietHoursEnabled: v.boolean(),
  appearance: createEnumSchema(APPEARANCES),
});

const settingsSchema: v.Type<Settings> = preferencesSchema.extend({
  onboardingDone: v.boolean(),
  isPlus: v.boolean(),
  entitlementCheckedAt: time.nullable(),
  lastExportedAt: time.nullable(),
});

const draftSchema: v.Type<HoldDraft> = v.object({
  id,
  mode: createEnumSchema(['create', 'edit']),
  title: v.string(),
  priceText: v.string(),
  currency,
  urlText: v.string(),
  note: v.string(),
  category,
  imagePath,
  goalId: id.nullable(),
  cooldownHours,
  touchedFields: v.array(createEnumSchema(DRAFT_FIELDS)),
  priceSource: createEnumSchema(PRICE_SOURCES),
  autofillUrl: v.string().nullable(),
  isDeferred: v.boolean(),
});

export const appDataSchema: v.Type<AppData> = v.object({
  holds: v.array(holdSchema),
  pricePoints: v.array(pricePointSchema),
  goals: v.array(goalSchema),
  drafts: v.array(draftSchema),
  settings: settingsSchema,
});

export const exportedDataSchema: v.Type<ExportedData> = v.object({
  exportedAt: time,
  holds: v.array(holdSchema),
  pricePoints: v.array(pricePointSchema),
  goals: v.array(goalSchema),
  settings: preferencesSchema,
});
