import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { Section } from '@/components/layout/Section';
import { POWER_RESTRICTIONS, type PowerRestriction } from '@/runtime/Services';

import type { FakeNetworkName } from '../fakes/FakeNetworkMonitor';
import { ToggleRow } from './ToggleRow';

const NETWORK_OPTIONS = [
  { value: 'homeWifi', label: 'Home' },
  { value: 'otherWifi', label: 'Café' },
  { value: 'cellular', label: 'Mobile' },
  { value: 'offline', label: 'Offline' },
] as const;

const RESTRICTION_TITLES: Record<PowerRestriction, string> = {
  batteryOptimization: 'Android optimizes the battery',
  unusedApp: 'Android pauses the app if unused',
  backgroundRefresh: 'iOS has Background App Refresh off',
};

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
        {POWER_RESTRICTIONS.map((restriction) => (
          <ToggleRow
            key={restriction}
            title={RESTRICTION_TITLES[restriction]}
            onChange={(isActive) => devControls.setPowerRestriction(restriction, isActive)}
          />
        ))}
        <ListRow
          title="Run the background task"
          onPress={() => void devControls.runBackgroundTask()}
        />
      </ListGroup>
    </Section>
  );
}
