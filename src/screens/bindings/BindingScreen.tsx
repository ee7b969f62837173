import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Binding } from '@/bindings/binding';
import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { useAreBindingsPaused, useBindings } from '@/data/bindings';
import { useLocalizer } from '@/data/runtime';
import { NotFoundScreen } from '@/screens/navigation/errorScreens';
import { BackHeader } from '@/screens/shared/headers';
import { useGoBack } from '@/screens/shared/navigation';
import { SPACING } from '@/theme/tokens';

import { describeCondition } from './bindingStatus';
import { BindingHeading, ValuePanel } from './BindingSummary';
import { formatBoundMetric } from './bindingText';
import { ReadingList } from './ReadingList';
import { useBindingSheet } from './sheet/BindingSheet';
import { StatusCaption } from './StatusCaption';

function SourceCard({ binding }: { binding: Binding }): ReactElement {
  const { translate } = useLocalizer();
  const condition = describeCondition(binding, useAreBindingsPaused(), translate);
  const isMuted = condition?.kind === 'disabled';
  return (
    <Card style={styles.card}>
      <BindingHeading
        binding={binding}
        title={formatBoundMetric(binding.metricKey, translate)}
        isMuted={isMuted}
      />
      <ValuePanel binding={binding} isMuted={isMuted} />
      {condition && <StatusCaption status={condition} />}
    </Card>
  );
}

/** A binding's sensors and its recent readings. */
export function BindingScreen(): ReactElement {
  const { translate } = useLocalizer();
  const { id } = useLocalSearchParams();
  const storedBinding = useBindings().find((candidate) => candidate.id === id);
  // After a deletion in the sheet, the page keeps its content while it closes.
  const [initialBinding] = useState(storedBinding);
  const binding = storedBinding ?? initialBinding;
  const { sheet, openSheet } = useBindingSheet(useGoBack());
  if (!binding) return <NotFoundScreen />;

  const { metricKey, recentReadings } = binding;
  const editButton = (
    <IconButton
      icon={Pencil}
      label={translate('bindings.sheet.editTitle')}
      onPress={() => openSheet(binding)}
    />
  );
  return (
    <ScrollScreen header={<BackHeader title={binding.name} trailing={editButton} />}>
      <SourceCard binding={binding} />
      <Section title={translate('bindings.readings.title')}>
        {recentReadings.length > 0 ? (
          <ReadingList metricKey={metricKey} readings={recentReadings} binding={binding} />
        ) : (
          <ListGroup>
            <ListRow
              icon={Clock}
              title={translate('bindings.readings.emptyTitle')}
              subtitle={translate('bindings.readings.emptyDescription')}
            />
          </ListGroup>
        )}
      </Section>
      {sheet}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.medium } });
