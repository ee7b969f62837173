import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Binding } from '@/bindings/binding';
import { getBindingKind, getBoundEntityIds } from '@/bindings/settings';
import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { MetricIcon } from '@/components/core/MetricIcon';
import { ValueText } from '@/components/core/ValueText';
import { useLocalizer } from '@/data/runtime';
import type { ValuePart } from '@/i18n/valueFormatter';
import { getMetric } from '@/metrics/catalog';
import { useIsNarrowWindow } from '@/theme/textScale';
import { SPACING } from '@/theme/tokens';

import { formatBoundMetric, formatHubValue, formatReadingValue } from './bindingText';
import { EntityIdText } from './EntityIdText';

interface LabeledValueProps {
  label: string;
  parts: ValuePart[];
  layout: 'left' | 'right' | 'row';
  isMuted: boolean;
}

interface ValuePanelProps {
  binding: Binding;
  isMuted: boolean;
}

interface BindingHeadingProps extends ValuePanelProps {
  title: string;
}

function LabeledValue({ label, parts, layout, isMuted }: LabeledValueProps): ReactElement {
  const align = layout === 'row' ? undefined : layout;
  return (
    <View style={layout === 'row' ? styles.labeledRow : styles.column}>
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

/** The metric's icon and `title`, above the entities that the binding reads. */
export function BindingHeading({ binding, title, isMuted }: BindingHeadingProps): ReactElement {
  return (
    <View style={[styles.row, styles.heading]}>
      <MetricIcon metricKey={binding.metricKey} size="large" isMuted={isMuted} />
      <View style={styles.column}>
        <AppText variant="row">{title}</AppText>
        {getBoundEntityIds(binding).map((entityId) => (
          <EntityIdText key={entityId} entityId={entityId} />
        ))}
      </View>
    </View>
  );
}

/** A binding's last reading, as the hub reported it and converted. */
export function ValuePanel({ binding, isMuted }: ValuePanelProps): ReactElement {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const { metricKey } = binding;
  const [reading] = binding.recentReadings;
  const metric = formatBoundMetric(metricKey, translate);
  // Two blood pressures with their units do not fit on one line of a narrow window.
  const isStacked = useIsNarrowWindow() && binding.diastolicEntityId !== null;

  return (
    <Card variant="inset" style={[styles.panel, !isStacked && styles.row]}>
      <LabeledValue
        label={translate('bindings.card.hubValue')}
        parts={formatHubValue(metricKey, reading?.hubValue, localizer).parts}
        layout={isStacked ? 'row' : 'left'}
        isMuted={isMuted}
      />
      {!isStacked && (
        <Icon icon={ArrowRight} color={isMuted ? 'neutral' : getMetric(metricKey).category} />
      )}
      <LabeledValue
        label={
          getBindingKind(binding) === 'total'
            ? translate('bindings.card.increase', { metric })
            : metric
        }
        parts={formatReadingValue(metricKey, reading, localizer).parts}
        layout={isStacked ? 'row' : 'right'}
        isMuted={isMuted || reading?.status === 'skipped'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.medium },
  panel: { gap: SPACING.tiny, paddingVertical: SPACING.rowPadding },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, gap: SPACING.micro },
  labeledRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
});
