import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { InlineMessage } from '@/components/core/InlineMessage';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { InsetText } from '@/components/layout/Section';
import { useDevice } from '@/data/device';
import { useLocalizer } from '@/data/runtime';
import type { ExistingEntities } from '@/sync/existingEntities';
import { SPACING } from '@/theme/tokens';

const MAX_LISTED_COUNT = 4;

function EntityIdList({ entityIds }: { entityIds: string[] }): ReactElement {
  const { translate } = useLocalizer();
  const omittedCount = entityIds.length - MAX_LISTED_COUNT;
  return (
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
  );
}

interface ExistingEntitiesPageProps {
  existingEntities: ExistingEntities;
  usesDevice: boolean;
}

/** Lists what the hub already has, and warns of what a takeover would lose. */
export function ExistingEntitiesPage({
  existingEntities,
  usesDevice,
}: ExistingEntitiesPageProps): ReactElement {
  const { translate } = useLocalizer();
  const { isAdministrator } = useDevice();
  const { entityIds, deviceName, blockedEntityIds } = existingEntities;
  const [blockedEntityId] = blockedEntityIds;

  return (
    <>
      <InsetText>{translate('household.question.description')}</InsetText>
      {deviceName !== null && (
        <ListGroup>
          <ListRow
            icon={Smartphone}
            iconColor="hub"
            title={deviceName}
            subtitle={translate('household.question.deviceNote')}
          />
        </ListGroup>
      )}
      {usesDevice && !isAdministrator && (
        <InlineMessage
          tone="warning"
          title={translate('household.question.notAdministrator.title')}
          hint={translate('household.question.notAdministrator.hint')}
        />
      )}
      {usesDevice && blockedEntityId !== undefined && (
        <InlineMessage
          tone="warning"
          title={translate('household.question.blocked.title', { entityId: blockedEntityId })}
          hint={translate('household.question.blocked.hint')}
        />
      )}
      {entityIds.length > 0 && <EntityIdList entityIds={entityIds} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
});
