import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime, useSyncContext } from '@/data/runtime';
import type { ActiveContext } from '@/runtime/createActiveContext';
import { combineStopFunctions } from '@/scheduling/subscriptions';

/** Selects from several stores at once, and renders again only when the result changes shallowly. */
export function useSyncSelector<Value>(selectValue: (context: ActiveContext) => Value): Value {
  const context = useSyncContext();
  const { entitlementStore } = useRuntime();
  const selectStableValue = useShallow(selectValue);

  const subscribeToStores = useCallback(
    (onChange: () => void) => {
      const { metricStore, bindingStore, statusStore, activityStore } = context;
      const stores = [metricStore, bindingStore, statusStore, activityStore, entitlementStore];
      return combineStopFunctions(stores.map((store) => store.subscribe(onChange)));
    },
    [context, entitlementStore],
  );

  return useSyncExternalStore(subscribeToStores, () => selectStableValue(context));
}
