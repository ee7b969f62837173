import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactElement, useState } from 'react';

import { createPullAction } from '@/commands/commandCatalog';
import { BottomSheet } from '@/components/core/BottomSheet';
import { playSelectionHaptic } from '@/components/core/feedback';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { SelectionMark } from '@/components/core/SelectionMark';
import { useBindings } from '@/data/bindings';
import { useLocalizer } from '@/data/runtime';
import { getMetric } from '@/metrics/catalog';

import { ActionCard } from './ActionCard';
import { NoBindingsCard } from './NoBindingsCard';

export function BindingActionCard(): ReactElement {
  const { translate } = useLocalizer();
  const bindings = useBindings();
  const [selectedId, setSelectedId] = useState<string>();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const binding = bindings.find(({ id }) => id === selectedId) ?? bindings[0];

  function selectBinding(bindingId: string): void {
    playSelectionHaptic();
    setSelectedId(bindingId);
    setIsPickerVisible(false);
  }

  if (!binding) return <NoBindingsCard />;
  return (
    <>
      <ActionCard
        key={binding.id}
        action={createPullAction(binding, translate)}
        icon={ArrowDown}
        iconColor={getMetric(binding.metricKey).category}
        onChangeParameter={bindings.length > 1 ? () => setIsPickerVisible(true) : undefined}
      />
      <BottomSheet
        isVisible={isPickerVisible}
        title={translate('shortcuts.chooseBinding')}
        closeLabel={translate('common.close')}
        onClose={() => setIsPickerVisible(false)}
      >
        <ListGroup role="radiogroup" aria-label={translate('navigation.tabs.bindings')}>
          {bindings.map(({ id, name, entityId, metricKey }) => (
            <ListRow
              key={id}
              role="radio"
              title={name}
              subtitle={entityId}
              isSubtitleMono
              leading={<MetricIcon metricKey={metricKey} />}
              accessory={<SelectionMark isSelected={id === binding.id} />}
              isChecked={id === binding.id}
              onPress={() => selectBinding(id)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}
