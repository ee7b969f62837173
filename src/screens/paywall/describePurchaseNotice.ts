import type { Message } from '@/components/core/InlineMessage';
import type { Translate } from '@/i18n/translation';

const TONES = {
  restored: 'success',
  pending: 'warning',
  nothingToRestore: 'info',
  priceFailed: 'error',
  purchaseFailed: 'error',
  restoreFailed: 'error',
} as const;

export type PurchaseNoticeName = keyof typeof TONES;

/** The props of the `InlineMessage` that reports a response from the app store. */
export interface PurchaseNotice extends Required<Message> {
  tone: (typeof TONES)[PurchaseNoticeName];
}

export function describePurchaseNotice(
  name: PurchaseNoticeName,
  translate: Translate,
): PurchaseNotice {
  return {
    tone: TONES[name],
    title: translate(`paywall.notices.${name}.title`),
    hint: translate(`paywall.notices.${name}.hint`),
  };
}
