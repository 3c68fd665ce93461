import { useEffect } from 'react';
import { findById } from '../domain/records';
import { useAppStore } from '../libs/hooks/useAppStore';
import { ignoreError } from '../libs/utils/ignoreError';
import { HOME_DEEP_LINK, SHARE_DEEP_LINK } from '../services/linking.service';
import type { StackScreenProps } from './routes';

/** Navigates in response to notification taps and deep links. */
export function useExternalNavigation(navigation: StackScreenProps<'Tabs'>['navigation']): void {
  const { actions, services, getData, refreshStatuses } = useAppStore();

  useEffect(
    () =>
      services.notifier.onOpen(async ({ holdId }) => {
        await refreshStatuses();
        const hold = findById(getData().holds, holdId);
        if (hold === null) {
          navigation.popTo('Tabs', { screen: 'Home' });
        } else {
          navigation.navigate(hold.status === 'ready' ? 'Decision' : 'HoldDetail', { holdId });
        }
      }),
    [navigation, services, getData, refreshStatuses],
  );

  useEffect(
    () =>
      services.linking.onDeepLink(url => {
        if (url.startsWith(SHARE_DEEP_LINK)) {
          actions.refreshShareQueue().catch(ignoreError);
        } else if (url.startsWith(HOME_DEEP_LINK)) {
          navigation.popTo('Tabs', { screen: 'Home' });
        }
      }),
    [navigation, services, actions],
  );
}
