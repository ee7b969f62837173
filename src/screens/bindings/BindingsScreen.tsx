import CirclePause from 'lucide-react-native/icons/circle-pause';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Binding } from '@/bindings/binding';
import { Banner } from '@/components/core/Banner';
import { Entrance } from '@/components/core/Entrance';
import { IconButton } from '@/components/core/IconButton';
import { useTabContentInsets } from '@/components/layout/insets';
import { Screen } from '@/components/layout/Screen';
import { useAreBindingsPaused, useBindings } from '@/data/bindings';
import { useLocalizer } from '@/data/runtime';
import { TabHeader } from '@/screens/shared/headers';
import { PLATFORM_NAME } from '@/screens/shared/platformName';
import { useOpenPaywall, useUnlockedAction } from '@/screens/shared/proGate';
import { useIsNarrowWindow } from '@/theme/textScale';
import { SPACING } from '@/theme/tokens';

import { BindingCard } from './BindingCard';
import { EmptyBindings } from './EmptyBindings';
import { useBindingSheet } from './sheet/BindingSheet';
import { useBindingControls } from './useBindingControls';

/** For a user who has lost Pro. The cards stay, so that a binding can be turned off or deleted. */
function PausedBanner({ bindingCount }: { bindingCount: number }): ReactElement {
  const { translate } = useLocalizer();
  const openPaywall = useOpenPaywall();
  return (
    <Banner
      tone="warning"
      icon={CirclePause}
      title={translate('bindings.gate.pausedTitle', { count: bindingCount })}
      description={translate('bindings.gate.pausedDescription')}
      action={{ label: translate('bindings.gate.pausedAction'), onPress: () => openPaywall() }}
    />
  );
}

/** Completes a "Save anyway" that opened the Paywall, unless its reading is gone. */
function useUnlockedReading(bindings: Binding[]): void {
  const { saveSkippedReading } = useBindingControls();
  useUnlockedAction('saveSkippedReading', ({ bindingId, readingId }) => {
    const binding = bindings.find(({ id }) => id === bindingId);
    const reading = binding?.recentReadings.find(({ id }) => id === readingId);
    if (binding && reading) saveSkippedReading(binding, reading);
  });
}

export function BindingsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const bindings = useBindings();
  const isPaused = useAreBindingsPaused();
  const isNarrowWindow = useIsNarrowWindow();
  const contentInsets = useTabContentInsets();
  const { sheet, openSheet } = useBindingSheet();
  const enabledCount = bindings.filter(({ enabled }) => enabled).length;

  useUnlockedReading(bindings);

  const addButton = bindings.length > 0 && !isPaused && (
    <IconButton icon={Plus} label={translate('bindings.add')} onPress={() => openSheet(null)} />
  );

  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, contentInsets]}>
        <TabHeader
          eyebrow={translate(
            isNarrowWindow ? 'bindings.shortEyebrow' : `bindings.eyebrow.${PLATFORM_NAME}`,
          )}
          title={translate('navigation.tabs.bindings')}
          actions={addButton}
        />
        {bindings.length === 0 && <EmptyBindings onAdd={() => openSheet(null)} />}
        <View style={styles.list}>
          {isPaused && enabledCount > 0 && <PausedBanner bindingCount={enabledCount} />}
          {bindings.map((binding, index) => (
            <Entrance key={binding.id} index={index}>
              <BindingCard binding={binding} onEdit={() => openSheet(binding)} />
            </Entrance>
          ))}
        </View>
      </ScrollView>
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, list: { gap: SPACING.medium } });
