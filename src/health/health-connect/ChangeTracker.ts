import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { getChanges, type GetChangesResults, type RecordType } from 'react-native-health-connect';
import { z } from 'zod';

import { METRICS } from '@/metrics/catalog';
import { createSerialQueue } from '@/scheduling/serialQueue';
import type { Clock } from '@/time/clock';
import { HOUR_MS } from '@/time/durations';

import { convertError } from './errors';
import { MAPPING_TABLE } from './mappingTable';
import { parseRecordInterval } from './parseRecords';
import { invalidatePendingRequests, readNewestRecords, searchRecords } from './requests';

const STORAGE_KEY = 'vitalume.healthConnectChanges';

/** A longer backlog costs more requests than a new token and a read of every metric. */
const MAX_PAGE_COUNT = 50;

/** The types whose reading is their latest record that is not in the future, unlike a daily total. */
const LATEST_TYPES = new Set(
  METRICS.filter(
    ({ key, aggregation }) => aggregation !== 'daily_sum' || key === 'exercise_time',
  ).flatMap(({ key }) => MAPPING_TABLE[key]?.recordType ?? []),
);

const typeStateSchema = z.object({
  /** Unique, so that changes which are read again after a crash never restore an earlier value. */
  revision: z.string(),
  /** No record ends after this time. It is kept only for `LATEST_TYPES`. */
  maxEndTime: z.number(),
  /** This app wrote every record that starts at or after this time. `null` when unknown. */
  ownOnlySince: z.number().nullable(),
});

/** `types` reflects exactly the changes before `changesToken`, so any saved cursor is valid. */
const cursorSchema = z.object({
  changesToken: z.string(),
  types: z.record(z.string(), typeStateSchema),
});

type TypeState = z.infer<typeof typeStateSchema>;
type Cursor = z.infer<typeof cursorSchema>;

export interface ChangeTrackerOptions {
  clock: Clock;
  storage: Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem'>;
  createUuid: () => string;
  /** This app's application ID, which identifies the records that it wrote. */
  packageName: string;
}

interface Dependencies extends ChangeTrackerOptions {
  canReadNow: () => Promise<boolean>;
  getReadableTypes: () => Promise<RecordType[]>;
}

/** Follows one changes token for all readable types, and keeps a revision for each of them. */
export class ChangeTracker {
  private readonly dependencies: Dependencies;
  private readonly enqueueTask = createSerialQueue();
  private readonly unreportedTypes = new Set<RecordType>();
  private cursor: Cursor | null = null;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  /** A type is absent while it is not readable, and while it has a future record. */
  getRevisions(): Promise<Map<string, string>> {
    return this.enqueueTask(async () => {
      const revisions = new Map<string, string>();
      if (!(await this.dependencies.canReadNow())) return revisions;
      await this.updateCursor();
      await this.saveCursor();
      const now = this.dependencies.clock.getTime();
      for (const [recordType, { revision, maxEndTime }] of Object.entries(
        this.cursor?.types ?? {},
      )) {
        if (maxEndTime > now) continue;
        // The total of a rate grows without a new record, so it is read again every hour.
        const isRate = recordType === 'BasalMetabolicRate';
        revisions.set(recordType, isRate ? `${revision} ${Math.floor(now / HOUR_MS)}` : revision);
      }
      return revisions;
    });
  }

  /** Returns the types that have changed since the previous call. */
  takeChangedTypes(): Promise<RecordType[]> {
    return this.enqueueTask(async () => {
      if (await this.dependencies.canReadNow()) await this.updateCursor();
      const changedTypes = [...this.unreportedTypes];
      this.unreportedTypes.clear();
      return changedTypes;
    });
  }

  /** Returns the time from which all records are this app's. A year of pulled glucose is 105 pages. */
  getOwnOnlySince(recordType: RecordType): Promise<number | undefined> {
    return this.enqueueTask(async () => {
      // A query that outlasts Disconnect must not store a cursor again.
      if (!(await this.loadCursor())) return undefined;
      await this.updateCursor();
      const typeState = this.cursor?.types[recordType];
      if (!typeState) return undefined;
      if (typeState.ownOnlySince === null) {
        const otherRecord = await searchRecords(recordType, (records) =>
          records.find(({ metadata }) => metadata?.dataOrigin !== this.dependencies.packageName),
        );
        typeState.ownOnlySince = (otherRecord ? parseRecordInterval(otherRecord).startTime : 0) + 1;
        await this.saveCursor();
      }
      return typeState.ownOnlySince;
    });
  }

  /** History access can reveal a latest record older than 30 days, which the token does not report. */
  renewLatestTypes(): Promise<void> {
    return this.enqueueTask(async () => {
      this.cursor ??= await this.loadCursor();
      for (const recordType of LATEST_TYPES) {
        const typeState = this.cursor?.types[recordType];
        if (!typeState) continue;
        typeState.revision = this.dependencies.createUuid();
        typeState.ownOnlySince = null;
        this.unreportedTypes.add(recordType);
      }
      await this.saveCursor();
    });
  }

  clearCursor(): Promise<void> {
    return this.enqueueTask(async () => {
      this.cursor = null;
      await this.saveCursor();
    });
  }

  private async loadCursor(): Promise<Cursor | null> {
    const json = await this.dependencies.storage.getItem(STORAGE_KEY);
    try {
      return json === null ? null : cursorSchema.parse(JSON.parse(json));
    } catch {
      // The cursor is a cache. Without it, every metric is read once more.
      return null;
    }
  }

  private saveCursor(): Promise<void> {
    const { storage } = this.dependencies;
    return this.cursor
      ? storage.setItem(STORAGE_KEY, JSON.stringify(this.cursor))
      : storage.removeItem(STORAGE_KEY);
  }

  private async updateCursor(): Promise<void> {
    const previousCursor = this.cursor ?? (await this.loadCursor());
    const recordTypes = await this.dependencies.getReadableTypes();
    this.cursor =
      recordTypes.length > 0 ? await this.readCursor(previousCursor, recordTypes) : null;

    for (const recordType of recordTypes) {
      const previousRevision = previousCursor?.types[recordType]?.revision;
      if (previousRevision === this.cursor?.types[recordType]?.revision) continue;
      invalidatePendingRequests();
      // A type without a previous revision is new to the token, and is not known to have changed.
      if (previousRevision) this.unreportedTypes.add(recordType);
    }
  }

  private async readCursor(
    previousCursor: Cursor | null,
    recordTypes: RecordType[],
  ): Promise<Cursor> {
    if (previousCursor && Object.keys(previousCursor.types).join() === recordTypes.join()) {
      return (await this.advanceCursor(previousCursor)) ?? this.createCursor(recordTypes, null);
    }
    return this.createCursor(recordTypes, previousCursor);
  }

  /** The new token precedes the last read of `previousCursor`, so that no change falls between them. */
  private async createCursor(
    recordTypes: RecordType[],
    previousCursor: Cursor | null,
  ): Promise<Cursor> {
    const { nextChangesToken } = await getChanges({ recordTypes });
    const advancedCursor = previousCursor && (await this.advanceCursor(previousCursor));
    const types: Cursor['types'] = {};
    for (const recordType of recordTypes) {
      types[recordType] =
        advancedCursor?.types[recordType] ?? (await this.createTypeState(recordType));
    }
    return { changesToken: nextChangesToken, types };
  }

  private async createTypeState(recordType: RecordType): Promise<TypeState> {
    const typeState = {
      revision: this.dependencies.createUuid(),
      maxEndTime: 0,
      ownOnlySince: null,
    };
    if (LATEST_TYPES.has(recordType)) {
      const { records } = await readNewestRecords(recordType, 1);
      if (records[0]) typeState.maxEndTime = parseRecordInterval(records[0]).endTime;
    }
    return typeState;
  }

  /** Returns `null` when the changes since `cursor` cannot be read. */
  private async advanceCursor(cursor: Cursor): Promise<Cursor | null> {
    let currentCursor = cursor;
    try {
      for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount += 1) {
        const changes = await getChanges({ changesToken: currentCursor.changesToken });
        if (changes.changesTokenExpired) return null;
        currentCursor = this.applyChanges(currentCursor, changes);
        if (!changes.hasMore) return currentCursor;
      }
    } catch (error) {
      // A revoked type or an unparsable record would fail every later request with this token.
      if (convertError(error, 'read').code === 'deferred') throw error;
    }
    return null;
  }

  private applyChanges(cursor: Cursor, changes: GetChangesResults): Cursor {
    const { createUuid, packageName } = this.dependencies;
    const revision = createUuid();
    const types = { ...cursor.types };
    // A deletion does not name its type.
    if (changes.deletionChanges.length > 0) {
      for (const [recordType, typeState] of Object.entries(types)) {
        types[recordType] = { ...typeState, revision };
      }
    }
    for (const { record } of changes.upsertionChanges) {
      const typeState = types[record.recordType];
      if (!typeState) continue;
      const endTime = LATEST_TYPES.has(record.recordType) ? parseRecordInterval(record).endTime : 0;
      types[record.recordType] = {
        revision,
        maxEndTime: Math.max(typeState.maxEndTime, endTime),
        ownOnlySince: record.metadata?.dataOrigin === packageName ? typeState.ownOnlySince : null,
      };
    }
    return { changesToken: changes.nextChangesToken, types };
  }
}
