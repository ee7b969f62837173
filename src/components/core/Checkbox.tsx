import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { playSelectionHaptic } from './feedback';
import { PressableScale } from './PressableScale';
import { SelectionMark } from './SelectionMark';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Tints the card in the error color. Show the reason in an `InlineMessage` beside it. */
  isInvalid?: boolean;
}

/** A checkbox and its label on a card that is pressable as a whole. */
export function Checkbox({
  label,
  isChecked,
  onChange,
  isInvalid = false,
}: CheckboxProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isChecked);
  }

  return (
    <PressableScale role="checkbox" aria-checked={isChecked} onPress={handlePress}>
      <Card tint={isInvalid ? 'error' : undefined} style={styles.card}>
        <SelectionMark shape="square" isSelected={isChecked} />
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  label: { flex: 1 },
});
