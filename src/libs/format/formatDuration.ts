import moment from 'moment';
import { convertToCooldownInput } from '../../domain/hold/cooldownInput';
import { MINUTE_MS } from '../../domain/time/duration';
import { i18n } from '../i18n/i18n';

/** Returns `2d 14h left`. Minutes round up, so a new hold reads `3d left` and none reads `0m`. */
export function formatCountdown(remainingMs: number): string {
  const minuteCount = Math.max(1, Math.ceil(remainingMs / MINUTE_MS));
  return i18n.t('time.left', { duration: formatMinutes(minuteCount, 2) });
}

/** Returns `1h ago`, or `just now` within the first minute. */
export function formatElapsedTime(elapsedMs: number): string {
  const minuteCount = Math.floor(elapsedMs / MINUTE_MS);
  return minuteCount < 1
    ? i18n.t('time.justNow')
    : i18n.t('time.ago', { duration: formatMinutes(minuteCount, 1) });
}

/** Returns `72 hours` or `7 days`. */
export function formatCooldown(cooldownHours: number): string {
  const { text, unit } = convertToCooldownInput(cooldownHours);
  return i18n.t(`time.${unit}`, { count: Number(text) });
}

function formatMinutes(minuteCount: number, maxUnitCount: number): string {
  const duration = moment.duration(minuteCount, 'minutes');
  const units = [
    { key: 'time.shortDays', value: Math.floor(duration.asDays()) },
    { key: 'time.shortHours', value: duration.hours() },
    { key: 'time.shortMinutes', value: duration.minutes() },
  ] as const;
  const firstIndex = units.findIndex(unit => unit.value > 0);
  return units
    .slice(firstIndex, firstIndex + maxUnitCount)
    .filter(unit => unit.value > 0)
    .map(({ key, value }) => i18n.t(key, { value }))
    .join(' ');
}
