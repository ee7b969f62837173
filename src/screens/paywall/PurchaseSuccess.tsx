import { useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { Entrance } from '@/components/core/Entrance';
import { playSuccessHaptic, useAnnouncement } from '@/components/core/feedback';
import { Icon } from '@/components/core/Icon';
import { PageTitle } from '@/components/layout/PageTitle';
import { useClock } from '@/data/app';
import { useLocalizer } from '@/data/runtime';
import { useGoBack } from '@/screens/shared/navigation';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

const LOGO_SIZE = 104;
/** Long enough to read the confirmation after the store's purchase sheet has closed. */
const CLOSE_DELAY_MS = 1800;

/** The logo with a check mark on its corner. */
function UnlockedLogo(): ReactElement {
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

/** Confirms that Pro is unlocked, then closes the Paywall. */
export function PurchaseSuccess(): ReactElement {
  const styles = useStyles();
  const { translate } = useLocalizer();
  const clock = useClock();
  const isFocused = useIsFocused();
  const closePaywall = useEffectEvent(useGoBack());
  const title = translate('paywall.success.title');

  useAnnouncement(title);
  useEffect(() => playSuccessHaptic(), []);
  useEffect(() => {
    // A pending purchase can complete while Terms or Privacy covers the Paywall.
    if (!isFocused) return undefined;
    return clock.startTimer(() => closePaywall(), CLOSE_DELAY_MS);
  }, [clock, isFocused]);

  return (
    <Entrance style={styles.container}>
      <UnlockedLogo />
      <PageTitle
        align="center"
        title={title}
        description={translate('paywall.success.description')}
      />
    </Entrance>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.extraLarge,
    paddingBottom: 2 * SPACING.huge,
  },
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
