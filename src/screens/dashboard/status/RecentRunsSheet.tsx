import { useRouter } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/core/BottomSheet';
import { Button } from '@/components/core/Button';
import { useLocalizer, useSyncContext } from '@/data/runtime';

import { BackgroundSyncNotice } from './BackgroundSyncNotice';
import { RunList } from './RunList';

interface RecentRunsSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function RecentRunsSheet({ isVisible, onClose }: RecentRunsSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const { mode } = useSyncContext();
  const router = useRouter();

  function openLog(): void {
    onClose();
    router.navigate('/log');
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={translate('dashboard.runs.title')}
      closeLabel={translate('common.close')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon={ScrollText}
          label={translate('dashboard.runs.openLog')}
          onPress={openLog}
        />
      }
    >
      {mode === 'connected' && <BackgroundSyncNotice onFixStart={onClose} />}
      <RunList />
    </BottomSheet>
  );
}
