import { normalizeNumericText } from '../money/normalizeNumericText';
import { HOURS_PER_DAY } from '../time/duration';
import { DEFAULT_COOLDOWN_HOURS, isValidCooldown } from './cooldown';

interface CooldownInput {
  text: string;
  unit: 'hours' | 'days';
}

/** Uses hours up to the default of 72, and days for whole days above it. */
export function convertToCooldownInput(cooldownHours: number): CooldownInput {
  return cooldownHours > DEFAULT_COOLDOWN_HOURS && cooldownHours % HOURS_PER_DAY === 0
    ? { text: String(cooldownHours / HOURS_PER_DAY), unit: 'days' }
    : { text: String(cooldownHours), unit: 'hours' };
}

/** Returns the length in hours, or null when it is not a whole number of hours in range. */
export function parseCooldownInput({ text, unit }: CooldownInput): number | null {
  const numberText = normalizeNumericText(text).replace(',', '.');
  const cooldownHours = Number(numberText) * (unit === 'days' ? HOURS_PER_DAY : 1);
  return /^[\d.]+$/.test(numberText) && isValidCooldown(cooldownHours) ? cooldownHours : null;
}
