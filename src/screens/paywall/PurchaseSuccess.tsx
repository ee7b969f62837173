import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { Entrance } from '@/components/core/Entrance';
import { playSuccessHaptic, useAnnouncement } from '@/components/core/feedback';
import { PageTitle } from '@/components/layout/PageTitle';
import { useLocalizer, useRuntime } from '@/data/runtime';
import { useGoBack } from '@/screens/shared/navigation';
import { useProGate } from '@/screens/shared/proGate';
import { SPACING } from '@/theme/tokens';

import { UnlockedLogo } from './UnlockedLogo';

/** Long enough to read the confirmation after the store's purchase sheet has closed. */
const CLOSE_DELAY_MS = 1800;

/** Confirms that Pro is unlocked, closes the Paywall, and completes the action that opened it. */
export function PurchaseSuccess(): ReactElement {
  const { translate } = useLocalizer();
  const { clock } = useRuntime().services;
  const { completePendingAction } = useProGate();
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
  // The action can navigate, so it runs on unmount. That also covers leaving before the timer.
  useEffect(() => () => completePendingAction(), [completePendingAction]);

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

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.extraLarge,
    paddingBottom: 2 * SPACING.huge,
  },
});
