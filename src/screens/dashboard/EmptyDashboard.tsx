import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { MetricIcon } from '@/components/core/MetricIcon';
import { useLocalizer } from '@/data/runtime';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

const CARDS = [
  { metricKey: 'steps', position: 'left' },
  { metricKey: 'heart_rate', position: 'center' },
  { metricKey: 'sleep_duration', position: 'right' },
] as const;

/** Three overlapping metric cards without values. */
function CardsIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      {CARDS.map(({ metricKey, position }) => (
        <Card key={metricKey} style={[styles.card, styles[position]]}>
          <MetricIcon metricKey={metricKey} size="huge" />
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </Card>
      ))}
    </View>
  );
}

export function EmptyDashboard(): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  return (
    <EmptyState
      illustration={<CardsIllustration />}
      title={translate('dashboard.empty.title')}
      description={translate('dashboard.empty.description')}
      action={{
        label: translate('dashboard.empty.action'),
        icon: Plus,
        onPress: () => router.navigate('/metrics'),
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  illustration: { flexDirection: 'row', paddingTop: SPACING.huge, paddingBottom: SPACING.large },
  card: { gap: SPACING.small },
  left: { transform: [{ translateY: SPACING.large }, { rotate: '-12deg' }] },
  center: { zIndex: 1, marginHorizontal: -SPACING.small, boxShadow: shadows.floating },
  right: { transform: [{ translateY: SPACING.large }, { rotate: '12deg' }] },
  line: { height: SPACING.small, borderRadius: RADII.full, backgroundColor: colors.track },
  shortLine: { width: '60%', backgroundColor: colors.surfaceRaised },
}));
