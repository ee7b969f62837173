import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { VERBATIM_INPUT_PROPS } from '@/components/core/InputBox';
import { useIsLargeText } from '@/theme/textScale';
import { SPACING } from '@/theme/tokens';

import type { NumberFieldName } from '../form/createBindingFormSchema';
import { FormField } from './FormField';
import type { BindingEditor } from './useBindingEditor';

/** On iOS the numeric keypad has no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
/** Holds any double with its sign and exponent, and is too short to overflow one. */
const MAX_TEXT_LENGTH = 32;

interface NumberFieldRowProps {
  control: BindingEditor['control'];
  fields: { name: NumberFieldName; label: string }[];
  /** Whether the keypad needs a minus sign. */
  isSigned?: boolean;
}

/** Number inputs side by side, or in a column at large text sizes. */
export function NumberFieldRow({
  control,
  fields,
  isSigned = false,
}: NumberFieldRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.fields, !isLargeText && styles.row]}>
      {fields.map((field) => (
        <View key={field.name} style={!isLargeText && styles.cell}>
          <FormField
            {...VERBATIM_INPUT_PROPS}
            {...field}
            control={control}
            keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
            maxLength={MAX_TEXT_LENGTH}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.medium },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
