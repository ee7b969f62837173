import { type Href, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow, type ListRowContentProps } from '@/components/core/ListRow';
import { useAppMode } from '@/data/runtime';
import type { AppMode } from '@/runtime/contextManager';

const START_PATHS = {
  disconnected: '/welcome',
  setup: '/permissions',
  connected: '/',
  demo: '/',
} as const satisfies Record<AppMode, string>;

/** Returns a function that leaves the screen, also when a deep link opened it as the only one. */
export function useGoBack(): () => void {
  const router = useRouter();
  const mode = useAppMode();
  return () => (router.canGoBack() ? router.back() : router.replace(START_PATHS[mode]));
}

interface NavigationRowProps extends ListRowContentProps {
  href: Href;
}

/** A list row that opens another screen. */
export function NavigationRow({ href, ...contentProps }: NavigationRowProps): ReactElement {
  const router = useRouter();
  return <ListRow hasChevron {...contentProps} onPress={() => router.navigate(href)} />;
}
