import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomPadding } from '@/components/layout/insets';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { InlineMessage, type Message } from './InlineMessage';
import { ModalOverlay } from './ModalOverlay';

interface ConfirmDialogProps {
  isVisible: boolean;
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
}

/** Asks for confirmation. To show it over a `BottomSheet` on iOS, render it inside the sheet. */
export function ConfirmDialog({
  isVisible,
  title,
  description,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading,
  error,
}: ConfirmDialogProps): ReactElement {
  const marginBottom = useBottomPadding();
  return (
    <ModalOverlay label={title} isVisible={isVisible} onClose={onCancel} style={styles.overlay}>
      <Card isPadded={false} style={[styles.dialog, { marginBottom }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="titleSmall">
            {title}
          </AppText>
          <AppText color="textSecondary">{description}</AppText>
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
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: SPACING.extraLarge },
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
