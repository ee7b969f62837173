import { Tabs } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link2 from 'lucide-react-native/icons/link-2';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useToastClearance } from '@/components/core/Toast';
import { useTabBarClearance } from '@/components/layout/insets';
import { TabBar } from '@/components/layout/TabBar';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import { useProGate } from '@/screens/shared/proGate';

import { useManualSync } from '../shared/useManualSync';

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
  const { activityStore, bindingStore } = useSyncContext();
  const isSyncing = useStore(activityStore, (activity) => activity.isSyncing);
  const runManualSync = useManualSync();
  const { runWithFeature } = useProGate();

  function handleSelect(routeName: string): void {
    // A user who has lost Pro still opens the tab, which says that their bindings are paused.
    const isGated = routeName === 'bindings' && bindingStore.getState().bindings.length === 0;
    if (isGated) runWithFeature('bindings', () => onNavigate(routeName));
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
      syncAction={{ label: translate('common.syncNow'), onPress: () => void runManualSync() }}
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
