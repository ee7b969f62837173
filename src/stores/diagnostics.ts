import { union } from 'd3-array';
import { z } from 'zod';

import type { Clock } from '@/time/clock';

import { createListSchema, createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

const MAX_ERROR_COUNT = 30;
const MAX_FUNCTION_NAME_COUNT = 3;
const STACK_FRAME_PATTERN = /^\s+at (?:async )?([\w$.]+) \(/gm;

const errorRecordSchema = z.object({
  at: z.number(),
  operation: z.string(),
  /** The result of `describeError`. */
  description: z.string(),
  count: z.number(),
});

const schema = z.object({
  /** Newest first. */
  errors: createListSchema(errorRecordSchema),
  /** The keys of stored data that could not be read, until the user has been told. */
  unreadableKeys: createListSchema(z.string()),
});

const errorFieldsSchema = z.object({
  code: z.string().regex(/^\w+$/).optional().catch(undefined),
  httpStatus: z.number().optional().catch(undefined),
});

/** Records an error that no screen explains. `operation` is a constant, such as "publishCatalog". */
export type ReportError = (error: unknown, operation: string) => void;

/** A bounded local record of errors. It leaves the phone only when the user copies it. */
export interface Diagnostics {
  store: PersistedStore<z.infer<typeof schema>>;
  reportError: ReportError;
  reportUnreadableKeys: (keys: string[]) => void;
}

/** Omits the error's message, which can contain an address, a name or a health value. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const { code, httpStatus } = errorFieldsSchema.parse(error);
  const functionNames = [
    ...(error.stack ?? '').replace(error.message, '').matchAll(STACK_FRAME_PATTERN),
  ]
    .slice(0, MAX_FUNCTION_NAME_COUNT)
    .map(([, functionName]) => `at ${functionName}`);
  return [error.name, code, httpStatus, ...functionNames].filter(Boolean).join(' ');
}

export function createDiagnostics(storage: KeyValueStorage, clock: Clock): Diagnostics {
  const store = createPersistedStore({ storage, key: 'vitalume.diagnostics', schema });

  function addError(error: unknown, operation: string): void {
    const description = describeError(error);
    const { errors } = store.getState();
    const repeatedRecord = errors.find(
      (record) => record.operation === operation && record.description === description,
    );
    const count = (repeatedRecord?.count ?? 0) + 1;
    const otherRecords = errors.filter((record) => record !== repeatedRecord);
    const newRecord = { at: clock.getTime(), operation, description, count };
    store.setState({ errors: [newRecord, ...otherRecords].slice(0, MAX_ERROR_COUNT) });
  }

  /** After a failed write the records stay in memory, and the next report writes them. */
  function saveRecords(): void {
    store.saveState().catch((error: unknown) => addError(error, 'saveDiagnostics'));
  }

  return {
    store,

    reportError(error, operation) {
      addError(error, operation);
      saveRecords();
    },

    reportUnreadableKeys(keys) {
      if (keys.length === 0) return;
      store.setState((state) => ({ unreadableKeys: [...union(state.unreadableKeys, keys)] }));
      saveRecords();
    },
  };
}
