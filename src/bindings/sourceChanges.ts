import { z } from 'zod';

import type { EntityState } from '@/hub/entityState';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';

import type { BindingSettings } from './settings';
import { numericStateSchema, parseNumericState } from './sourceUnits';

/** The entities of one measurement, such as the halves of a blood pressure, change within this. */
export const PAIRING_WINDOW_MS = 2 * MINUTE_MS;
/** Changes within this are one update of the device, and are paired before more distant ones. */
const SIMULTANEOUS_WINDOW_MS = SECOND_MS;

/** Without an offset, the time zone of a timestamp is unknown. */
const ISO_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:\d\d)$/;
const UNIX_SECONDS_PATTERN = /^[12]\d{9}(\.\d+)?$/;
const UNIX_MILLISECONDS_PATTERN = /^[12]\d{12}$/;

export const sourceRoleSchema = z.enum(['primary', 'diastolic', 'time']);

export const sourceChangeSchema = z.union([
  z.object({
    role: sourceRoleSchema.exclude(['time']),
    changedAt: z.number(),
    /** Null for a state that is not a number. */
    state: numericStateSchema.nullable(),
  }),
  z.object({ role: z.literal('time'), changedAt: z.number(), measuredAt: z.number() }),
]);

export type SourceRole = z.infer<typeof sourceRoleSchema>;
/** A new value, or a new measurement time, at the hub's time `changedAt`. */
export type SourceChange = z.infer<typeof sourceChangeSchema>;

/** An entity that a binding reads. */
export interface Source {
  role: SourceRole;
  entityId: string;
  /** The attribute of this entity that holds the measurement time. */
  timeAttributeName?: string;
}

/** The changes of one measurement, at most one for each role. */
export interface ChangeGroup {
  changes: SourceChange[];
  firstChangedAt: number;
  lastChangedAt: number;
}

export function listSources({
  entityId,
  diastolicEntityId,
  timeSource,
}: BindingSettings): Source[] {
  const primarySource: Source = { role: 'primary', entityId };
  const sources = [primarySource];
  if (diastolicEntityId !== null) sources.push({ role: 'diastolic', entityId: diastolicEntityId });
  if (timeSource && 'entityId' in timeSource) sources.push({ role: 'time', ...timeSource });
  else primarySource.timeAttributeName = timeSource?.attributeName;
  return sources;
}

/** Parses an ISO timestamp with an offset, or a Unix time in seconds or milliseconds. */
export function parseMeasurementTime(value: unknown): number | null {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const text = String(value);
  if (UNIX_MILLISECONDS_PATTERN.test(text)) return Number(text);
  if (UNIX_SECONDS_PATTERN.test(text)) return Math.round(Number(text) * SECOND_MS);

  const time = ISO_TIMESTAMP_PATTERN.test(text) ? Date.parse(text.replace(' ', 'T')) : NaN;
  return time > 0 ? time : null;
}

/** A change of an attribute alone moves `last_updated`, but not `last_changed`. */
export function getChangeTime({ timeAttributeName }: Source, entity: EntityState): number {
  return timeAttributeName === undefined ? entity.lastChangedAt : entity.lastUpdatedAt;
}

/** Returns what one state of `source` contributes. A state that this app pushed has no change. */
export function parseSourceChanges(source: Source, entity: EntityState): SourceChange[] {
  if (entity.isPushed) return [];
  const { role, timeAttributeName } = source;
  const changedAt = getChangeTime(source, entity);
  if (role === 'time') return parseTimeChanges(entity.state, changedAt);

  const valueChange = { role, changedAt, state: parseNumericState(entity) };
  if (timeAttributeName === undefined) return [valueChange];
  return [valueChange, ...parseTimeChanges(entity.attributes[timeAttributeName], changedAt)];
}

function parseTimeChanges(value: unknown, changedAt: number): SourceChange[] {
  const measuredAt = parseMeasurementTime(value);
  return measuredAt === null ? [] : [{ role: 'time', changedAt, measuredAt }];
}

/**
 * Groups `changes`, which are in ascending order and complete up to `endTime`, by measurement.
 * `unpairedChanges` are those at the end whose group a change after `endTime` can still alter.
 */
export function groupChanges(
  settings: BindingSettings,
  changes: SourceChange[],
  endTime: number,
): { groups: ChangeGroup[]; unpairedChanges: SourceChange[] } {
  const singleGroups = changes.map((change) => ({
    changes: [change],
    firstChangedAt: change.changedAt,
    lastChangedAt: change.changedAt,
  }));
  const roleCount = [settings.entityId, settings.diastolicEntityId, settings.timeSource].filter(
    Boolean,
  ).length;
  if (roleCount === 1) return { groups: singleGroups, unpairedChanges: [] };

  const groups = mergeGroups(mergeGroups(singleGroups, SIMULTANEOUS_WINDOW_MS), PAIRING_WINDOW_MS);
  const lastGroup = groups.at(-1);
  return lastGroup && isOpenGroup(lastGroup, roleCount, endTime)
    ? { groups: groups.slice(0, -1), unpairedChanges: lastGroup.changes }
    : { groups, unpairedChanges: [] };
}

/** Joins consecutive groups that start within `windowMs` and have no role in common. */
function mergeGroups(groups: ChangeGroup[], windowMs: number): ChangeGroup[] {
  const mergedGroups: ChangeGroup[] = [];
  for (const group of groups) {
    const previousGroup = mergedGroups.at(-1);
    if (
      previousGroup &&
      group.firstChangedAt - previousGroup.firstChangedAt <= windowMs &&
      !hasCommonRole(previousGroup, group)
    ) {
      previousGroup.changes = [...previousGroup.changes, ...group.changes];
      previousGroup.lastChangedAt = group.lastChangedAt;
    } else {
      mergedGroups.push({ ...group });
    }
  }
  return mergedGroups;
}

function hasCommonRole(first: ChangeGroup, second: ChangeGroup): boolean {
  return first.changes.some(({ role }) => second.changes.some((change) => change.role === role));
}

function isOpenGroup(group: ChangeGroup, roleCount: number, endTime: number): boolean {
  // The ages are absolute, so that a change which the hub dates in the future does not wait.
  if (group.changes.length < roleCount) {
    return Math.abs(endTime - group.firstChangedAt) <= PAIRING_WINDOW_MS;
  }
  const isSimultaneous = group.lastChangedAt - group.firstChangedAt <= SIMULTANEOUS_WINDOW_MS;
  return !isSimultaneous && Math.abs(endTime - group.lastChangedAt) <= SIMULTANEOUS_WINDOW_MS;
}
