import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/core/Button';
import { InlineMessage, type Message } from '@/components/core/InlineMessage';
import { TextField } from '@/components/core/TextField';
import { type EntityIdConflict, usePersonName, useSubmitEntityId } from '@/data/household';
import { useEntityId } from '@/data/metrics';
import { useLocalizer } from '@/data/runtime';
import { type EntityIdIssueCode, entityIdSchema, getDefaultEntityId } from '@/hub/entityId';
import type { Translate } from '@/i18n/translation';
import type { MetricKey } from '@/metrics/catalog';
import { FormSheet } from '@/screens/shared/discard';
import { describeHubError, describePushConflict } from '@/screens/shared/errorText';

const formSchema = z.object({ entityId: entityIdSchema });

function describeConflict(conflict: EntityIdConflict, translate: Translate): Message | undefined {
  if (conflict.code === 'needsConfirmation') return undefined;
  return {
    title:
      conflict.code === 'entityReserved'
        ? translate('device.entityId.reserved')
        : describePushConflict(conflict, translate),
    hint: translate('device.entityId.conflictHint'),
  };
}

interface EntityIdSheetProps {
  metricKey: MetricKey;
  isVisible: boolean;
  onClose: () => void;
}

/** Edits a metric's entity ID. A warning appears inside the sheet, below the text it is about. */
export function EntityIdSheet({ metricKey, isVisible, onClose }: EntityIdSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const savedEntityId = useEntityId(metricKey);
  const personName = usePersonName();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    values: { entityId: savedEntityId },
  });
  const { field, fieldState } = useController({ control, name: 'entityId' });
  const saveMutation = useMutation({
    mutationFn: useSubmitEntityId(),
    onSuccess(conflict, { entityId }) {
      if (conflict) return;
      reset({ entityId });
      onClose();
    },
  });
  const { data: conflict, isPending } = saveMutation;
  const confirmationReason = conflict?.code === 'needsConfirmation' ? conflict.reason : null;
  const defaultEntityId = getDefaultEntityId(metricKey, personName);

  function getError(): Message | undefined {
    if (fieldState.error) {
      return {
        title: translate(`device.entityId.errors.${fieldState.error.message as EntityIdIssueCode}`),
        hint: translate('device.entityId.errorHint', { example: defaultEntityId }),
      };
    }
    if (saveMutation.error) return describeHubError(saveMutation.error, translate);
    return conflict ? describeConflict(conflict, translate) : undefined;
  }

  function changeText(text: string): void {
    saveMutation.reset();
    field.onChange(text);
  }

  function saveText(isConfirmed: boolean): void {
    void handleSubmit(({ entityId }) =>
      saveMutation.mutate({ metricKey, entityId, isConfirmed }),
    )();
  }

  function discardText(): void {
    saveMutation.reset();
    reset();
    onClose();
  }

  const footer = confirmationReason ? (
    <>
      <Button
        variant="destructive"
        label={translate('device.entityId.useAnyway')}
        onPress={() => saveText(true)}
      />
      <Button
        variant="secondary"
        label={translate('device.entityId.keepEditing')}
        onPress={saveMutation.reset}
      />
    </>
  ) : (
    <>
      <Button
        variant="text"
        icon={RotateCcw}
        label={translate('device.entityId.reset')}
        isDisabled={field.value === defaultEntityId || isPending}
        onPress={() => changeText(defaultEntityId)}
      />
      <Button
        label={translate('common.save')}
        isLoading={isPending}
        onPress={() => saveText(false)}
      />
    </>
  );

  return (
    <FormSheet
      isVisible={isVisible}
      title={translate('metricDetail.entity.title')}
      hasUnsavedInput={field.value !== savedEntityId}
      onClose={discardText}
      footer={footer}
    >
      <TextField
        isMono
        label={translate('device.entityId.fieldLabel')}
        helperText={confirmationReason ? undefined : translate('device.entityId.help')}
        error={getError()}
        keyboardType="ascii-capable"
        returnKeyType="done"
        value={field.value}
        readOnly={isPending}
        onChangeText={changeText}
        onSubmitEditing={() => saveText(false)}
      />
      {confirmationReason && (
        <InlineMessage
          tone="warning"
          title={translate(`device.entityId.warnings.${confirmationReason}.title`)}
          hint={translate(`device.entityId.warnings.${confirmationReason}.hint`)}
        />
      )}
    </FormSheet>
  );
}
