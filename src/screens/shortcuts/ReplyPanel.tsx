import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reply } from '@/commands/commandSchema';
import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { Entrance } from '@/components/core/Entrance';
import { useAnnouncement } from '@/components/core/feedback';
import { Icon } from '@/components/core/Icon';
import { ValueText } from '@/components/core/ValueText';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { getPreferredUnit } from '@/metrics/units';
import { SPACING } from '@/theme/tokens';

interface ReplyPanelProps {
  reply: Reply;
  metric: MetricDef | undefined;
}

/** The value that a shortcut would receive, and the sentence that Siri would speak. */
export function ReplyPanel({ reply, metric }: ReplyPanelProps): ReactElement {
  const { formatNumber, formatUnit, units } = useLocalizer();
  const { ok, message, value } = reply;
  const hasValue = metric !== undefined && value !== undefined;
  useAnnouncement(message);

  return (
    <Entrance>
      <Card accessible role={ok ? 'status' : 'alert'} variant="inset" style={styles.panel}>
        {hasValue && (
          <ValueText
            parts={[
              {
                number: formatNumber(value),
                unit: formatUnit(getPreferredUnit(metric, units), value),
              },
            ]}
          />
        )}
        <View style={styles.messageRow}>
          {!hasValue && (
            <View style={styles.icon}>
              <Icon
                icon={ok ? CircleCheck : CircleAlert}
                size="small"
                color={ok ? 'success' : 'warning'}
              />
            </View>
          )}
          <AppText variant="bodySmall" color="textSecondary" style={styles.message}>
            {message}
          </AppText>
        </View>
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.tiny,
    marginHorizontal: SPACING.cardPadding,
    marginBottom: SPACING.rowPadding,
  },
  messageRow: { flexDirection: 'row', gap: SPACING.small },
  icon: { paddingTop: SPACING.micro },
  message: { flex: 1 },
});
