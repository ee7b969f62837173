import { useContextQuery, useLocalizer, useSyncContext } from '@/data/runtime';

import { useConnectionStatus } from './useConnectionStatus';

/** Returns the name that the hub gives its home, or a generic name until the hub has answered. */
export function useHubName(): string {
  const { translate } = useLocalizer();
  const { hub } = useSyncContext();
  const { data: config } = useContextQuery({
    queryKey: ['hubConfig'],
    queryFn: ({ signal }) => hub.client.getConfig(signal),
    enabled: useConnectionStatus() === 'ok',
  });
  return config?.locationName || translate('hubSettings.defaultName');
}
