import type { AppData } from '../appData';
import { DEFAULT_COOLDOWN_HOURS } from '../hold/cooldown';
import type { Hold } from '../hold/hold';
import { isActiveHold } from '../hold/holdStatus';
import type { Settings } from '../settings/settings';

export interface Tier {
  maxActiveHolds: number;
  maxGoals: number;
  maxExtensions: number;
  hasCustomCooldowns: boolean;
  hasPriceAlerts: boolean;
  hasAnalytics: boolean;
  hasWidget: boolean;
  hasAds: boolean;
}

export const FREE_TIER: Tier = {
  maxActiveHolds: 5,
  maxGoals: 1,
  maxExtensions: 1,
  hasCustomCooldowns: false,
  hasPriceAlerts: false,
  hasAnalytics: false,
  hasWidget: false,
  hasAds: true,
};

const PLUS_TIER: Tier = {
  maxActiveHolds: Infinity,
  maxGoals: Infinity,
  maxExtensions: Infinity,
  hasCustomCooldowns: true,
  hasPriceAlerts: true,
  hasAnalytics: true,
  hasWidget: true,
  hasAds: false,
};

export function getTier(settings: Settings): Tier {
  return settings.isPlus ? PLUS_TIER : FREE_TIER;
}

/** Returns how many more holds can be created: `Infinity` on Plus. */
export function getRemainingHoldCount({ holds, settings }: AppData): number {
  return Math.max(0, getTier(settings).maxActiveHolds - holds.filter(isActiveHold).length);
}

export function canAddHold(data: AppData): boolean {
  return getRemainingHoldCount(data) > 0;
}

export function canAddGoal({ goals, settings }: AppData): boolean {
  return goals.filter(goal => !goal.archived).length < getTier(settings).maxGoals;
}

export function canExtendHold(hold: Hold, settings: Settings): boolean {
  return hold.extensionsUsed < getTier(settings).maxExtensions;
}

/** Returns the length of a cooldown that starts now. */
export function getAllowedCooldownHours(settings: Settings, requestedHours: number): number {
  return getTier(settings).hasCustomCooldowns ? requestedHours : DEFAULT_COOLDOWN_HOURS;
}
