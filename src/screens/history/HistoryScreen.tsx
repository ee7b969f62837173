import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useIsAllowed, useSyncContext } from '@/screens/shared/runtimeHooks';
import { getActiveRange } from '@/stores/statisticsStore';

import { ImportOverview } from './ImportOverview';
import { ImportSetup } from './ImportSetup';

export function HistoryScreen(): ReactElement {
  const activeRange = useStore(useSyncContext().statisticsStore, getActiveRange);
  const isAllowed = useIsAllowed('statistics');
  return isAllowed && activeRange ? <ImportOverview activeRange={activeRange} /> : <ImportSetup />;
}
