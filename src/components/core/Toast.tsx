import { useSegments } from 'expo-router';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import { useBottomPadding, useTabBarClearance } from '@/components/layout/insets';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { useAnnouncement } from './feedback';
import type { Action } from './PressableScale';
import { TextLink } from './TextLink';
import { WrappingRow } from './WrappingRow';

const TIMEOUT_MS = 4000;
/** Long enough to reach the action with a screen reader. */
const TIMEOUT_WITH_ACTION_MS = 10_000;
const MIN_TEXT_WIDTH = 140;

interface ToastProps {
  message: string;
  /** Its `onPress` is responsible for unmounting the toast. */
  action?: Action;
  /** Called after a timeout, which restarts when `message` changes. */
  onDismiss: () => void;
  isAboveTabBar?: boolean;
}

/** A temporary message at the bottom of the screen. Mount it as the last child of a `Screen`. */
export function Toast({
  message,
  action,
  onDismiss,
  isAboveTabBar = false,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const tabBarClearance = useTabBarClearance();
  const timeoutMs = action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS;
  const handleTimeout = useEffectEvent(onDismiss);

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [message, timeoutMs]);

  return (
    <Entrance
      role="status"
      style={[styles.toast, { bottom: isAboveTabBar ? tabBarClearance : bottomPadding }]}
    >
      <WrappingRow
        minContentWidth={MIN_TEXT_WIDTH}
        trailing={action && <TextLink {...action} align="flex-end" />}
      >
        <AppText style={styles.message}>{message}</AppText>
      </WrappingRow>
    </Entrance>
  );
}

interface ToastContent {
  message: string;
  action?: Action;
}

type ShowToast = (content: ToastContent) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time over every screen. A modal sheet or dialog covers it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);
  const [firstSegment] = useSegments();
  const action = content?.action;

  function handleActionPress(): void {
    setContent(null);
    action?.onPress();
  }

  return (
    <ShowToastContext value={setContent}>
      {children}
      {content && (
        <Toast
          message={content.message}
          action={action && { label: action.label, onPress: handleActionPress }}
          onDismiss={() => setContent(null)}
          isAboveTabBar={firstSegment === '(tabs)'}
        />
      )}
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast was called outside ToastProvider');
  return showToast;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.screenMargin,
    right: SPACING.screenMargin,
    flexDirection: 'row',
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.button,
    borderWidth: SIZES.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  message: { paddingVertical: SPACING.medium },
}));
