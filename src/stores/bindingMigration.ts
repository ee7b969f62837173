import { z } from 'zod';

import { type Binding, createBinding } from '@/bindings/binding';
import { convertHubValue, convertToHubValue, findSkipReason } from '@/bindings/conversion';
import { createEmptyCursor, type Cursor } from '@/bindings/cursor';
import { deriveUpdates } from '@/bindings/derivation';
import {
  type AcceptedReading,
  type HubValue,
  hubValueSchema,
  type SkippedReading,
} from '@/bindings/pulledReadings';
import { createAcceptedReading } from '@/bindings/rules/rule';
import { createCounter } from '@/bindings/rules/totals';
import { createSourceState } from '@/bindings/sensorReadings';
import {
  type BindingSettings,
  bindingSettingsSchema,
  getBindingKind,
  getSourceKey,
  sanitizeBindingName,
} from '@/bindings/settings';
import { numericStateSchema } from '@/bindings/sourceUnits';

import { createListSchema } from './persistedStore';

const version1StateSchema = numericStateSchema.extend({ changedAt: z.number() });

const version1BindingSchema = bindingSettingsSchema.extend({
  cursor: z
    .object({ primary: version1StateSchema, diastolic: version1StateSchema.nullable() })
    .nullable(),
  historyStartTime: z.number().nullable(),
});

const version1SampleSchema = z.object({
  sourceKey: z.string(),
  syncIdentifier: z.string(),
  syncVersion: z.number(),
  endTime: z.number(),
  /** For a total, the sum of its day. 0 after a total's or a sleep's sensor has reset. */
  value: z.number(),
  diastolicValue: z.number().optional(),
  /** The newest time at which the entity had `value`. */
  confirmedAt: z.number(),
  isWritten: z.boolean(),
});

const version1Schema = z.object({
  bindings: z.array(z.unknown()),
  lastSamples: createListSchema(version1SampleSchema),
});

type Version1Binding = z.infer<typeof version1BindingSchema>;
type Version1Sample = z.infer<typeof version1SampleSchema>;

/** Gives each binding a cursor that continues after the last sample that version 1 wrote. */
export function migrateVersion1Bindings(state: unknown): unknown {
  const { bindings, lastSamples } = version1Schema.parse(state);
  return {
    syncVersion: Math.max(0, ...lastSamples.map(({ syncVersion }) => syncVersion)),
    bindings: bindings.map((storedBinding) => {
      const binding = version1BindingSchema.safeParse(storedBinding).data;
      // The store reports an item that stays invalid as unreadable.
      if (!binding) return storedBinding;
      return migrateBinding(
        binding,
        lastSamples.find(({ sourceKey }) => sourceKey === getSourceKey(binding)),
      );
    }),
  };
}

function migrateBinding(binding: Version1Binding, sample: Version1Sample | undefined): Binding {
  const settings = bindingSettingsSchema.parse({
    ...binding,
    name: sanitizeBindingName(binding.name),
  });
  if (!binding.cursor) {
    return createBinding(settings, binding.enabled ? binding.historyStartTime : null);
  }

  const { primary, diastolic } = binding.cursor;
  const changedAt = Math.max(primary.changedAt, diastolic?.changedAt ?? 0);
  const hubValue = hubValueSchema.parse({ primaryState: primary, diastolicState: diastolic });
  const lastSample = sample && sample.value !== 0 ? convertSample(binding, sample) : undefined;
  const skippedReading = findSkippedReading(binding, hubValue, changedAt);
  const cursor: Cursor = {
    ...createEmptyCursor(settings),
    readTimes: { primary: primary.changedAt, diastolic: diastolic?.changedAt ?? 0, time: 0 },
    sourceState: createSourceState(hubValue),
    ruleState: { lastSample },
    // The process ended, or the write failed, after version 1 had planned this sample.
    pendingUpdates: lastSample && !sample?.isWritten ? [lastSample] : [],
  };

  const writtenReading = sample?.isWritten ? lastSample : undefined;
  return {
    ...createBinding(settings, null),
    cursor: getBindingKind(settings) === 'total' ? continueTotal(settings, cursor, sample) : cursor,
    disabledAt: binding.enabled ? null : changedAt,
    recentReadings: [skippedReading, writtenReading].filter((reading) => reading !== undefined),
  };
}

/** Version 1 wrote one sample with the sum of each day, so counting continues from that sum. */
function continueTotal(
  settings: BindingSettings,
  cursor: Cursor,
  sample: Version1Sample | undefined,
): Cursor {
  const changedAt = Math.max(cursor.readTimes.primary, sample?.confirmedAt ?? 0);
  const { value } =
    sample?.isWritten === false
      ? sample
      : convertHubValue(settings, cursor.sourceState.currentValue);
  // After a value that version 1 skipped, the sensor's next value is the baseline.
  const isCounted = value !== null && (value === 0 || !findSkipReason(settings, { value }));
  return {
    ...cursor,
    readTimes: { ...cursor.readTimes, primary: changedAt },
    sourceState: createSourceState(),
    ruleState: isCounted ? { counter: createCounter(value, changedAt) } : {},
  };
}

function convertSample(binding: Version1Binding, sample: Version1Sample): AcceptedReading {
  const { value, diastolicValue, endTime } = sample;
  const hubValue = convertToHubValue(binding, sample);
  // The identifier ends with the time of the first value or, for a total, with its day's start.
  const id = Number(sample.syncIdentifier.split(':').at(-1));
  const reading = createAcceptedReading(
    binding.metricKey,
    { hubValue, value, diastolicValue },
    { id, endTime },
  );
  return getBindingKind(binding) === 'total' ? { ...reading, startTime: id } : reading;
}

/** Applies today's rule to the last value that version 1 processed, so that it can be saved anyway. */
function findSkippedReading(
  settings: Version1Binding,
  hubValue: HubValue,
  changedAt: number,
): SkippedReading | undefined {
  const reading = { hubValue, changedAt, measuredAt: changedAt, isEarlierValue: false };
  const context = { settings, timeZone: 'UTC', hubStartTimes: [], excludedIntervals: [] };
  return deriveUpdates({}, [reading], context).updates.find(
    (update) => update.status === 'skipped',
  );
}
