import { type ReactElement, useState, useSyncExternalStore, useTransition } from 'react';

import type { WatchStatus } from '@/commands/CompanionBridge';
import { ListGroup } from '@/components/core/ListGroup';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { Section } from '@/components/layout/Section';
import { RuntimeReactContext } from '@/data/runtime';
import { WatchFace } from '@/screens/watch/WatchFace';

import { ToggleRow } from './ToggleRow';

const STATUS_OPTIONS = [
  { value: 'connected', label: 'Paired' },
  { value: 'appNotInstalled', label: 'No app' },
  { value: 'notPaired', label: 'Not paired' },
] as const;

function subscribeToSnapshots(callback: () => void): () => void {
  return devControls.services.companionBridge.subscribeToChanges(callback);
}

/** Acts as the watch app: it sees only what the bridge publishes, and sends commands through it. */
export function WatchSection(): ReactElement {
  const { runtime, services, getWatchSnapshot, runCommand } = devControls;
  const snapshot = useSyncExternalStore(subscribeToSnapshots, getWatchSnapshot);
  const [status, setStatus] = useState(services.companionBridge.watchStatus);
  const [isPhoneUnreachable, setIsPhoneUnreachable] = useState(false);
  const [isSyncing, startTransition] = useTransition();
  const shownSnapshot =
    snapshot && isPhoneUnreachable
      ? { ...snapshot, notice: snapshot.labels.phoneUnreachable }
      : snapshot;

  function runSync(): void {
    startTransition(async () => {
      if (!isPhoneUnreachable) await runCommand({ name: 'runSync' });
    });
  }

  function selectStatus(watchStatus: WatchStatus): void {
    setStatus(watchStatus);
    devControls.services.companionBridge.watchStatus = watchStatus;
  }

  return (
    <Section title="Watch">
      <RuntimeReactContext value={runtime}>
        <WatchFace snapshot={shownSnapshot} isSyncing={isSyncing} onSync={runSync} />
      </RuntimeReactContext>
      <SegmentedControl
        label="Pairing"
        options={STATUS_OPTIONS}
        value={status}
        onChange={selectStatus}
      />
      <ListGroup>
        <ToggleRow title="Phone out of range" onChange={setIsPhoneUnreachable} />
      </ListGroup>
    </Section>
  );
}
