import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** For a change of selection, including each step of chart scrubbing. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}

/** For a toggle or a completed swipe. */
export function playImpactHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}

/** Has the screen reader speak `message` on mount and on each change; iOS has no live regions. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
