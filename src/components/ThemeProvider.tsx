import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppData, useServices } from '../libs/hooks/useAppStore';
import { ColorsContext, DARK_COLORS, LIGHT_COLORS } from '../libs/theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { nativeAppearance } = useServices();
  const appearance = useAppData(data => data.settings.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => nativeAppearance.setAppearance(appearance), [nativeAppearance, appearance]);

  return (
    <ColorsContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ColorsContext>
  );
}
