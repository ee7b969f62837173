import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Button } from '@/components/core/Button';
import { Checkbox } from '@/components/core/Checkbox';
import { Entrance } from '@/components/core/Entrance';
import { playErrorHaptic } from '@/components/core/feedback';
import { InlineMessage } from '@/components/core/InlineMessage';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useClock, useSetDemoMode } from '@/data/app';
import { usePreference } from '@/data/preferences';
import { useLocalizer } from '@/data/runtime';
import { DisconnectNotice } from '@/screens/device/DisconnectNotice';
import { useErrorToast, useSavePreferences } from '@/screens/shared/userActions';
import { SPACING } from '@/theme/tokens';

import { LegalLinks } from '../shared/LegalLinks';
import { OrbitIllustration } from './OrbitIllustration';

/** The disclaimer, and the two buttons that require it. */
function WelcomeActions(): ReactElement {
  const { translate } = useLocalizer();
  const setDemoMode = useSetDemoMode();
  const clock = useClock();
  const router = useRouter();
  const showErrorOnFailure = useErrorToast();
  const savePreferences = useSavePreferences();
  const isAccepted = usePreference('disclaimerAcceptedAt') !== null;
  const [isReminderShown, setIsReminderShown] = useState(false);

  function saveAcceptance(isChecked: boolean): void {
    setIsReminderShown(false);
    savePreferences({ disclaimerAcceptedAt: isChecked ? clock.getTime() : null });
  }

  function showReminder(): void {
    playErrorHaptic();
    setIsReminderShown(true);
  }

  return (
    <>
      {isReminderShown && (
        <InlineMessage tone="error" title={translate('welcome.disclaimerRequired')} />
      )}
      <Checkbox
        label={translate('welcome.disclaimer')}
        isChecked={isAccepted}
        isInvalid={isReminderShown}
        onChange={saveAcceptance}
      />
      <Button
        variant="brand"
        label={translate('common.connectHub')}
        onPress={isAccepted ? () => router.navigate('/connect') : showReminder}
      />
      <Button
        variant="secondary"
        label={translate('welcome.tryDemo')}
        onPress={isAccepted ? () => showErrorOnFailure(setDemoMode(true)) : showReminder}
      />
    </>
  );
}

/** In a narrower window, the longest translation of the title wraps to a third line. */
const MIN_WIDTH_FOR_DISPLAY_TITLE = 360;

export function WelcomeScreen(): ReactElement {
  const { translate } = useLocalizer();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_DISPLAY_TITLE;
  return (
    <ScrollScreen overlay={<DisconnectNotice />}>
      <View style={styles.hero}>
        <OrbitIllustration />
        <Entrance style={styles.text}>
          <AppText variant="sectionLabel" color="accent" align="center">
            {translate('welcome.appName')}
          </AppText>
          <AppText role="heading" variant={isNarrow ? 'title' : 'display'} align="center">
            {translate('welcome.title')}
          </AppText>
          <AppText variant={isNarrow ? 'body' : 'bodyLarge'} color="textSecondary" align="center">
            {translate('welcome.description')}
          </AppText>
        </Entrance>
      </View>
      <WelcomeActions />
      <LegalLinks />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.extraLarge,
    paddingVertical: SPACING.small,
  },
  text: { alignSelf: 'stretch', gap: SPACING.small, paddingHorizontal: SPACING.small },
});
