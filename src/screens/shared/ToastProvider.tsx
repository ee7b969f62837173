import { useSegments } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';

import type { Action } from '@/components/core/Action';
import { Toast } from '@/components/core/Toast';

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
