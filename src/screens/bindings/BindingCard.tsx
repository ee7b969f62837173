import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { MetricIcon } from '@/components/core/MetricIcon';
import { PressableScale } from '@/components/core/PressableScale';
import { Toggle } from '@/components/core/Toggle';
import { ValueText } from '@/components/core/ValueText';
import { useLocalizer } from '@/data/runtime';
import type { ValuePart } from '@/i18n/valueFormatter';
import { getMetric } from '@/metrics/catalog';
import { type Binding, getBoundEntityIds } from '@/stores/bindingStore';
import { SIZES, SPACING } from '@/theme/tokens';

import { BindingStatusRow } from './BindingStatusRow';
import { EntityIdText } from './EntityIdText';
import { formatBoundMetric, formatConvertedValue, formatHubValue } from './formatBindingValues';

export interface BindingCardProps {
  binding: Binding;
  onEdit: () => void;
  onToggle: (isEnabled: boolean) => void;
  onDelete: () => void;
}

interface LabeledValueProps {
  label: string;
  parts: ValuePart[];
  align: 'left' | 'right';
  isMuted: boolean;
}

function LabeledValue({ label, parts, align, isMuted }: LabeledValueProps): ReactElement {
  return (
    <View style={styles.column}>
      <AppText variant="caption" color="textTertiary" align={align}>
        {label}
      </AppText>
      <ValueText
        parts={parts}
        size="row"
        align={align}
        color={isMuted ? 'textTertiary' : 'textPrimary'}
      />
    </View>
  );
}

/** A binding with the last value pulled from the hub, that value converted, and its result. */
export function BindingCard({
  binding,
  onEdit,
  onToggle,
  onDelete,
}: BindingCardProps): ReactElement {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const { name, metricKey, cursor } = binding;
  const isMuted = !binding.enabled;
  const metric = formatBoundMetric(metricKey, translate);
  const hubValue = formatHubValue(cursor, localizer);
  const value = formatConvertedValue(binding, cursor, localizer);
  const label = cursor
    ? translate('bindings.card.label', { name, hubValue: hubValue.text, value: value.text, metric })
    : translate('bindings.card.labelWithoutValue', { name, metric });

  return (
    <Card style={styles.stack}>
      <PressableScale
        aria-label={label}
        accessibilityHint={translate('bindings.card.editHint')}
        accessibilityActions={[{ name: 'delete', label: translate('bindings.card.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete();
        }}
        onPress={onEdit}
        style={styles.stack}
      >
        <View style={[styles.row, styles.header]}>
          <MetricIcon metricKey={metricKey} size="large" isMuted={isMuted} />
          <View style={styles.column}>
            <AppText variant="row">{name}</AppText>
            {getBoundEntityIds(binding).map((entityId) => (
              <EntityIdText key={entityId} entityId={entityId} />
            ))}
          </View>
        </View>
        <Card variant="inset" style={[styles.row, styles.values]}>
          <LabeledValue
            label={translate('bindings.card.hubValue')}
            parts={hubValue.parts}
            align="left"
            isMuted={isMuted}
          />
          <Icon icon={ArrowRight} color={isMuted ? 'neutral' : getMetric(metricKey).category} />
          <LabeledValue label={metric} parts={value.parts} align="right" isMuted={isMuted} />
        </Card>
      </PressableScale>
      <BindingStatusRow binding={binding} />
      {/* A sibling of the pressable, because a screen reader cannot reach a nested control. */}
      <View style={styles.toggle}>
        <Toggle
          label={translate('bindings.card.toggle', { name })}
          isOn={binding.enabled}
          onChange={onToggle}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.medium },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, gap: SPACING.micro },
  header: { gap: SPACING.medium, paddingRight: SIZES.touchTarget + SPACING.medium },
  values: { gap: SPACING.tiny, paddingVertical: SPACING.rowPadding },
  toggle: { position: 'absolute', top: SPACING.cardPadding, right: SPACING.cardPadding },
});
