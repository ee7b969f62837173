import ArrowRight from 'lucide-react-native/icons/arrow-right';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { MetricIcon } from '@/components/core/MetricIcon';
import { RADII, SPACING } from '@/theme/tokens';

/** The hub, with an arrow to the metrics that its sensors most often feed. */
export function BindingIllustration(): ReactElement {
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

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  card: { gap: SPACING.small, borderRadius: RADII.sheet },
  iconRow: { flexDirection: 'row', gap: SPACING.small },
});
