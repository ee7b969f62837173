import type { UseQueryResult } from '@tanstack/react-query';

import { useContextQuery, useSyncContext } from '@/data/runtime';

import { type HubSensor, rankSensors } from './hubSensors';

export type SensorQuery = UseQueryResult<HubSensor[]>;

/** Fetches the hub's sensors each time the calling component mounts. */
export function useHubSensors(): SensorQuery {
  const { hub } = useSyncContext();
  return useContextQuery({
    queryKey: ['hubSensors'],
    queryFn: async ({ signal }) => rankSensors(await hub.client.listStates(signal)),
    staleTime: 0,
    // Comparing thousands of sensors with the previous response costs more than it saves.
    structuralSharing: false,
  });
}
