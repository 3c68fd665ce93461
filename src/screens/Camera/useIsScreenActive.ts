import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../../libs/hooks/useAppStore';

/** True while the screen is on top and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { appState } = useServices();
  const [isAppActive, setIsAppActive] = useState(true);
  useEffect(() => appState.onChange(status => setIsAppActive(status === 'active')), [appState]);
  return useIsFocused() && isAppActive;
}
