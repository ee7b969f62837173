import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useLocalizer, useRuntime } from '@/data/runtime';
import { BackHeader } from '@/screens/shared/headers';
import { useCommand } from '@/screens/shared/useCommand';

import { PairingStatus } from './PairingStatus';
import { WatchFace } from './WatchFace';
import { WatchMetricList } from './WatchMetricList';

function WatchPreview(): ReactElement {
  const snapshot = useStore(useRuntime().watchSnapshotStore);
  const { mutate: runSync, isPending } = useCommand({ name: 'runSync' });
  return <WatchFace snapshot={snapshot} isSyncing={isPending} onSync={() => runSync()} />;
}

export function WatchScreen(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <ScrollScreen header={<BackHeader title={translate('watch.title')} />}>
      <WatchPreview />
      <PairingStatus />
      <WatchMetricList />
    </ScrollScreen>
  );
}
