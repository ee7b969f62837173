import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { useLocalizer, useSyncContext } from '@/screens/shared/runtimeHooks';
import { useShowToast } from '@/screens/shared/ToastProvider';
import { useReportFailure } from '@/screens/shared/useReportFailure';

/** Cancels the import while it is sending, and otherwise turns the updates off. */
export function StopButton({ isSending }: { isSending: boolean }): ReactElement {
  const { translate } = useLocalizer();
  const { cancelImport, disableImport } = useSyncContext().statisticsImporter;
  const reportFailure = useReportFailure();
  const showToast = useShowToast();

  async function stopImport(): Promise<void> {
    await (isSending ? cancelImport() : disableImport());
    showToast({ message: translate('history.stopped') });
  }

  const handlePress = (): void => reportFailure(stopImport());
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
