import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

function InsetsProvider({ children }: { children: ReactNode }) {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}

export function renderWithInsets(element: ReactElement) {
  return render(element, { wrapper: InsetsProvider });
}
