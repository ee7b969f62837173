import { useIsLargeText, useIsNarrowWindow } from '@/theme/textScale';

/** Returns whether a card lacks the width for a name beside its icon, or a status beside its time. */
export function useIsNarrowCard(): boolean {
  const isSingleColumn = useIsLargeText();
  return useIsNarrowWindow() && !isSingleColumn;
}
