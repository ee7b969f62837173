import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { Icon } from '@/components/core/Icon';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

const LOGO_SIZE = 104;

/** The logo with a check mark on its corner. */
export function UnlockedLogo(): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Logo size={LOGO_SIZE} />
      <View style={styles.checkMark}>
        <Icon icon={Check} color="surface" isBold />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  checkMark: {
    position: 'absolute',
    right: -SPACING.medium,
    bottom: -SPACING.medium,
    padding: SPACING.small,
    borderRadius: RADII.full,
    borderWidth: SPACING.tiny,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
}));
