import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { useShowToast } from '@/components/core/Toast';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import { useErrorToast } from '@/screens/shared/userActions';

/** Cancels the import while it is sending, and otherwise turns the updates off. */
export function StopButton({ isSending }: { isSending: boolean }): ReactElement {
  const { translate } = useLocalizer();
  const { cancelImport, disableImport } = useSyncContext().statistics;
  const showErrorOnFailure = useErrorToast();
  const showToast = useShowToast();

  async function stopImport(): Promise<void> {
    await (isSending ? cancelImport() : disableImport());
    showToast({ message: translate('history.stopped') });
  }

  const handlePress = (): void => showErrorOnFailure(stopImport());
  return isSending ? (
    <Button variant="secondary" label={translate('common.cancel')} onPress={handlePress} />
  ) : (
    <Button
      variant="text"
      icon={Power}
      label={translate('history.turnOff')}
      onPress={handlePress}
    />
  );
}
