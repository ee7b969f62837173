import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { Platform, StyleSheet, type TextInputProps, View } from 'react-native';

import { VERBATIM_INPUT_PROPS } from '@/components/core/InputBox';
import { TextField } from '@/components/core/TextField';
import { useIsLargeText } from '@/theme/textScale';
import { SPACING } from '@/theme/tokens';

import type { NumberFieldName } from '../form/formSchema';
import type { BindingEditor } from './useBindingEditor';

/** On iOS the numeric keypad has no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
/** Holds any double with its sign and exponent, and is too short to overflow one. */
const MAX_TEXT_LENGTH = 32;

interface FormFieldProps extends Omit<TextInputProps, 'style'> {
  control: BindingEditor['control'];
  name: 'name' | NumberFieldName;
  label: string;
}

/** A `TextField` bound to one text value of the binding form. */
export function FormField({ control, name, ...textFieldProps }: FormFieldProps): ReactElement {
  // The upper bound's error can also be corrected by editing the lower bound.
  const deps = useFormState({ control }).errors.rangeMax ? 'rangeMax' : undefined;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { deps } });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message ? { title: error.message } : undefined}
      enterKeyHint="done"
      {...textFieldProps}
    />
  );
}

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
