import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { InsetText } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import { SPACING } from '@/theme/tokens';

const MAX_LISTED_COUNT = 5;

export function ExistingEntities({ entityIds }: { entityIds: string[] }): ReactElement {
  const { translate } = useLocalizer();
  const omittedCount = entityIds.length - MAX_LISTED_COUNT;
  return (
    <>
      <InsetText>{translate('household.question.description')}</InsetText>
      <Card accessible style={styles.card}>
        {entityIds.slice(0, MAX_LISTED_COUNT).map((entityId) => (
          <AppText key={entityId} variant="mono">
            {entityId}
          </AppText>
        ))}
        {omittedCount > 0 && (
          <AppText variant="caption" color="textTertiary">
            {translate('household.question.moreSensors', { count: omittedCount })}
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
});
