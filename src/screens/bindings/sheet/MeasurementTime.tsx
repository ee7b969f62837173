import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { findSensor, listTimeAttributes } from '@/bindings/bindableSensors';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { InsetText } from '@/components/layout/Section';
import { useLocalizer, useNow } from '@/data/runtime';

import { ChoiceRow } from './ChoiceRow';
import type { BindingEditor, EditorProps } from './useBindingEditor';

function getTimeSensorName({ values, sensorQuery }: BindingEditor): string | null {
  const sensor = findSensor(sensorQuery.data?.timestampSensors ?? [], values.timeEntityId);
  return sensor?.name ?? values.timeEntityId;
}

export function MeasurementTimeRow({ editor }: EditorProps): ReactElement {
  const { translate } = useLocalizer();
  const { timeAttributeName } = editor.values;
  const subtitle =
    timeAttributeName === null
      ? (getTimeSensorName(editor) ?? translate('bindings.time.arrival'))
      : translate('bindings.time.attribute', { name: timeAttributeName });
  return (
    <ListRow
      hasChevron
      icon={Clock}
      iconColor="sleep"
      title={translate('bindings.time.title')}
      subtitle={subtitle}
      onPress={() => editor.showPage('time')}
    />
  );
}

/** Offers the time of arrival, each timestamp attribute of the sensor, and a timestamp sensor. */
export function MeasurementTimePage({ editor }: EditorProps): ReactElement {
  const { translate, formatDayAndTime } = useLocalizer();
  const now = useNow();
  const { values, sensors, sensorQuery } = editor;
  const sensor = findSensor(sensors, values.entityId);
  const hasTimestampSensors =
    values.timeEntityId !== null || Boolean(sensorQuery.data?.timestampSensors.length);

  function selectAttribute(timeAttributeName: string | null): void {
    editor.returnToForm({ ...values, timeEntityId: null, timeAttributeName });
  }

  return (
    <>
      <InsetText>{translate('bindings.time.description')}</InsetText>
      <ListGroup role="radiogroup" aria-label={translate('bindings.time.title')}>
        <ChoiceRow
          title={translate('bindings.time.arrival')}
          subtitle={translate('bindings.time.arrivalCaption')}
          isChecked={values.timeEntityId === null && values.timeAttributeName === null}
          onPress={() => selectAttribute(null)}
        />
        {sensor &&
          listTimeAttributes(sensor).map(({ attributeName, time }) => (
            <ChoiceRow
              key={attributeName}
              title={translate('bindings.time.attribute', { name: attributeName })}
              subtitle={formatDayAndTime(time, now)}
              isChecked={attributeName === values.timeAttributeName}
              onPress={() => selectAttribute(attributeName)}
            />
          ))}
        {hasTimestampSensors && (
          <ChoiceRow
            title={translate('bindings.time.sensor')}
            subtitle={getTimeSensorName(editor) ?? translate('bindings.sheet.sensor')}
            isChecked={values.timeEntityId !== null}
            onPress={() => editor.showPage('timeSensor')}
          />
        )}
      </ListGroup>
      {!hasTimestampSensors && sensorQuery.isSuccess && (
        <InsetText variant="caption">{translate('bindings.time.noSensors')}</InsetText>
      )}
    </>
  );
}
