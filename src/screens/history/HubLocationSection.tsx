import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { Section } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import { SPACING } from '@/theme/tokens';

/** Says where Home Assistant shows the statistics, with `statisticId` as the example. */
export function HubLocationSection({ statisticId }: { statisticId: string }): ReactElement {
  const { translate } = useLocalizer();
  return (
    <Section title={translate('history.find.title')}>
      <Card style={styles.card}>
        <AppText variant="bodySmall" color="textSecondary">
          {translate('history.find.description')}
        </AppText>
        <Card variant="inset">
          <AppText selectable variant="mono">
            {statisticId}
          </AppText>
        </Card>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.medium } });
