import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { getPendingDraft } from '../domain/draft/pendingDraft';
import { useAppState, useAppStore } from '../libs/hooks/useAppStore';
import type { StackScreenProps } from './routes';

/** Opens Capture for an interrupted draft or a queued share, once no other form is open. */
export function usePendingDraftNavigation(
  navigation: StackScreenProps<'Tabs'>['navigation'],
): void {
  const { services, getData } = useAppStore();
  const sharePayloads = useAppState(state => state.sharePayloads);
  const isCaptureOpen = useNavigationState(state =>
    state.routes.some(route => route.name === 'Capture'),
  );

  useEffect(() => {
    if (isCaptureOpen) {
      return;
    }
    const initialDraft = getPendingDraft(getData(), sharePayloads, services.appInfo.locale);
    if (initialDraft !== null) {
      navigation.navigate('Capture', { initialDraft });
    }
  }, [navigation, services, getData, sharePayloads, isCaptureOpen]);
}
