import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useAppData, useTier } from '../../libs/hooks/useAppStore';
import { AnalyticsContent } from './AnalyticsContent';
import { LockedAnalytics } from './LockedAnalytics';

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasAnalytics } = useTier();
  const displayCurrency = useAppData(data => data.settings.currency);
  return (
    <Screen extendsToBottom>
      <TabHeader title={t('tabs.Analytics')} />
      {hasAnalytics ? (
        <AnalyticsContent key={displayCurrency} displayCurrency={displayCurrency} />
      ) : (
        <LockedAnalytics />
      )}
    </Screen>
  );
}
