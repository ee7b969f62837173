import { useLocalizer, useSyncContext } from '@/screens/shared/runtimeHooks';
import { useNow } from '@/screens/shared/useNow';

import type { TextContext } from './readingText';

export function useTextContext(): TextContext {
  const { clock } = useSyncContext();
  return { localizer: useLocalizer(), now: useNow(), timeZone: clock.getTimeZone() };
}
