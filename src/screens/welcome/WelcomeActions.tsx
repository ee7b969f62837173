import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/core/Button';
import { Checkbox } from '@/components/core/Checkbox';
import { playErrorHaptic } from '@/components/core/feedback';
import { InlineMessage } from '@/components/core/InlineMessage';
import { usePreference } from '@/data/preferences';
import { useLocalizer, useRuntime } from '@/data/runtime';
import { useErrorToast, useSavePreferences } from '@/screens/shared/userActions';

/** The disclaimer, and the two buttons that require it. */
export function WelcomeActions(): ReactElement {
  const { translate } = useLocalizer();
  const { setDemoMode, services } = useRuntime();
  const router = useRouter();
  const showErrorOnFailure = useErrorToast();
  const savePreferences = useSavePreferences();
  const isAccepted = usePreference('disclaimerAcceptedAt') !== null;
  const [isReminderShown, setIsReminderShown] = useState(false);

  function saveAcceptance(isChecked: boolean): void {
    setIsReminderShown(false);
    savePreferences({ disclaimerAcceptedAt: isChecked ? services.clock.getTime() : null });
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
