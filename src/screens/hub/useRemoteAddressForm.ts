import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { playErrorHaptic } from '@/components/core/feedback';
import type { Message } from '@/components/core/InlineMessage';
import { useLocalizer, useRuntime } from '@/data/runtime';
import { createHubUrlSchema, type HubUrlIssueCode } from '@/hub/hubAddress';
import { HubError } from '@/hub/HubError';
import { describeHubError } from '@/screens/shared/describeHubError';

const formSchema = z.object({ url: createHubUrlSchema('remote') });

interface RemoteAddressForm {
  url: string;
  error: Message | undefined;
  isSaving: boolean;
  setUrl: (url: string) => void;
  saveAddress: () => void;
  removeAddress: () => void;
}

/** Call it outside the sheet's content, so that typed text outlives a dismissal. */
export function useRemoteAddressForm(
  savedUrl: string | null,
  onSaved: () => void,
): RemoteAddressForm {
  const { translate } = useLocalizer();
  const { setRemoteUrl } = useRuntime();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    values: { url: savedUrl ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'url' });
  const change = useMutation({
    mutationFn: setRemoteUrl,
    onSuccess: onSaved,
    onError: playErrorHaptic,
  });

  function getError(): Message | undefined {
    const issueCode = fieldState.error?.message as HubUrlIssueCode | undefined;
    if (issueCode) return { title: translate(`hubSettings.remote.issues.${issueCode}`) };
    if (!change.error) return undefined;

    const message = describeHubError(change.error, translate);
    // The local address accepts this token, so the usual advice to replace it does not apply.
    const isUnauthorized = change.error instanceof HubError && change.error.code === 'unauthorized';
    return isUnauthorized
      ? { ...message, hint: translate('hubSettings.remote.unauthorizedHint') }
      : message;
  }

  return {
    url: field.value,
    error: getError(),
    isSaving: change.isPending,
    setUrl(url) {
      field.onChange(url);
      if (change.isError) change.reset();
    },
    saveAddress: () => void handleSubmit(({ url }) => change.mutate(url))(),
    removeAddress: () => change.mutate(null),
  };
}
