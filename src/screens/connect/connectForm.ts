import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { playErrorHaptic, playSuccessHaptic } from '@/components/core/feedback';
import { useConnectionActions, useGetConnection } from '@/data/connection';
import { ConnectError } from '@/hub/ConnectError';
import type { Connection } from '@/hub/connection';
import {
  accessTokenSchema,
  type AddressInput,
  addressInputSchema,
  loginSchema,
  signInCodeSchema,
} from '@/hub/connectionInput';
import type { ConnectionKind } from '@/hub/hubAddress';
import { listRoutes } from '@/hub/routes';
import type { PendingSignIn } from '@/runtime/connectionActions';

/** Which credential the form asks for. `code` follows `password` for a user with an authenticator. */
export type ConnectStep = 'token' | 'password' | 'code';

const uncheckedFieldsSchema = z.object({
  token: z.string(),
  username: z.string(),
  password: z.string(),
  code: z.string(),
});

const formSchema = addressInputSchema.and(
  z.discriminatedUnion('step', [
    uncheckedFieldsSchema.extend({ step: z.literal('token'), token: accessTokenSchema }),
    uncheckedFieldsSchema.extend({ step: z.literal('password'), ...loginSchema.shape }),
    uncheckedFieldsSchema.extend({ step: z.literal('code'), code: signInCodeSchema }),
  ]),
);

export type ConnectValues = z.input<typeof formSchema>;

interface ConnectFormOptions {
  /** The saved address to edit. By default it is the main one. */
  initialKind: ConnectionKind | undefined;
  /** Starts without the saved token. */
  isReplacingToken: boolean;
  onConnected: () => void;
}

export interface ConnectForm {
  fields: UseFormReturn<ConnectValues>;
  step: ConnectStep;
  hasUnsavedInput: boolean;
  isSubmitting: boolean;
  /** Why the last submit failed, until the user edits a field. */
  submitError: Error | null;
  selectKind: (kind: ConnectionKind) => void;
  selectStep: (step: ConnectStep) => void;
  submitForm: () => void;
}

function getSavedAddress(
  connection: Connection | null,
  kind: ConnectionKind,
): Required<AddressInput> {
  const routes = connection ? listRoutes(connection) : [];
  return routes.find((route) => route.kind === kind) ?? { kind, baseUrl: '', headers: [] };
}

/** Validates, tests and saves a connection. Unmounting cancels a request in progress. */
export function useConnectForm({
  initialKind,
  isReplacingToken,
  onConnected,
}: ConnectFormOptions): ConnectForm {
  const { connectHub, signIn, submitSignInCode } = useConnectionActions();
  const getConnection = useGetConnection();
  const abortControllerRef = useRef<AbortController>(null);
  const [pendingSignIn, setPendingSignIn] = useState<PendingSignIn | null>(null);

  function getSavedValues(kind: ConnectionKind | undefined, keepsToken: boolean): ConnectValues {
    const connection = getConnection();
    return {
      ...getSavedAddress(connection, kind ?? connection?.kind ?? 'local'),
      step: !keepsToken && connection?.isTokenCreatedByApp ? 'password' : 'token',
      token: keepsToken && connection ? connection.token : '',
      username: '',
      password: '',
      code: '',
    };
  }

  const fields = useForm<ConnectValues>({
    resolver: zodResolver(formSchema, undefined, { raw: true }),
    defaultValues: getSavedValues(initialKind, !isReplacingToken),
    reValidateMode: 'onSubmit',
  });
  const step = useWatch({ control: fields.control, name: 'step' });
  const { dirtyFields } = fields.formState;
  const hasEditedHeaders = dirtyFields.headers?.some((header) => header?.name || header?.value);
  const isAddressEdited = Boolean(dirtyFields.baseUrl || hasEditedHeaders);

  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(values: ConnectValues) {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      if (pendingSignIn) return submitSignInCode(pendingSignIn, values.code, signal);
      if (values.step === 'password') return signIn(values, signal);
      await connectHub(values, signal);
      return null;
    },
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);
  useEffect(() => {
    if (error) return fields.subscribe({ formState: { values: true }, callback: reset });
  }, [error, fields, reset]);

  function selectKind(kind: ConnectionKind): void {
    if (isPending) return;
    const connection = getConnection();
    // Each kind of a saved connection has its own address. An edited address stays in the field.
    if (connection?.isSetupComplete && !isAddressEdited) {
      const values = { ...fields.formState.defaultValues, ...getSavedAddress(connection, kind) };
      fields.reset(values, { keepDirtyValues: true });
    }
    fields.setValue('kind', kind);
    fields.clearErrors('baseUrl');
  }

  function selectStep(nextStep: ConnectStep, nextSignIn: PendingSignIn | null = null): void {
    setPendingSignIn(nextSignIn);
    fields.setValue('step', nextStep, { shouldDirty: true });
    fields.setValue('code', '');
    fields.clearErrors(['token', 'username', 'password', 'code']);
  }

  function handleError(submitError: Error): void {
    playErrorHaptic();
    // Any other failure can have ended the hub's flow, where a further code is a failed login.
    const canRepeatCode =
      submitError instanceof ConnectError && submitError.code === 'codeRejected';
    if (pendingSignIn && !canRepeatCode) selectStep('password');
  }

  function handleSuccess(nextSignIn: PendingSignIn | null, { kind }: ConnectValues): void {
    if (nextSignIn) return selectStep('code', nextSignIn);
    playSuccessHaptic();
    setPendingSignIn(null);
    fields.reset(getSavedValues(kind, true));
    onConnected();
  }

  function submitValues(values: ConnectValues): void {
    if (isPending) return;
    Keyboard.dismiss();
    mutate(values, { onError: handleError, onSuccess: handleSuccess });
  }

  return {
    fields,
    step,
    hasUnsavedInput:
      isAddressEdited || Boolean(dirtyFields.token || dirtyFields.username || dirtyFields.password),
    isSubmitting: isPending,
    submitError: error,
    selectKind,
    selectStep,
    submitForm: () => void fields.handleSubmit(submitValues)(),
  };
}
