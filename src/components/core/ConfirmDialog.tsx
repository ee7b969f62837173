import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { useBottomPadding } from '@/components/layout/insets';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { useAnnouncement } from './feedback';
import { InlineMessage, type Message } from './InlineMessage';
import { Backdrop, ModalOverlay } from './ModalOverlay';

export interface Confirmation {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** Whether the confirmed operation is in progress. */
  isLoading?: boolean;
  /** Why the confirmed operation failed. */
  error?: Message;
  /** Options of the confirmed operation, shown below the description. */
  children?: ReactNode;
}

function DialogCard({
  title,
  description,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading,
  error,
  children,
}: Confirmation): ReactElement {
  const marginBottom = useBottomPadding();

  return (
    <Card isPadded={false} style={[styles.dialog, { marginBottom }]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="titleSmall">
          {title}
        </AppText>
        <AppText color="textSecondary">{description}</AppText>
        {children}
        {error && <InlineMessage tone="error" {...error} />}
        <View style={styles.actions}>
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </View>
      </ScrollView>
    </Card>
  );
}

/** A modal confirmation. Over a `BottomSheet`, use the sheet's `confirmation` prop instead. */
export function ConfirmDialog({
  isVisible,
  ...confirmation
}: Confirmation & { isVisible: boolean }): ReactElement {
  return (
    <ModalOverlay
      label={confirmation.title}
      isVisible={isVisible}
      onClose={confirmation.onCancel}
      style={styles.overlay}
    >
      <DialogCard {...confirmation} />
    </ModalOverlay>
  );
}

/** Covers the content of an open modal, because iOS cannot close two modals concurrently. */
export function NestedConfirmDialog(confirmation: Confirmation): ReactElement {
  useAnnouncement(confirmation.title);
  // The keyboard of a field in the modal would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={confirmation.title}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <DialogCard {...confirmation} />
      <Backdrop onPress={confirmation.onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.extraLarge,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
  },
  content: { gap: SPACING.small, padding: SPACING.extraLarge },
  // Reversed, so that the cancel button is drawn last and receives focus first.
  actions: { flexDirection: 'column-reverse', gap: SPACING.small, paddingTop: SPACING.medium },
});
