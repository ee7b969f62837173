import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function SettingsNavigator(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
