import ArrowRight from 'lucide-react-native/icons/arrow-right';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { Icon } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { MetricIcon } from '@/components/core/MetricIcon';
import { useAreBindingsPaused } from '@/data/bindings';
import { useLocalizer } from '@/data/runtime';
import { useOpenPaywall } from '@/screens/shared/proGate';
import { RADII, SPACING } from '@/theme/tokens';

/** The hub, with an arrow to the metrics that are most often bound. */
function BindingIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.illustration}>
      <Card style={styles.card}>
        <IconTile icon={House} color="hub" size="huge" />
      </Card>
      <Icon icon={ArrowRight} size="large" color="accent" />
      <Card style={styles.card}>
        <View style={styles.iconRow}>
          <MetricIcon metricKey="weight" size="large" />
          <MetricIcon metricKey="blood_pressure_systolic" size="large" />
        </View>
        <View style={styles.iconRow}>
          <MetricIcon metricKey="body_temperature" size="large" />
          <MetricIcon metricKey="sleep_duration" size="large" />
        </View>
      </Card>
    </View>
  );
}

/** Explains bindings, and leads to the sheet or, without Pro, to the Paywall. */
export function EmptyBindings({ onAdd }: { onAdd: () => void }): ReactElement {
  const { translate } = useLocalizer();
  const openPaywall = useOpenPaywall();
  const isLocked = useAreBindingsPaused();
  const textGroup = isLocked ? 'gate' : 'empty';
  const action = isLocked
    ? { label: translate('bindings.gate.action'), icon: Sparkles, onPress: () => openPaywall() }
    : { label: translate('bindings.add'), icon: Plus, onPress: onAdd };

  return (
    <EmptyState
      illustration={<BindingIllustration />}
      title={translate(`bindings.${textGroup}.title`)}
      description={translate(`bindings.${textGroup}.description`)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  card: { gap: SPACING.small, borderRadius: RADII.sheet },
  iconRow: { flexDirection: 'row', gap: SPACING.small },
});
