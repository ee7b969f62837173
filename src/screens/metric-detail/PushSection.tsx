import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { Badge } from '@/components/core/Badge';
import { IconButton } from '@/components/core/IconButton';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { useShowToast } from '@/components/core/Toast';
import { useIsEntitled } from '@/data/entitlement';
import { useMetricSetting } from '@/data/metrics';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { PushToggle } from '@/screens/shared/PushToggle';
import { useErrorToast } from '@/screens/shared/userActions';

import { EntityIdSheet } from './EntityIdSheet';

/** The push toggle and the entity that receives the pushes. */
export function PushSection({ metric }: { metric: MetricDef }): ReactElement {
  const { translate } = useLocalizer();
  const { entityId } = useMetricSetting(metric.key);
  const isAllowed = useIsEntitled(metric.key);
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();
  const [isEditing, setIsEditing] = useState(false);

  async function copyEntityId(): Promise<void> {
    await setStringAsync(entityId);
    showToast({ message: translate('metricDetail.entity.copied') });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={translate('metricDetail.pushToHub')}
          accessory={
            !isAllowed && <Badge icon={Lock} tone="neutral" label={translate('common.pro')} />
          }
          control={<PushToggle metric={metric} />}
        />
        <ListRow
          title={translate('metricDetail.entity.title')}
          titleIcon={Pencil}
          subtitle={entityId}
          isSubtitleMono
          aria-label={translate('metricDetail.entity.edit', { entityId })}
          onPress={() => setIsEditing(true)}
          control={
            <IconButton
              variant="plain"
              icon={Copy}
              label={translate('metricDetail.entity.copy')}
              onPress={() => showErrorOnFailure(copyEntityId())}
            />
          }
        />
      </ListGroup>
      <EntityIdSheet
        metricKey={metric.key}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
