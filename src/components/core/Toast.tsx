import { useIsFocused } from 'expo-router';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomPadding, useKeyboardOverlap } from '@/components/layout/insets';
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

interface ToastContent {
  message: string;
  action?: Action;
}

interface ToastProps extends ToastContent {
  /** Called after the timeout, or when the action is pressed. */
  onDismiss: () => void;
}

function Toast({ message, action, onDismiss }: ToastProps): ReactElement {
  const styles = useStyles();
  const timeoutMs = action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS;
  const handleTimeout = useEffectEvent(onDismiss);

  useAnnouncement(message);
  useEffect(() => {
    const timerId = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timerId);
  }, [timeoutMs]);

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Entrance role="status" style={styles.toast}>
      <WrappingRow
        minContentWidth={MIN_TEXT_WIDTH}
        trailing={
          action && <TextLink label={action.label} onPress={handleActionPress} align="flex-end" />
        }
      >
        <AppText style={styles.message}>{message}</AppText>
      </WrappingRow>
    </Entrance>
  );
}

interface ToastControls {
  showToast: (content: ToastContent) => void;
  setClearance: (clearance: number) => void;
}

const ToastContext = createContext<ToastControls | null>(null);

/**
 * Shows toasts over every screen, but under a modal. A new toast replaces the earlier ones, except
 * those with an action, such as Undo, which stay until their timeout.
 */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const keyboardOverlap = useKeyboardOverlap();
  const [toasts, setToasts] = useState<(ToastContent & { id: number })[]>([]);
  const [clearance, setClearance] = useState(0);
  const lastIdRef = useRef(0);
  const controls = useMemo(
    (): ToastControls => ({
      showToast(content) {
        lastIdRef.current += 1;
        const toast = { ...content, id: lastIdRef.current };
        setToasts((previousToasts) => [...previousToasts.filter(({ action }) => action), toast]);
      },
      setClearance,
    }),
    [],
  );

  function dismissToast(id: number): void {
    setToasts((previousToasts) => previousToasts.filter((toast) => toast.id !== id));
  }

  return (
    <ToastContext value={controls}>
      {children}
      <KeyboardStickyView
        offset={{ opened: keyboardOverlap }}
        style={[styles.stack, { bottom: Math.max(clearance, bottomPadding) }]}
      >
        {toasts.map(({ id, ...content }) => (
          <Toast key={id} {...content} onDismiss={() => dismissToast(id)} />
        ))}
      </KeyboardStickyView>
    </ToastContext>
  );
}

function useToastControls(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) throw new Error('useToastControls was called outside ToastProvider');
  return controls;
}

export function useShowToast(): ToastControls['showToast'] {
  return useToastControls().showToast;
}

/** Keeps toasts `clearance` points above the window's bottom edge while the screen has focus. */
export function useToastClearance(clearance: number): void {
  const { setClearance } = useToastControls();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    setClearance(clearance);
    return () => setClearance(0);
  }, [clearance, isFocused, setClearance]);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  stack: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    gap: SPACING.small,
    paddingHorizontal: SPACING.screenMargin,
    pointerEvents: 'box-none',
  },
  toast: {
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
