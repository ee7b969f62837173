import { useLocalizer, useNow, useSyncContext } from '@/data/runtime';

import type { TextContext } from './readingText';

export function useTextContext(): TextContext {
  const { clock } = useSyncContext();
  return { localizer: useLocalizer(), now: useNow(), timeZone: clock.getTimeZone() };
}
