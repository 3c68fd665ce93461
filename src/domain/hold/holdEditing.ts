import type { AppData, DataChange } from '../appData';
import { findById, removeById, removeMatching } from '../records';
import { createFailure, createSuccess } from '../result';
import type { Settings } from '../settings/settings';
import { canAddHold, getAllowedCooldownHours, getTier } from '../tier/tierRules';
import { changeHold } from './changeHold';
import { createCooldown } from './cooldown';
import type { Hold, HoldInput } from './hold';
import { isActiveHold } from './holdStatus';

const INITIAL_PRICE_CHECK_FIELDS = {
  lastCheckedPrice: null,
  lastCheckedAt: null,
  priceCheckFailureCount: 0,
};

/** Does nothing when `id` exists, so a double tap or a replayed share creates one hold. */
export function createHold(data: AppData, id: string, input: HoldInput, nowMs: number): DataChange {
  if (findById(data.holds, id) !== null) {
    return createSuccess(data);
  }
  if (!canAddHold(data)) {
    return createFailure('holdLimit');
  }
  const hold: Hold = {
    id,
    ...input,
    ...createCooldown(id, getAllowedCooldownHours(data.settings, input.cooldownHours), nowMs),
    ...INITIAL_PRICE_CHECK_FIELDS,
    createdAt: nowMs,
    updatedAt: nowMs,
    extensionsUsed: 0,
    status: 'waiting',
    decidedAt: null,
    priceAlertOn: shouldStartPriceAlert(input, data.settings),
  };
  return createSuccess({ ...data, holds: data.holds.concat(hold) });
}

export function canEditCooldown(hold: Hold, settings: Settings): boolean {
  return hold.status === 'waiting' && getTier(settings).hasCustomCooldowns;
}

export function editHold(data: AppData, id: string, input: HoldInput, nowMs: number): DataChange {
  const hold = findById(data.holds, id);
  if (hold === null) {
    return createFailure('notFound');
  }
  if (!isActiveHold(hold)) {
    return createFailure('invalidStatus');
  }
  const { cooldownHours, ...fields } = input;
  const hasNewCooldown =
    cooldownHours !== hold.cooldownHours && canEditCooldown(hold, data.settings);
  const hasNewPriceSource = input.url !== hold.url || input.currency !== hold.currency;
  const isLinkedBeforeAndAfter = hold.url !== null && input.url !== null;
  const { pricePoints } = hasNewPriceSource ? deletePricePoints(data, id) : data;
  const drafts = removeById(data.drafts, id);

  return changeHold({ ...data, pricePoints, drafts }, id, nowMs, () =>
    createSuccess({
      ...fields,
      ...(hasNewCooldown && createCooldown(id, cooldownHours, nowMs, hold.cooldownStartedAt)),
      ...(hasNewPriceSource && INITIAL_PRICE_CHECK_FIELDS),
      priceAlertOn: isLinkedBeforeAndAfter
        ? hold.priceAlertOn
        : shouldStartPriceAlert(input, data.settings),
    }),
  );
}

export function deleteHold(data: AppData, id: string): DataChange {
  return createSuccess({ ...deletePricePoints(data, id), holds: removeById(data.holds, id) });
}

function shouldStartPriceAlert(input: HoldInput, settings: Settings): boolean {
  return input.url !== null && getTier(settings).hasPriceAlerts;
}

function deletePricePoints(data: AppData, holdId: string): AppData {
  const pricePoints = removeMatching(data.pricePoints, point => point.holdId === holdId);
  return { ...data, pricePoints };
}
