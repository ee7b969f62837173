import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { createThemedStyles } from '@/theme/theme';
import { type ColorName, RADII, SIZES } from '@/theme/tokens';

import { Icon } from './Icon';
import { type Action, PressableScale } from './PressableScale';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  color?: ColorName;
  /** "surface" suits the screen background, "raised" a card, and "plain" a text field. */
  variant?: 'surface' | 'raised' | 'plain';
  isDisabled?: boolean;
  /** Accepts both taps of a double tap, as a stepper must. */
  isRepeatable?: boolean;
}

/** A round button. `label` is its accessible name and is not drawn. */
export function IconButton({
  label,
  onPress,
  icon,
  color,
  variant = 'surface',
  isDisabled = false,
  isRepeatable,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} color={color} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    borderRadius: RADII.full,
    borderWidth: SIZES.border,
    borderColor: colors.border,
  },
  surface: { backgroundColor: colors.surface },
  raised: { backgroundColor: colors.surfaceRaised },
  plain: { borderWidth: 0 },
}));
