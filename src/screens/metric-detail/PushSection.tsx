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
import { Footnote } from '@/components/layout/Section';
import { useIsEntitled } from '@/data/entitlement';
import { useCanRenameEntities } from '@/data/household';
import { useEntityId } from '@/data/metrics';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { getSensor, getSensorKeys, type SensorKey } from '@/metrics/sensors';
import { PushToggle } from '@/screens/shared/PushToggle';
import { useErrorToast } from '@/screens/shared/userActions';

import { EntityIdSheet } from './EntityIdSheet';

function CopyButton({ entityId, label }: { entityId: string; label: string }): ReactElement {
  const { translate } = useLocalizer();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();

  async function copyEntityId(): Promise<void> {
    await setStringAsync(entityId);
    showToast({ message: translate('metricDetail.entity.copied') });
  }

  return (
    <IconButton
      variant="plain"
      icon={Copy}
      label={label}
      onPress={() => showErrorOnFailure(copyEntityId())}
    />
  );
}

function FurtherSensorRow({ sensorKey }: { sensorKey: SensorKey }): ReactElement {
  const { translate } = useLocalizer();
  const entityId = useEntityId(sensorKey);
  const sensor = translate(getSensor(sensorKey).labelKey);

  return (
    <ListRow
      title={sensor}
      subtitle={entityId}
      isSubtitleMono
      control={
        <CopyButton
          entityId={entityId}
          label={translate('metricDetail.entity.copySensor', { sensor })}
        />
      }
    />
  );
}

/** The push toggle and the entities that receive the pushes. */
export function PushSection({ metric }: { metric: MetricDef }): ReactElement {
  const { translate } = useLocalizer();
  const entityId = useEntityId(metric.key);
  const isEntitled = useIsEntitled(metric.key);
  const canRename = useCanRenameEntities();
  const [isEditing, setIsEditing] = useState(false);
  const furtherSensorKeys = getSensorKeys(metric.key).filter((key) => key !== metric.key);

  return (
    <>
      <ListGroup>
        <ListRow
          title={translate('metricDetail.pushToHub')}
          accessory={
            !isEntitled && <Badge icon={Lock} tone="neutral" label={translate('common.pro')} />
          }
          control={<PushToggle metric={metric} />}
        />
        <ListRow
          title={translate('metricDetail.entity.title')}
          titleIcon={canRename ? Pencil : undefined}
          subtitle={entityId}
          isSubtitleMono
          aria-label={translate('metricDetail.entity.edit', { entityId })}
          onPress={canRename ? () => setIsEditing(true) : undefined}
          control={<CopyButton entityId={entityId} label={translate('metricDetail.entity.copy')} />}
        />
        {furtherSensorKeys.map((key) => (
          <FurtherSensorRow key={key} sensorKey={key} />
        ))}
      </ListGroup>
      {!canRename && <Footnote text={translate('device.entityId.needsAdministrator')} />}
      <EntityIdSheet
        metricKey={metric.key}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
