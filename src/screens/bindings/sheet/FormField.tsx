import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextField } from '@/components/core/TextField';

import type { NumberFieldName } from '../form/createBindingFormSchema';
import type { BindingEditor } from './useBindingEditor';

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
