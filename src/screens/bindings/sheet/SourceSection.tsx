import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { findSensor } from '@/bindings/bindableSensors';
import { IconTile } from '@/components/core/IconTile';
import { InlineMessage } from '@/components/core/InlineMessage';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { useLocalizer } from '@/data/runtime';
import { getMetric } from '@/metrics/catalog';
import { PLATFORM_NAME } from '@/screens/shared/platformName';

import { formatBoundMetric } from '../bindingText';
import { EntityIdText } from '../EntityIdText';
import { describeConversion } from '../form/conversionText';
import type { EditorProps } from './useBindingEditor';

interface EntityRowProps {
  title: string;
  entityId: string | null;
  onPress: () => void;
}

function EntityRow({ title, entityId, onPress }: EntityRowProps): ReactElement {
  const { translate } = useLocalizer();
  return (
    <ListRow
      hasChevron
      icon={House}
      iconColor="hub"
      title={title}
      subtitle={
        entityId ? <EntityIdText entityId={entityId} /> : translate('bindings.sheet.sensor')
      }
      onPress={onPress}
    />
  );
}

/** The rows that open the sensor, metric and conversion pages. */
export function SourceSection({ editor }: EditorProps): ReactElement {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const { values, errors, sensors, showPage } = editor;
  const { entityId, metricKey } = values;
  const isBloodPressure = metricKey === 'blood_pressure_systolic';
  const sensorName =
    findSensor(sensors, entityId)?.name ?? translate('bindings.sheet.unnamedSensor');
  const errorMessage = (errors.entityId ?? errors.metricKey ?? errors.assumedUnit)?.message;

  return (
    <>
      <ListGroup>
        <EntityRow
          title={isBloodPressure ? translate('bindings.sheet.systolicSensor') : sensorName}
          entityId={entityId}
          onPress={() => showPage('sensor')}
        />
        {isBloodPressure && (
          <EntityRow
            title={translate('bindings.sheet.diastolicSensor')}
            entityId={values.diastolicEntityId}
            onPress={() => showPage('diastolicSensor')}
          />
        )}
        <ListRow
          hasChevron
          leading={
            metricKey ? (
              <MetricIcon metricKey={metricKey} />
            ) : (
              <IconTile icon={HeartPulse} color="neutral" />
            )
          }
          title={
            metricKey ? formatBoundMetric(metricKey, translate) : translate('bindings.sheet.metric')
          }
          subtitle={translate(`bindings.sheet.metricCaption.${PLATFORM_NAME}`)}
          onPress={() => showPage('metric')}
        />
        {metricKey && (
          <ListRow
            hasChevron
            icon={Ruler}
            iconColor="vitals"
            {...describeConversion(values, getMetric(metricKey), localizer)}
            onPress={() => showPage('conversion')}
          />
        )}
      </ListGroup>
      {errorMessage !== undefined && <InlineMessage tone="error" title={errorMessage} />}
    </>
  );
}
