import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { createThemedStyles } from '@/theme/theme';
import { SIZES, SPACING } from '@/theme/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, VERBATIM_INPUT_PROPS } from './InputBox';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  clearLabel: string;
  value: string;
  onChangeText: (value: string) => void;
}

/** A search input with a button that clears it. */
export function SearchField({
  label,
  clearLabel,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const clearButton = (
    <IconButton variant="plain" icon={X} label={clearLabel} onPress={() => onChangeText('')} />
  );
  return (
    <InputBox
      {...VERBATIM_INPUT_PROPS}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      leading={<Icon icon={Search} color="textTertiary" />}
      trailing={value !== '' && clearButton}
      boxStyle={styles.box}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: SIZES.touchTarget + 2 * SIZES.border,
    gap: SPACING.small,
    paddingRight: SPACING.micro,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
