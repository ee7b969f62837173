import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  shape?: 'circle' | 'square';
  /** Replaces the check mark with the item's position in an ordered selection. */
  position?: number;
}

/** The indicator of a radio or checkbox. The pressable around it has the role and the state. */
export function SelectionMark({
  isSelected,
  shape = 'circle',
  position,
}: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  const symbol =
    position === undefined ? (
      <Icon icon={Check} size="small" color="textOnAccent" isBold />
    ) : (
      <AppText variant="captionStrong" color="textOnAccent" allowFontScaling={false}>
        {position}
      </AppText>
    );
  return (
    <View aria-hidden style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && symbol}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: SIZES.selectionMark,
    height: SIZES.selectionMark,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZES.borderThick,
    borderColor: colors.textTertiary,
  },
  circle: { borderRadius: RADII.full },
  square: { borderRadius: RADII.small },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
