import type { ReactElement } from 'react';

import { useLocalizer, useSyncContext } from '@/data/runtime';
import { METRICS } from '@/metrics/catalog';
import { MetricPickerList } from '@/screens/metrics/MetricPickerList';

import { SensorPicker } from '../entities/SensorPicker';
import type { BindingFormValues } from '../form/createBindingFormSchema';
import { selectMetric, selectSensor } from '../form/formChanges';
import { formatBoundMetric } from '../formatBindingValues';
import { ConversionPage } from './ConversionPage';
import { DiscardPage } from './DiscardPage';
import { FormPage } from './FormPage';
import type { EditorProps } from './useBindingEditor';

interface SheetBodyProps extends EditorProps {
  /** Closes the sheet without asking. */
  onClose: () => void;
}

/** The content of the sheet's current page. */
export function SheetBody({ editor, onClose }: SheetBodyProps): ReactElement {
  const { translate } = useLocalizer();
  const { healthStore } = useSyncContext();
  const { values, sensors, sensorQuery } = editor;
  const writableMetrics = METRICS.filter((metric) => healthStore.supportsMetric(metric, 'write'));

  function returnToForm(nextValues: BindingFormValues): void {
    editor.setValues(nextValues);
    editor.showPage('form');
  }

  switch (editor.page) {
    case 'form':
      return <FormPage editor={editor} onClose={onClose} />;
    case 'sensor':
      return (
        <SensorPicker
          sensorQuery={sensorQuery}
          selectedEntityId={values.entityId}
          onSelect={(sensor) => returnToForm(selectSensor(values, sensor, sensors))}
        />
      );
    case 'diastolicSensor':
      return (
        <SensorPicker
          sensorQuery={sensorQuery}
          selectedEntityId={values.diastolicEntityId}
          onSelect={(sensor) => returnToForm({ ...values, diastolicEntityId: sensor.entityId })}
        />
      );
    case 'metric':
      return (
        <MetricPickerList
          metrics={writableMetrics}
          selectedKey={values.metricKey}
          formatLabel={(metric) => formatBoundMetric(metric.key, translate)}
          onSelect={(metricKey) => returnToForm(selectMetric(values, metricKey, sensors))}
        />
      );
    case 'conversion':
      return <ConversionPage editor={editor} />;
    case 'discard':
      return <DiscardPage onDiscard={onClose} onCancel={() => editor.showPage('form')} />;
  }
}
