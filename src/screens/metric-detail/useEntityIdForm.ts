import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';

import type { Message } from '@/components/core/InlineMessage';
import { useMetricSetting } from '@/data/metrics';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import { type EntityIdIssueCode, entityIdSchema, getDefaultEntityId } from '@/hub/entityId';
import type { MetricKey } from '@/metrics/catalog';
import { describePushConflict } from '@/screens/shared/describePushConflict';

import { type EntityIdSubmission, type OverwriteRisk, submitEntityId } from './submitEntityId';

const formSchema = z.object({ entityId: entityIdSchema });

type Question = OverwriteRisk | 'discard';

interface EntityIdForm {
  text: string;
  defaultEntityId: string;
  error: Message | undefined;
  /** What the user must confirm before the form saves or closes. */
  question: Question | null;
  isSaving: boolean;
  changeText: (text: string) => void;
  submitForm: () => void;
  requestClose: () => void;
  confirmQuestion: () => void;
  dismissQuestion: () => void;
}

export function useEntityIdForm(metricKey: MetricKey, onClose: () => void): EntityIdForm {
  const context = useSyncContext();
  const { translate } = useLocalizer();
  const { entityId: savedEntityId } = useMetricSetting(metricKey);
  const defaultEntityId = useStore(context.metricStore, ({ personName }) =>
    getDefaultEntityId(metricKey, personName),
  );
  const [question, setQuestion] = useState<Question | null>(null);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    values: { entityId: savedEntityId },
  });
  const { field, fieldState } = useController({ control, name: 'entityId' });
  const mutation = useMutation({
    mutationFn: (submission: EntityIdSubmission) => submitEntityId(context, submission),
    onSettled(result, _error, { entityId }) {
      setQuestion(result?.status === 'needsConfirmation' ? result.risk : null);
      if (result?.status !== 'saved') return;
      reset({ entityId });
      onClose();
    },
  });

  function getError(): Message | undefined {
    if (fieldState.error) {
      const issueCode = fieldState.error.message as EntityIdIssueCode;
      return {
        title: translate(
          `metricDetail.entity.errors.${issueCode === 'entityIdNotSensor' ? 'entityIdInvalidFormat' : issueCode}`,
        ),
        hint: translate('metricDetail.entity.errorHint', { example: defaultEntityId }),
      };
    }
    if (mutation.data?.status === 'conflict') {
      return {
        title: describePushConflict(mutation.data.conflict, translate),
        hint: translate('metricDetail.entity.conflictHint'),
      };
    }
    return mutation.isError ? { title: translate('common.actionFailed') } : undefined;
  }

  function clearFeedback(): void {
    setQuestion(null);
    mutation.reset();
  }

  function saveText(options: { isOverwriteConfirmed: boolean }): void {
    void handleSubmit(({ entityId }) => mutation.mutate({ metricKey, entityId, ...options }))();
  }

  function discardText(): void {
    clearFeedback();
    reset();
    onClose();
  }

  return {
    text: field.value,
    defaultEntityId,
    error: getError(),
    question,
    isSaving: mutation.isPending,
    changeText(text) {
      if (mutation.isPending) return;
      clearFeedback();
      field.onChange(text);
    },
    submitForm: () => saveText({ isOverwriteConfirmed: false }),
    requestClose() {
      if (mutation.isPending) return;
      if (field.value === savedEntityId) discardText();
      else setQuestion('discard');
    },
    confirmQuestion() {
      if (question === 'discard') discardText();
      else saveText({ isOverwriteConfirmed: true });
    },
    dismissQuestion: () => setQuestion(null),
  };
}
