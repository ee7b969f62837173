import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { usePreference } from '@/data/preferences';
import { ColorSchemeContext } from '@/theme/theme';
import { COLORS } from '@/theme/tokens';

/** Applies the chosen appearance to the app, and to the keyboard and status bar around it. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(
    () => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    [appearance],
  );
  useEffect(() => void setBackgroundColorAsync(COLORS[colorScheme].background), [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
