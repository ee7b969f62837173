import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Sparkline } from '@/components/charts/Sparkline';
import { Card } from '@/components/core/Card';
import { IconCaption } from '@/components/core/IconCaption';
import { useLocalizer } from '@/data/runtime';
import { SPACING } from '@/theme/tokens';

const CHART_HEIGHT = 56;
const PUSHED_HEART_RATES = [72, 68, 64, 64, 64, 64, 64, 64, 64, 64, 64, 64, 64, 76];
const RECORDED_HEART_RATES = [72, 68, 64, 56, 52, 58, 51, 49, 57, 53, 61, 56, 64, 76];

/** One night's heart rate as the hub draws it without and with imported statistics. */
export function HistoryIllustration(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <Card aria-hidden style={styles.stack}>
      <Card variant="inset" style={styles.stack}>
        <IconCaption icon={Moon} text={translate('history.intro.before')} />
        <Sparkline
          variant="line"
          color="neutral"
          values={PUSHED_HEART_RATES}
          height={CHART_HEIGHT}
        />
      </Card>
      <Card variant="inset" style={styles.stack}>
        <IconCaption icon={HeartPulse} iconColor="heart" text={translate('history.intro.after')} />
        <Sparkline
          variant="line"
          color="heart"
          values={RECORDED_HEART_RATES}
          height={CHART_HEIGHT}
        />
      </Card>
    </Card>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.small } });
