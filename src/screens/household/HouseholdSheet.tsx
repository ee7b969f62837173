import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/core/Button';
import { InlineMessage, type Message } from '@/components/core/InlineMessage';
import {
  type NameConflict,
  useCanRenameEntities,
  usePersonName,
  useSavePersonName,
} from '@/data/household';
import { useLocalizer } from '@/data/runtime';
import { MAX_NAME_LENGTH, type PersonNameIssueCode, personNameSchema } from '@/hub/entityId';
import { FormSheet } from '@/screens/shared/discard';
import { describeHubError, describePushConflict } from '@/screens/shared/errorText';
import type { ExistingEntities } from '@/sync/existingEntities';

import { ExistingEntitiesPage } from './ExistingEntitiesPage';
import { NamePage } from './NamePage';

const formSchema = z.object({ name: personNameSchema });

export interface HouseholdSheetProps {
  isVisible: boolean;
  /** What to ask about first. With null the sheet starts at the name. */
  existingEntities: ExistingEntities | null;
  usesDevice: boolean;
  /**
   * Called when the user has claimed `existingEntities` or saved a name. It closes the sheet or
   * passes other `existingEntities`. The sheet shows its rejection.
   */
  onResolve: (isClaimed: boolean) => Promise<unknown> | void;
  onClose: () => void;
}

function SheetContent({
  isVisible,
  existingEntities,
  usesDevice,
  onResolve,
  onClose,
}: HouseholdSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const savedName = usePersonName();
  const canRename = useCanRenameEntities();
  const savePersonName = useSavePersonName();
  const [declinedEntities, setDeclinedEntities] = useState<ExistingEntities | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    values: { name: savedName ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const [nameConflict, setNameConflict] = useState<NameConflict | null>(null);
  const mutation = useMutation({ mutationFn: async (action: () => unknown) => action() });

  async function saveName(personName: string | null, isClaimed: boolean): Promise<void> {
    const conflict = await savePersonName(personName, isClaimed);
    if (conflict) setNameConflict(conflict);
    else await onResolve(false);
  }

  function submitName(isClaimed: boolean): void {
    void handleSubmit(({ name }) => mutation.mutate(() => saveName(name, isClaimed)))();
  }

  function showNamePage(): void {
    mutation.reset();
    setNameConflict(null);
    setDeclinedEntities(existingEntities);
  }

  function getError(): Message | undefined {
    const issueCode = fieldState.error?.message as PersonNameIssueCode | undefined;
    if (issueCode) {
      return { title: translate(`household.errors.${issueCode}`, { limit: MAX_NAME_LENGTH }) };
    }
    if (mutation.error) return describeHubError(mutation.error, translate);
    if (!nameConflict || nameConflict.code === 'existingEntities') return undefined;
    return { title: describePushConflict(nameConflict, translate) };
  }

  const error = getError();
  const typedNameEntities =
    nameConflict?.code === 'existingEntities' ? nameConflict.existingEntities : null;
  const shownEntities =
    typedNameEntities ?? (existingEntities === declinedEntities ? null : existingEntities);
  const sheetProps = { isVisible, onClose, hasUnsavedInput: field.value !== (savedName ?? '') };

  if (shownEntities) {
    const hasName = field.value.trim() !== '';
    return (
      <FormSheet
        {...sheetProps}
        title={translate('household.question.title')}
        footer={
          <>
            {error && <InlineMessage tone="error" {...error} />}
            <Button
              label={translate(`household.question.${hasName ? 'changeName' : 'foreign'}`)}
              isDisabled={mutation.isPending}
              onPress={showNamePage}
            />
            <Button
              variant="secondary"
              label={translate('household.question.own')}
              isLoading={mutation.isPending}
              onPress={() =>
                typedNameEntities ? submitName(true) : mutation.mutate(() => onResolve(true))
              }
            />
          </>
        }
      >
        <ExistingEntitiesPage existingEntities={shownEntities} usesDevice={usesDevice} />
      </FormSheet>
    );
  }

  const backAction = { label: translate('common.back'), onPress: () => setDeclinedEntities(null) };
  const saveButton = (
    <Button
      label={translate('household.saveName')}
      isLoading={mutation.isPending}
      onPress={() => submitName(false)}
    />
  );
  return (
    <FormSheet
      {...sheetProps}
      title={translate('household.title')}
      backAction={existingEntities ? backAction : undefined}
      footer={canRename ? saveButton : undefined}
    >
      <NamePage
        typedName={field.value}
        error={error}
        isSaving={mutation.isPending}
        onChangeText={(text) => {
          showNamePage();
          field.onChange(text);
        }}
        onSubmit={() => submitName(false)}
      />
    </FormSheet>
  );
}

/** Asks whether existing entities are the user's own, and takes the name that separates them. */
export function HouseholdSheet(props: HouseholdSheetProps): ReactElement {
  // Each opening mounts new content, without the text and the error of the previous one.
  const [{ isVisible, openCount }, setVisibility] = useState({ isVisible: false, openCount: 0 });
  if (props.isVisible !== isVisible) {
    setVisibility({ isVisible: props.isVisible, openCount: openCount + Number(props.isVisible) });
  }
  return <SheetContent key={openCount} {...props} />;
}
