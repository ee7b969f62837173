import { useIsLargeText } from '@/theme/useIsLargeText';
import { useIsNarrowWindow } from '@/theme/useIsNarrowWindow';

/** Returns whether a card lacks the width for a name beside its icon, or a status beside its time. */
export function useIsNarrowCard(): boolean {
  const isSingleColumn = useIsLargeText();
  return useIsNarrowWindow() && !isSingleColumn;
}
