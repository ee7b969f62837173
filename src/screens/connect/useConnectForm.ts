import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { playErrorHaptic, playSuccessHaptic } from '@/components/core/feedback';
import { useConnection } from '@/data/connection';
import { useRuntime } from '@/data/runtime';
import { accessTokenSchema } from '@/hub/accessToken';
import { createHubUrlSchema } from '@/hub/hubAddress';
import type { HubCredentials } from '@/runtime/connectionActions';

const formSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('local'),
    baseUrl: createHubUrlSchema('local'),
    token: accessTokenSchema,
  }),
  z.object({
    kind: z.literal('remote'),
    baseUrl: createHubUrlSchema('remote'),
    token: accessTokenSchema,
  }),
]);

const EMPTY_CREDENTIALS: HubCredentials = { kind: 'local', baseUrl: '', token: '' };

interface ConnectFormOptions {
  /** Starts with an empty token field instead of the saved token. */
  isReplacingToken: boolean;
  onConnected: () => void;
}

interface ConnectForm {
  form: UseFormReturn<HubCredentials>;
  isTesting: boolean;
  /** Why the last test failed, until the user edits a field. */
  testError: Error | null;
  submitForm: () => void;
}

/** Validates, tests and saves a connection. Unmounting cancels a running test. */
export function useConnectForm({ isReplacingToken, onConnected }: ConnectFormOptions): ConnectForm {
  const { connectHub } = useRuntime();
  const { kind, baseUrl, token } = useConnection() ?? EMPTY_CREDENTIALS;
  const abortControllerRef = useRef<AbortController>(null);
  const form = useForm<HubCredentials>({
    resolver: zodResolver(formSchema),
    defaultValues: { kind, baseUrl, token: isReplacingToken ? '' : token },
  });
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn(credentials: HubCredentials) {
      abortControllerRef.current = new AbortController();
      return connectHub(credentials, abortControllerRef.current.signal);
    },
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);
  useEffect(() => {
    if (error) return form.subscribe({ formState: { values: true }, callback: reset });
  }, [error, form, reset]);

  function testCredentials(credentials: HubCredentials): void {
    Keyboard.dismiss();
    mutate(credentials, {
      onError: playErrorHaptic,
      onSuccess() {
        playSuccessHaptic();
        form.reset(credentials);
        onConnected();
      },
    });
  }

  return {
    form,
    isTesting: isPending,
    testError: error,
    submitForm: () => void form.handleSubmit(testCredentials)(),
  };
}
