import { openURL } from 'expo-linking';

import { useShowToast } from '@/components/core/Toast';
import { useLocalizer } from '@/data/runtime';
import { useErrorToast } from '@/screens/shared/userActions';

import { useActiveRoute } from './useActiveRoute';

/**
 * Returns a function that opens the hub in the browser. It follows the home network rules, because
 * the browser gives its stored login to any machine that answers at the hub's address.
 */
export function useOpenHub(): (path?: string) => void {
  const { translate } = useLocalizer();
  const route = useActiveRoute();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();

  return (path = '') => {
    if (route) showErrorOnFailure(openURL(route.baseUrl + path));
    else showToast({ message: translate('hubError.awayFromHome.hint') });
  };
}
