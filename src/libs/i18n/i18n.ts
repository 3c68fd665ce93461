import { createInstance } from 'i18next';
import { analytics } from './en/analytics';
import { browser } from './en/browser';
import { capture } from './en/capture';
import { common } from './en/common';
import { decision } from './en/decision';
import { goals } from './en/goals';
import { history } from './en/history';
import { holdDetail } from './en/holdDetail';
import { home } from './en/home';
import { legal } from './en/legal';
import { notifications } from './en/notifications';
import { onboarding } from './en/onboarding';
import { paywall } from './en/paywall';
import { recovery } from './en/recovery';
import { settings } from './en/settings';
import { transfer } from './en/transfer';

const en = {
  analytics,
  browser,
  capture,
  common,
  decision,
  goals,
  history,
  holdDetail,
  home,
  legal,
  notifications,
  onboarding,
  paywall,
  recovery,
  settings,
  transfer,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

i18n.init({
  resources: { en },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML, so escaping would show entities to the user.
  interpolation: { escapeValue: false },
});
