import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/layout/ScrollScreen';

import { BackHeader } from '../shared/BackHeader';
import { useLocalizer } from '../shared/runtimeHooks';
import { PairingStatus } from './PairingStatus';
import { WatchMetricList } from './WatchMetricList';
import { WatchPreview } from './WatchPreview';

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
