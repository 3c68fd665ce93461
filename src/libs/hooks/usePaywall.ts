import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { PaywallReason } from '../../navigation/routes';
import { useAppStore } from './useAppStore';

/** Returns a function that opens the Paywall, and runs `resumeTask` if the user returns with Plus. */
export function usePaywall(): (reason: PaywallReason, resumeTask?: () => void) => void {
  const navigation = useNavigation();
  const { getData } = useAppStore();
  const pendingTaskRef = useRef<(() => void) | undefined>(undefined);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const resumeTask = pendingTaskRef.current;
        pendingTaskRef.current = undefined;
        if (getData().settings.isPlus) {
          resumeTask?.();
        }
      }),
    [navigation, getData],
  );

  return (reason, resumeTask) => {
    pendingTaskRef.current = resumeTask;
    navigation.navigate('Paywall', { reason });
  };
}
