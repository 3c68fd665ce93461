import type { AppData } from '../appData';
import { listHoldsByStatus } from '../hold/holdStatus';
import { sumSavings } from '../hold/savings';
import { formatAmountParts } from '../money/formatAmount';
import { getTier } from '../tier/tierRules';
import type { WidgetSnapshot } from './widgetSnapshot';

const MAX_UPCOMING_HOLDS = 10;

export function buildWidgetSnapshot(
  { holds, settings }: AppData,
  locale: string,
  nowMs: number,
): WidgetSnapshot {
  const savedTotalMinor = sumSavings(holds, settings.currency);
  const parts = formatAmountParts(savedTotalMinor, settings.currency, locale);
  const savedTotalSuffix = parts.fraction + parts.suffix;
  const upcomingHolds = listHoldsByStatus(holds, 'waiting')
    .slice(0, MAX_UPCOMING_HOLDS)
    .map(hold => ({ title: hold.title, startsAt: hold.cooldownStartedAt, endsAt: hold.endsAt }));
  return {
    savedTotalMinor,
    savedTotalText: parts.prefix + parts.integer + savedTotalSuffix,
    savedTotalPrefix: parts.prefix,
    savedTotalInteger: parts.integer,
    savedTotalSuffix,
    isPlus: getTier(settings).hasWidget,
    readyCount: listHoldsByStatus(holds, 'ready').length,
    nextTitle: upcomingHolds[0]?.title ?? null,
    nextEndsAt: upcomingHolds[0]?.endsAt ?? null,
    upcomingHolds,
    updatedAt: nowMs,
  };
}
