import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { Binding } from '@/bindings/binding';
import { Button } from '@/components/core/Button';
import { InlineMessage } from '@/components/core/InlineMessage';
import { useBindings, useWritableMetrics } from '@/data/bindings';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer } from '@/data/runtime';
import type { PlainTranslationKey } from '@/i18n/translation';
import { MetricPickerList } from '@/screens/metrics/MetricPickerList';
import { FormSheet } from '@/screens/shared/discard';
import { useOpenPaywall, useUnlockedAction } from '@/screens/shared/proGate';

import { formatBoundMetric } from '../bindingText';
import { selectMetric, selectSensor } from '../form/formChanges';
import { useBindingControls } from '../useBindingControls';
import { ConversionPage } from './ConversionPage';
import { FormPage } from './FormPage';
import { MeasurementTimePage } from './MeasurementTime';
import { PastReadingsPage } from './PastReadings';
import { SensorPicker } from './SensorPicker';
import {
  type BindingEditor,
  type EditorProps,
  type SheetPage,
  useBindingEditor,
} from './useBindingEditor';

const LIST_PAGES: SheetPage[] = ['sensor', 'diastolicSensor', 'timeSensor', 'metric'];
const PAGES_WITH_FOOTER: SheetPage[] = ['form', 'conversion', 'pastReadings'];

interface SheetBodyProps extends EditorProps {
  onDelete: (bindingId: string) => void;
}

interface BindingSheetProps {
  /** The binding to edit, or null to add one. */
  binding: Binding | null;
  isVisible: boolean;
  onClose: () => void;
  onDelete: (bindingId: string) => void;
}

/** Kept after the sheet closes, so that its content stays during the closing animation. */
interface SheetState extends Pick<BindingSheetProps, 'binding' | 'isVisible'> {
  /** The sheet's key, which gives each opening a new form. */
  openCount: number;
}

interface BindingSheetControls {
  /** The element that the screen renders. */
  sheet: ReactElement | null;
  openSheet: (binding: Binding | null) => void;
}

function getTitleKey({ page, binding, values }: BindingEditor): PlainTranslationKey {
  const isBloodPressure = values.metricKey === 'blood_pressure_systolic';
  const titleKeys: Record<SheetPage, PlainTranslationKey> = {
    form: binding ? 'bindings.sheet.editTitle' : 'bindings.sheet.newTitle',
    sensor: isBloodPressure ? 'bindings.sheet.systolicSensor' : 'bindings.sheet.sensor',
    diastolicSensor: 'bindings.sheet.diastolicSensor',
    metric: 'bindings.sheet.metric',
    conversion: 'bindings.conversion.title',
    time: 'bindings.time.title',
    timeSensor: 'bindings.time.title',
    pastReadings: 'bindings.history.review',
  };
  return titleKeys[page];
}

function SheetBody({ editor, onDelete }: SheetBodyProps): ReactElement | null {
  const { translate } = useLocalizer();
  const writableMetrics = useWritableMetrics();
  const { values, sensors, sensorQuery, pastReadings, returnToForm } = editor;

  switch (editor.page) {
    case 'form':
      return <FormPage editor={editor} onDelete={onDelete} />;
    case 'sensor':
      return (
        <SensorPicker
          sensorQuery={sensorQuery}
          listName="numericSensors"
          selectedEntityId={values.entityId}
          onSelect={(sensor) => returnToForm(selectSensor(values, sensor, sensors))}
        />
      );
    case 'diastolicSensor':
      return (
        <SensorPicker
          sensorQuery={sensorQuery}
          listName="numericSensors"
          selectedEntityId={values.diastolicEntityId}
          onSelect={(sensor) => returnToForm({ ...values, diastolicEntityId: sensor.entityId })}
        />
      );
    case 'timeSensor':
      return (
        <SensorPicker
          sensorQuery={sensorQuery}
          listName="timestampSensors"
          selectedEntityId={values.timeEntityId}
          onSelect={(sensor) =>
            returnToForm({ ...values, timeEntityId: sensor.entityId, timeAttributeName: null })
          }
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
    case 'time':
      return <MeasurementTimePage editor={editor} />;
    case 'pastReadings':
      return (
        values.metricKey &&
        pastReadings && (
          <PastReadingsPage metricKey={values.metricKey} pastReadings={pastReadings} />
        )
      );
  }
}

function SheetFooter({ editor }: EditorProps): ReactElement {
  const { translate } = useLocalizer();
  const saveError = editor.errors.root?.message;

  if (editor.page !== 'form') {
    return <Button label={translate('common.done')} onPress={() => editor.showPage('form')} />;
  }

  return (
    <>
      {saveError !== undefined && <InlineMessage tone="error" title={saveError} />}
      <Button
        label={translate('bindings.sheet.save')}
        isLoading={editor.isSaving}
        onPress={editor.submitForm}
      />
    </>
  );
}

/** Adds or edits a binding. Its pickers are pages of one sheet, because iOS cannot swap modals. */
function BindingSheet({ binding, isVisible, onClose, onDelete }: BindingSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const editor = useBindingEditor(binding, onClose);
  const { page, showPage, isDirty } = editor;
  const canGoBack = (binding !== null || isDirty) && page !== 'form';
  const backAction = {
    label: translate('common.back'),
    onPress: () => showPage(page === 'timeSensor' ? 'time' : 'form'),
  };

  return (
    <FormSheet
      isVisible={isVisible}
      title={translate(getTitleKey(editor))}
      hasUnsavedInput={isDirty}
      onClose={onClose}
      backAction={canGoBack ? backAction : undefined}
      bodyLayout={LIST_PAGES.includes(page) ? 'fixed' : 'scroll'}
      footer={PAGES_WITH_FOOTER.includes(page) ? <SheetFooter editor={editor} /> : undefined}
    >
      <SheetBody editor={editor} onDelete={onDelete} />
    </FormSheet>
  );
}

/** Gives a screen the binding sheet. Without Pro, `openSheet` opens the Paywall. */
export function useBindingSheet(onDelete?: () => void): BindingSheetControls {
  const isEntitled = useIsEntitled('bindings');
  const openPaywall = useOpenPaywall();
  const { deleteWithUndo } = useBindingControls();
  const bindings = useBindings();
  const isFocused = useIsFocused();
  const [state, setState] = useState<SheetState | null>(null);

  function openSheet(binding: Binding | null): void {
    if (isEntitled) setState({ binding, isVisible: true, openCount: (state?.openCount ?? 0) + 1 });
    else openPaywall({ name: 'openBindingSheet', bindingId: binding?.id ?? null });
  }

  // A demo binding no longer exists after connecting, and the sheet then adds a new one.
  useUnlockedAction(
    'openBindingSheet',
    ({ bindingId }) => openSheet(bindings.find(({ id }) => id === bindingId) ?? null),
    () => isFocused,
  );

  function closeSheet(): void {
    setState(state && { ...state, isVisible: false });
  }

  function handleDelete(bindingId: string): void {
    closeSheet();
    deleteWithUndo(bindingId);
    onDelete?.();
  }

  return {
    sheet: state && (
      <BindingSheet
        key={state.openCount}
        binding={state.binding}
        isVisible={state.isVisible}
        onClose={closeSheet}
        onDelete={handleDelete}
      />
    ),
    openSheet,
  };
}
