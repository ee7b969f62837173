import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../shared/runtimeHooks';
import { useCommand } from '../shared/useCommand';
import { WatchFace } from './WatchFace';

export function WatchPreview(): ReactElement {
  const snapshot = useStore(useRuntime().watchSnapshotStore);
  const { mutate: runSync, isPending } = useCommand({ name: 'runSync' });
  return <WatchFace snapshot={snapshot} isSyncing={isPending} onSync={() => runSync()} />;
}
