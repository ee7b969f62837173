import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/core/EmptyState';
import { Entrance } from '@/components/core/Entrance';
import { useLocalizer } from '@/data/runtime';
import type { Binding } from '@/stores/bindingStore';
import { SPACING } from '@/theme/tokens';

import { BindingIllustration } from './BindingIllustration';
import { SwipeableBindingCard } from './SwipeableBindingCard';
import { useBindingListActions } from './useBindingListActions';

interface BindingListProps {
  bindings: Binding[];
  onAdd: () => void;
  onEdit: (binding: Binding) => void;
}

export function BindingList({ bindings, onAdd, onEdit }: BindingListProps): ReactElement {
  const { translate } = useLocalizer();
  const { setEnabled, deleteWithUndo } = useBindingListActions();

  if (bindings.length === 0) {
    return (
      <EmptyState
        illustration={<BindingIllustration />}
        title={translate('bindings.empty.title')}
        description={translate('bindings.empty.description')}
        action={{ label: translate('bindings.add'), icon: Plus, onPress: onAdd }}
      />
    );
  }

  return (
    <View style={styles.list}>
      {bindings.map((binding, index) => (
        <Entrance key={binding.id} index={index}>
          <SwipeableBindingCard
            binding={binding}
            onEdit={() => onEdit(binding)}
            onToggle={(isEnabled) => setEnabled(binding, isEnabled)}
            onDelete={() => deleteWithUndo(binding.id)}
          />
        </Entrance>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.medium } });
