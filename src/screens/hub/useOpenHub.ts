import { openURL } from 'expo-linking';

import { selectRoutes } from '@/hub/selectRoutes';

import { useConnection, useLocalizer, useRuntime } from '../shared/runtimeHooks';
import { useShowToast } from '../shared/ToastProvider';
import { useReportFailure } from '../shared/useReportFailure';

/**
 * Returns a function that opens the hub in the browser. It follows the home network rules, because
 * the browser's stored login belongs to the address and not to the machine that answers it.
 */
export function useOpenHub(): () => void {
  const { translate } = useLocalizer();
  const { networkStore } = useRuntime();
  const connection = useConnection();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();

  return () => {
    const network = networkStore.getState();
    const routes = connection ? selectRoutes(connection, network) : [];
    const route = routes.find(({ kind }) => kind === network.activeRoute) ?? routes[0];
    if (route) reportFailure(openURL(route.baseUrl));
    else showToast({ message: translate('hubError.awayFromHome.hint') });
  };
}
