import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/theme/tokens';

/** Returns the distance from the window's bottom edge that clears the system navigation area. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.large);
}

/** Returns how much of the bottom padding an open keyboard may cover. */
export function useKeyboardOverlap(): number {
  return useBottomPadding() - SPACING.medium;
}

/** Returns the distance from the window's bottom edge that clears the tab bar and sync button. */
export function useTabBarClearance(): number {
  return useBottomPadding() + SIZES.tabBar + SPACING.extraLarge;
}

/** Returns the `contentContainerStyle` of a tab screen's FlashList or ScrollView. */
export function useTabContentInsets(): Pick<ViewStyle, 'paddingHorizontal' | 'paddingBottom'> {
  return { paddingHorizontal: SPACING.screenMargin, paddingBottom: useTabBarClearance() };
}
