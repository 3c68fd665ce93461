import { HOUR_MS } from '../time/duration';
import type { Hold } from './hold';

export const DEFAULT_COOLDOWN_HOURS = 72;
const MIN_COOLDOWN_HOURS = 1;
const MAX_COOLDOWN_HOURS = 720;

type Cooldown = Pick<Hold, 'cooldownHours' | 'cooldownStartedAt' | 'endsAt' | 'notificationId'>;

export function isValidCooldown(cooldownHours: number): boolean {
  return (
    Number.isInteger(cooldownHours) &&
    cooldownHours >= MIN_COOLDOWN_HOURS &&
    cooldownHours <= MAX_COOLDOWN_HOURS
  );
}

/** The id changes with `endsAt`, so a reminder of an earlier cooldown is recognized as stale. */
export function getReminderId({ id, endsAt }: Pick<Hold, 'id' | 'endsAt'>): string {
  return `cooldown-end:${id}:${endsAt}`;
}

/** A shortened cooldown ends no earlier than `nowMs`. */
export function getCooldownEnd(startMs: number, cooldownHours: number, nowMs: number): number {
  return Math.max(nowMs, startMs + cooldownHours * HOUR_MS);
}

export function createCooldown(
  holdId: string,
  cooldownHours: number,
  nowMs: number,
  cooldownStartedAt: number = nowMs,
): Cooldown {
  if (!isValidCooldown(cooldownHours)) {
    throw new RangeError(
      `cooldownHours must be an integer between ${MIN_COOLDOWN_HOURS} and ${MAX_COOLDOWN_HOURS}, received ${cooldownHours}`,
    );
  }
  const endsAt = getCooldownEnd(cooldownStartedAt, cooldownHours, nowMs);
  const notificationId = getReminderId({ id: holdId, endsAt });
  return { cooldownHours, cooldownStartedAt, endsAt, notificationId };
}

/** Returns the elapsed fraction of the cooldown, from 0 to 1. */
export function getCooldownProgress({ cooldownStartedAt, endsAt }: Hold, nowMs: number): number {
  if (nowMs >= endsAt) {
    return 1;
  }
  return Math.max(0, (nowMs - cooldownStartedAt) / (endsAt - cooldownStartedAt));
}
