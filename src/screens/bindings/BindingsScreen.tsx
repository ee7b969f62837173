import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/core/IconButton';
import { useTabContentInsets } from '@/components/layout/insets';
import { Screen } from '@/components/layout/Screen';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import { TabHeader } from '@/screens/shared/headers';
import type { Binding } from '@/stores/bindingStore';

import { PLATFORM_NAME } from '../shared/platformName';
import { BindingList } from './BindingList';
import { BindingsGate } from './BindingsGate';
import { BindingSheet } from './sheet/BindingSheet';

/** Kept after the sheet closes, so that its content stays during the closing animation. */
interface SheetState {
  /** Differs for each opening, which gives the sheet a new form. */
  key: string;
  binding: Binding | null;
  isVisible: boolean;
}

export function BindingsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const { bindingStore, createUuid } = useSyncContext();
  const bindings = useStore(bindingStore, (state) => state.bindings);
  const isAllowed = useIsEntitled('bindings');
  const contentInsets = useTabContentInsets();
  const [sheet, setSheet] = useState<SheetState | null>(null);

  function openSheet(binding: Binding | null): void {
    setSheet({ key: createUuid(), binding, isVisible: true });
  }

  const addButton = isAllowed && bindings.length > 0 && (
    <IconButton icon={Plus} label={translate('bindings.add')} onPress={() => openSheet(null)} />
  );

  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, contentInsets]}>
        <TabHeader
          eyebrow={translate(`bindings.eyebrow.${PLATFORM_NAME}`)}
          title={translate('navigation.tabs.bindings')}
          actions={addButton}
        />
        {isAllowed ? (
          <BindingList bindings={bindings} onAdd={() => openSheet(null)} onEdit={openSheet} />
        ) : (
          <BindingsGate bindingCount={bindings.length} />
        )}
      </ScrollView>
      {sheet && (
        <BindingSheet
          key={sheet.key}
          binding={sheet.binding}
          isVisible={sheet.isVisible}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
