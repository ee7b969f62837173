import { Tabs, useIsFocused } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link2 from 'lucide-react-native/icons/link-2';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';

import { useShowToast, useToastClearance } from '@/components/core/Toast';
import { useTabBarClearance } from '@/components/layout/insets';
import { TabBar } from '@/components/layout/TabBar';
import { useBindings } from '@/data/bindings';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer } from '@/data/runtime';
import { useSyncStatusValue } from '@/data/syncStatus';
import { useOpenPaywall, useUnlockedAction } from '@/screens/shared/proGate';
import { useManualSync } from '@/screens/shared/syncActions';
import { useErrorToast } from '@/screens/shared/userActions';

const TABS = [
  { routeName: 'index', labelKey: 'navigation.tabs.dashboard', icon: LayoutGrid },
  { routeName: 'metrics', labelKey: 'navigation.tabs.metrics', icon: HeartPulse },
  { routeName: 'bindings', labelKey: 'navigation.tabs.bindings', icon: Link2 },
  { routeName: 'log', labelKey: 'navigation.tabs.log', icon: ScrollText },
] as const;

interface AppTabBarProps {
  selectedRouteName: string;
  onNavigate: (routeName: string) => void;
}

function AppTabBar({ selectedRouteName, onNavigate }: AppTabBarProps): ReactElement {
  const { translate } = useLocalizer();
  const hasBindings = useBindings().length > 0;
  const isSyncing = useSyncStatusValue((status) => status.isSyncing);
  const runManualSync = useManualSync();
  const isEntitled = useIsEntitled('bindings');
  const openPaywall = useOpenPaywall();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();
  const isFocused = useIsFocused();

  useUnlockedAction(
    'openBindings',
    () => onNavigate('bindings'),
    () => isFocused,
  );

  async function syncAndReport(): Promise<void> {
    const { ok, message } = await runManualSync();
    // The dashboard's status card already displays the cause.
    if (!ok && selectedRouteName !== 'index') showToast({ message });
  }

  function handleSelect(routeName: string): void {
    // Without Pro, the tab still lists paused bindings and those of the demo.
    const isGated = routeName === 'bindings' && !isEntitled && !hasBindings;
    if (isGated) openPaywall({ name: 'openBindings' });
    else onNavigate(routeName);
  }

  return (
    <TabBar<string>
      tabs={TABS.map(({ routeName, labelKey, icon }) => ({
        value: routeName,
        label: translate(labelKey),
        icon,
      }))}
      selectedValue={selectedRouteName}
      onSelect={handleSelect}
      syncAction={{
        label: translate('common.syncNow'),
        onPress: () => showErrorOnFailure(syncAndReport()),
      }}
      isSyncing={isSyncing}
    />
  );
}

export function TabNavigator(): ReactElement {
  useToastClearance(useTabBarClearance());

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <AppTabBar
          selectedRouteName={state.routeNames[state.index] ?? 'index'}
          onNavigate={(routeName) => navigation.navigate(routeName)}
        />
      )}
    />
  );
}
