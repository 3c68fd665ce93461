import { StackActions, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { getPendingDraft } from '../domain/draft/pendingDraft';
import { findById } from '../domain/records';
import { useAppState, useAppStore } from '../libs/hooks/useAppStore';
import { hasUnstoredInput } from './hasUnstoredInput';
import type { StackScreenProps } from './routes';

type RootNavigation = StackScreenProps<'Tabs'>['navigation'];

/**
 * Opens Capture for an interrupted draft or a queued share. When Capture is already open, a new
 * share brings it to the front.
 */
export function usePendingDraftNavigation(navigation: RootNavigation): void {
  const { state, services, getData } = useAppStore();
  const sharePayloads = useAppState(appState => appState.sharePayloads);
  const isCaptureOpen = useNavigationState(({ routes }) =>
    routes.some(route => route.name === 'Capture'),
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

  useEffect(
    () =>
      state.subscribe((current, previous) => {
        if (current.sharePayloads.some(({ id }) => findById(previous.sharePayloads, id) === null)) {
          popToCapture(navigation);
        }
      }),
    [navigation, state],
  );
}

function popToCapture(navigation: RootNavigation): void {
  const { routes } = navigation.getState();
  const captureIndex = routes.map(route => route.name).lastIndexOf('Capture');
  if (captureIndex !== -1 && !routes.slice(captureIndex).some(hasUnstoredInput)) {
    navigation.dispatch(StackActions.popTo('Capture', undefined, { merge: true }));
  }
}
