import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';

import type { Message } from '@/components/core/InlineMessage';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import { type PersonNameIssueCode, personNameSchema } from '@/hub/entityId';
import type { Translate } from '@/i18n/translation';
import type { PushConflict } from '@/sync/entityRules';

import { describeHubError } from '../shared/describeHubError';
import { describePushConflict } from '../shared/describePushConflict';

const formSchema = z.object({ name: personNameSchema });

interface NameChange {
  personName: string | null;
  /** True once the user has said that the name's existing entities are their own. */
  isOwnershipConfirmed?: boolean;
}

type NameConflict = PushConflict | { code: 'foreignEntities'; personName: string | null };

export interface PersonNameForm {
  control: Control<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;
  error: Message | undefined;
  isSaving: boolean;
  clearSaveError: () => void;
  saveName: () => void;
  /** Null while no name is saved. */
  removeName: (() => void) | null;
  /** Repeats a change that existing entities blocked. Null when there is no such change. */
  claimEntities: (() => void) | null;
}

function describeNameConflict(conflict: NameConflict, translate: Translate): Message {
  if (conflict.code !== 'foreignEntities') {
    return { title: describePushConflict(conflict, translate) };
  }
  const messageName = conflict.personName === null ? 'defaultsTaken' : 'nameTaken';
  return {
    title: translate(`household.${messageName}.title`),
    hint: translate(`household.${messageName}.hint`),
  };
}

/** Call it outside the sheet's content, so that typed text outlives a dismissal. */
export function usePersonNameForm(onSaved: () => void): PersonNameForm {
  const { translate } = useLocalizer();
  const { metricStore, household } = useSyncContext();
  const { findExistingEntities, setPersonName, claimEntities } = household;
  const savedName = useStore(metricStore, (state) => state.personName);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(formSchema),
    values: { name: savedName ?? '' },
  });
  const change = useMutation<NameConflict | null, Error, NameChange>({
    async mutationFn({ personName, isOwnershipConfirmed }) {
      if (!isOwnershipConfirmed && (await findExistingEntities(personName))) {
        return { code: 'foreignEntities', personName };
      }
      const conflict = await setPersonName(personName);
      if (isOwnershipConfirmed && !conflict) await claimEntities();
      return conflict;
    },
    onSuccess(conflict) {
      if (!conflict) onSaved();
    },
  });
  const conflict = change.data;

  function getError(): Message | undefined {
    const issueCode = formState.errors.name?.message as PersonNameIssueCode | undefined;
    if (issueCode) return { title: translate(`household.errors.${issueCode}`) };
    if (conflict) return describeNameConflict(conflict, translate);
    return change.error ? describeHubError(change.error, translate) : undefined;
  }

  function removeName(): void {
    reset();
    change.mutate({ personName: null });
  }

  return {
    control,
    error: getError(),
    isSaving: change.isPending,
    clearSaveError: change.reset,
    saveName: () => void handleSubmit(({ name }) => change.mutate({ personName: name }))(),
    removeName: savedName === null ? null : removeName,
    claimEntities:
      conflict?.code === 'foreignEntities'
        ? () => change.mutate({ personName: conflict.personName, isOwnershipConfirmed: true })
        : null,
  };
}
