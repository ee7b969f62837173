import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, type FieldErrors, useForm, useWatch } from 'react-hook-form';

import type { BindableSensor, BindableSensors } from '@/bindings/bindableSensors';
import type { Binding } from '@/bindings/binding';
import type { BindingSettings } from '@/bindings/settings';
import { playErrorHaptic, playSuccessHaptic } from '@/components/core/feedback';
import { useBindableSensors, useBindingActions, useBindingPreview } from '@/data/bindings';
import { useLocalizer } from '@/data/runtime';
import type { BindingPreview } from '@/sync/pull/preview';

import { describeBindingConflict } from '../bindingText';
import {
  type BindingDraft,
  type BindingFormValues,
  createBindingFormSchema,
} from '../form/formSchema';
import { createFormValues } from '../form/formValues';

export type SheetPage =
  | 'form'
  | 'sensor'
  | 'diastolicSensor'
  | 'metric'
  | 'conversion'
  | 'time'
  | 'timeSensor'
  | 'pastReadings';

/** The readings that an import adds to those of the preview, oldest first. */
export type PastReadings = Omit<BindingPreview, 'missingRoles'>;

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
  /** Applies the choice that the user made on another page. */
  returnToForm: (values: BindingFormValues) => void;
  errors: FieldErrors<BindingFormValues>;
  isDirty: boolean;
  sensorQuery: UseQueryResult<BindableSensors>;
  sensors: BindableSensor[];
  /** Null while the form is invalid. */
  settings: BindingSettings | null;
  previewQuery: UseQueryResult<BindingPreview>;
  historyQuery: UseQueryResult<BindingPreview>;
  /** Null until both queries have loaded for the current `settings`. */
  pastReadings: PastReadings | null;
  isSaving: boolean;
  /** Validates and saves. A conflict or a failed save becomes `errors.root`. */
  submitForm: () => void;
}

export interface EditorProps {
  editor: BindingEditor;
}

function getPastReadings(
  previewQuery: UseQueryResult<BindingPreview>,
  historyQuery: UseQueryResult<BindingPreview>,
): PastReadings | null {
  if (!previewQuery.data || !historyQuery.data) return null;
  if (previewQuery.isPlaceholderData || historyQuery.isPlaceholderData) return null;
  // Both previews end with the same readings, unless the longer one stopped before its end.
  const { readings, isComplete } = historyQuery.data;
  const sharedCount = isComplete ? previewQuery.data.readings.length : 0;
  return {
    ...historyQuery.data,
    readings: readings.slice(0, Math.max(readings.length - sharedCount, 0)),
  };
}

export function useBindingEditor(binding: Binding | null, onClose: () => void): BindingEditor {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const { saveBinding, createBindingId } = useBindingActions();
  const [id] = useState(() => binding?.id ?? createBindingId());
  const sensorQuery = useBindableSensors();
  const sensors = sensorQuery.data?.numericSensors ?? [];
  const [page, showPage] = useState<SheetPage>(binding ? 'form' : 'sensor');
  const formSchema = createBindingFormSchema(localizer);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: createFormValues(binding, localizer),
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
  });
  const values = useWatch({ control, compute: (allValues: BindingFormValues) => allValues });

  const createSettings = (draft: BindingDraft): BindingSettings => ({
    ...draft,
    id,
    enabled: binding?.enabled ?? true,
  });
  const validDraft = formSchema.safeParse(values).data;
  const settings = validDraft ? createSettings(validDraft) : null;
  const previewQuery = useBindingPreview(settings, { includesHistory: false });
  const historyQuery = useBindingPreview(binding ? null : settings, { includesHistory: true });
  const pastReadings = getPastReadings(previewQuery, historyQuery);

  function setValues(nextValues: BindingFormValues): void {
    reset(nextValues, { keepDefaultValues: true });
  }

  function showSaveError(message: string): void {
    playErrorHaptic();
    setError('root', { message });
  }

  const saveMutation = useMutation({
    mutationFn: (draft: BindingDraft) =>
      saveBinding(createSettings(draft), values.historyStartTime),
    onSuccess(conflict) {
      if (conflict) return showSaveError(describeBindingConflict(conflict, translate));
      playSuccessHaptic();
      onClose();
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
    setValues,
    returnToForm(nextValues) {
      setValues(nextValues);
      showPage('form');
    },
    errors: formState.errors,
    isDirty: formState.isDirty,
    sensorQuery,
    sensors,
    settings,
    previewQuery,
    historyQuery,
    pastReadings,
    isSaving: saveMutation.isPending,
    submitForm: () => void handleSubmit((draft) => saveMutation.mutate(draft), handleInvalidForm)(),
  };
}
