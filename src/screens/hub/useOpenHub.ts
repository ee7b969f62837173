import { openURL } from 'expo-linking';

import { useShowToast } from '@/components/core/Toast';
import { useConnectionActions } from '@/data/connection';
import { useLocalizer } from '@/data/runtime';
import { requireHubError } from '@/hub/HubError';
import { describeHubError } from '@/screens/shared/errorText';
import { useErrorToast } from '@/screens/shared/userActions';

/**
 * Returns a function that opens the hub's page at `path` in the browser. The address is verified
 * first, because the browser gives its stored login to any host that responds there.
 */
export function useOpenHub(): (path?: string) => void {
  const { translate } = useLocalizer();
  const { findHubUrl } = useConnectionActions();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();

  async function openPage(path: string): Promise<void> {
    try {
      await openURL((await findHubUrl()) + path);
    } catch (error) {
      showToast({ message: describeHubError(requireHubError(error), translate).title });
    }
  }

  return (path = '') => showErrorOnFailure(openPage(path));
}
