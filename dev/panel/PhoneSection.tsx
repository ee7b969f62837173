import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { Section } from '@/components/layout/Section';

import type { FakeNetworkName } from '../fakes/FakeNetworkMonitor';
import { ToggleRow } from './ToggleRow';

const NETWORK_OPTIONS = [
  { value: 'homeWifi', label: 'Home' },
  { value: 'otherWifi', label: 'Café' },
  { value: 'cellular', label: 'Mobile' },
  { value: 'offline', label: 'Offline' },
] as const;

export function PhoneSection(): ReactElement {
  const { networkMonitor } = devControls.services;
  const [networkName, setNetworkName] = useState(networkMonitor.networkName);

  function selectNetwork(name: FakeNetworkName): void {
    setNetworkName(name);
    networkMonitor.setNetwork(name);
  }

  return (
    <Section title="Phone">
      <SegmentedControl
        label="Network"
        options={NETWORK_OPTIONS}
        value={networkName}
        onChange={selectNetwork}
      />
      <ListGroup>
        <ToggleRow title="Locked" onChange={devControls.setDeviceLocked} />
        <ListRow
          title="Run the background task"
          onPress={() => void devControls.runBackgroundTask()}
        />
      </ListGroup>
    </Section>
  );
}
