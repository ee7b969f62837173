import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { InlineMessage, type Message } from './InlineMessage';
import { InputBox, type InputBoxProps } from './InputBox';

interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid' | 'boxStyle'> {
  label: string;
  /** Shown below the input while there is no `error`. */
  helperText?: string;
  error?: Message;
}

/** A labeled text input with its error below it. Other props go to the `TextInput`. */
export function TextField({
  label,
  helperText,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      <InputBox
        aria-label={label}
        accessibilityHint={error?.title}
        isInvalid={error !== undefined}
        {...inputProps}
      />
      {error && <InlineMessage tone="error" {...error} />}
      {!error && helperText !== undefined && (
        <AppText variant="caption" color="textTertiary" style={styles.text}>
          {helperText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.small, paddingTop: SPACING.tiny },
  text: { paddingHorizontal: SPACING.textInset },
});
