import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BrandFill } from '@/components/brand/BrandFill';
import type { Action } from '@/components/core/Action';
import { Icon } from '@/components/core/Icon';
import { PressableScale } from '@/components/core/PressableScale';
import { useLoopProgress } from '@/components/core/useLoopProgress';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { SIZES } from '@/theme/dimensions';

const ROTATION_PERIOD_MS = 900;
const BUTTON_RADIUS = SIZES.syncButton / 2;

interface SyncButtonProps extends Action {
  isSyncing: boolean;
}

/** The raised button in the center of the tab bar. Its icon rotates while `isSyncing`. */
export function SyncButton({ label, onPress, isSyncing }: SyncButtonProps): ReactElement {
  const styles = useStyles();
  const progress = useLoopProgress(isSyncing, ROTATION_PERIOD_MS);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }],
  }));
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isSyncing}
      onPress={onPress}
      style={styles.button}
    >
      <BrandFill borderRadius={BUTTON_RADIUS} />
      <Animated.View style={rotationStyle}>
        <Icon icon={RefreshCw} size="large" color="textOnBrand" isBold />
      </Animated.View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: SIZES.syncButton,
    height: SIZES.syncButton,
    alignItems: 'center',
    borderRadius: BUTTON_RADIUS,
    boxShadow: shadows.brandGlow,
  },
}));
