import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, type FieldErrors, useForm, useWatch } from 'react-hook-form';

import { playErrorHaptic, playSuccessHaptic } from '@/components/core/feedback';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import type { Binding } from '@/stores/bindingStore';

import { describeBindingConflict } from '../describeBindingConflict';
import type { HubSensor } from '../entities/hubSensors';
import { type SensorQuery, useHubSensors } from '../entities/useHubSensors';
import {
  type BindingDraft,
  type BindingFormValues,
  createBindingFormSchema,
} from '../form/createBindingFormSchema';
import { createFormValues } from '../form/createFormValues';
import { createPreview, type Preview } from '../form/createPreview';

export type SheetPage = 'form' | 'sensor' | 'diastolicSensor' | 'metric' | 'conversion' | 'discard';

/** The state that the pages of the binding sheet share. */
export interface BindingEditor {
  /** Null for a new binding. */
  binding: Binding | null;
  page: SheetPage;
  showPage: (page: SheetPage) => void;
  control: Control<BindingFormValues, unknown, BindingDraft>;
  values: BindingFormValues;
  /** Replaces the values, and clears the errors of the previous ones. */
  setValues: (values: BindingFormValues) => void;
  errors: FieldErrors<BindingFormValues>;
  isDirty: boolean;
  sensorQuery: SensorQuery;
  sensors: HubSensor[];
  preview: Preview;
  isSaving: boolean;
  /** Validates and saves. A conflict or a failed save becomes `errors.root`. */
  submitForm: () => void;
}

export interface EditorProps {
  editor: BindingEditor;
}

export function useBindingEditor(binding: Binding | null, onSaved: () => void): BindingEditor {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const { bindings, createUuid } = useSyncContext();
  const sensorQuery = useHubSensors();
  const sensors = sensorQuery.data ?? [];
  const [page, showPage] = useState<SheetPage>(binding ? 'form' : 'sensor');
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: createFormValues(binding, localizer),
    resolver: zodResolver(createBindingFormSchema(localizer)),
    mode: 'onTouched',
  });
  const values = useWatch({ control, compute: (allValues: BindingFormValues) => allValues });

  function showSaveError(message: string): void {
    playErrorHaptic();
    setError('root', { message });
  }

  const saveMutation = useMutation({
    mutationFn: (draft: BindingDraft) =>
      bindings.saveBinding({
        ...draft,
        id: binding?.id ?? createUuid(),
        enabled: binding?.enabled ?? true,
      }),
    onSuccess(conflict) {
      if (conflict) return showSaveError(describeBindingConflict(conflict, translate));
      playSuccessHaptic();
      onSaved();
    },
    onError: () => showSaveError(translate('common.actionFailed')),
  });

  function handleInvalidForm({ factor, offset }: FieldErrors<BindingFormValues>): void {
    playErrorHaptic();
    if (factor ?? offset) showPage('conversion');
  }

  return {
    binding,
    page,
    showPage,
    control,
    values,
    setValues: (nextValues) => reset(nextValues, { keepDefaultValues: true }),
    errors: formState.errors,
    isDirty: formState.isDirty,
    sensorQuery,
    sensors,
    preview: createPreview(values, sensors, localizer),
    isSaving: saveMutation.isPending,
    submitForm: () => void handleSubmit((draft) => saveMutation.mutate(draft), handleInvalidForm)(),
  };
}
