import { getReminderId } from '../domain/hold/cooldown';
import type { Hold } from '../domain/hold/hold';
import { formatAmount } from '../domain/money/formatAmount';
import {
  getPriceDropNotificationId,
  isInQuietHours,
} from '../domain/notification/notificationPlan';
import type { Settings } from '../domain/settings/settings';
import { i18n } from '../libs/i18n/i18n';
import type { LocalNotification } from '../services/notifier.service';
import type { Services } from '../services/services';

export function buildReminderNotification(
  hold: Hold,
  settings: Settings,
  { appInfo }: Services,
): LocalNotification {
  return {
    id: getReminderId(hold),
    holdId: hold.id,
    kind: 'cooldownEnd',
    title: i18n.t('notifications:cooldownEnd.title'),
    body: i18n.t('notifications:cooldownEnd.body', {
      title: hold.title,
      price: formatAmount(hold.price, hold.currency, appInfo.locale),
    }),
    isSilent: isInQuietHours(hold.endsAt, settings),
  };
}

/** Replaces the reminder after its "Skip it" could not be stored, so the action can be retried. */
export function buildSkipFailureNotification(
  hold: Hold,
  settings: Settings,
  { clock }: Services,
): LocalNotification {
  return {
    id: getReminderId(hold),
    holdId: hold.id,
    kind: 'cooldownEnd',
    title: hold.title,
    body: i18n.t('saveFailed'),
    isSilent: isInQuietHours(clock.getNowMs(), settings),
  };
}

export function buildPriceDropNotification(
  hold: Hold,
  newPrice: number,
  settings: Settings,
  { appInfo, clock }: Services,
): LocalNotification {
  return {
    id: getPriceDropNotificationId(hold),
    holdId: hold.id,
    kind: 'priceDrop',
    title: i18n.t('notifications:priceDrop.title'),
    body: i18n.t('notifications:priceDrop.body', {
      title: hold.title,
      oldPrice: formatAmount(hold.price, hold.currency, appInfo.locale),
      newPrice: formatAmount(newPrice, hold.currency, appInfo.locale),
    }),
    isSilent: isInQuietHours(clock.getNowMs(), settings),
  };
}
