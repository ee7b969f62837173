import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useIsEntitled } from '@/data/entitlement';
import { useSyncContext } from '@/data/runtime';
import { getActiveRange } from '@/stores/statisticsStore';

import { ImportOverview } from './ImportOverview';
import { ImportSetup } from './ImportSetup';

export function HistoryScreen(): ReactElement {
  const activeRange = useStore(useSyncContext().statisticsStore, getActiveRange);
  const isAllowed = useIsEntitled('statistics');
  return isAllowed && activeRange ? <ImportOverview activeRange={activeRange} /> : <ImportSetup />;
}
