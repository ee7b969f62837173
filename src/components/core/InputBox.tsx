import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { getMaxFontScale } from '@/theme/textScale';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@/theme/tokens';

/** Stops the keyboard from changing what the user types. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} satisfies TextInputProps;

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** For URLs, tokens and entity IDs: a monospaced font, and no auto-correction. */
  isMono?: boolean;
  isInvalid?: boolean;
  leading?: ReactNode;
  /** Controls at the end of the box, such as a plain `IconButton`. */
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

/** The base of `TextField` and `SearchField`: an input whose border shows focus and errors. */
export function InputBox({
  isMono = false,
  isInvalid = false,
  leading,
  trailing,
  boxStyle,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, boxStyle, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        {...(isMono && VERBATIM_INPUT_PROPS)}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isMono && styles.mono]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingLeft: SPACING.cardPadding,
    paddingRight: SPACING.small,
    borderRadius: RADII.input,
    borderWidth: SIZES.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.accentFill },
  invalid: { borderColor: colors.error },
  // No lineHeight: iOS draws single-line input text off center when it is set.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.small,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.textPrimary,
  },
  mono: { fontFamily: TYPOGRAPHY.mono.fontFamily },
}));
