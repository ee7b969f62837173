import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useSyncContext } from '@/data/runtime';
import { BackHeader, SetupHeader } from '@/screens/shared/headers';
import { useGoBack } from '@/screens/shared/navigation';

export function ConnectHeader({ isEditing }: { isEditing: boolean }): ReactElement {
  const { mode } = useSyncContext();
  const router = useRouter();
  const goBack = useGoBack();
  if (isEditing) return <BackHeader />;

  // During setup, Welcome is not on the stack after a relaunch or after demo mode.
  const handleBack = mode === 'setup' ? () => router.dismissTo('/welcome') : goBack;
  return <SetupHeader currentStep={1} onBack={handleBack} />;
}
