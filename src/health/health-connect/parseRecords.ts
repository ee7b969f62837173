import { millisecondsInMinute } from 'date-fns/constants';
import type { RecordResult } from 'react-native-health-connect';

import type { SleepStage } from '@/metrics/Sample';

import type { RecordValue } from './RecordMapping';

interface IsoInterval {
  startTime: string;
  endTime: string;
}

/** Stage 0 is unknown, 3 is out of bed and 7 is awake in bed. */
const SLEEP_STAGES: Record<number, SleepStage> = {
  1: 'awake',
  2: 'asleep',
  3: 'awake',
  4: 'light',
  5: 'deep',
  6: 'rem',
  7: 'awake',
};

export function parseInstant({ time }: { time: string }, value: number): RecordValue[] {
  return parseInterval({ startTime: time, endTime: time }, value);
}

export function parseInterval({ startTime, endTime }: IsoInterval, value: number): RecordValue[] {
  return [{ startTime: Date.parse(startTime), endTime: Date.parse(endTime), value }];
}

/** The library reports 0 for a nutrient that the record lacks. */
export function parseNutrient(record: IsoInterval, value: number | undefined): RecordValue[] {
  return value ? parseInterval(record, value) : [];
}

export function parseSession(session: IsoInterval): RecordValue[] {
  const durationMs = Date.parse(session.endTime) - Date.parse(session.startTime);
  return parseInterval(session, durationMs / millisecondsInMinute);
}

function parseSleepStage(interval: IsoInterval, sleepStage?: SleepStage): RecordValue[] {
  return parseSession(interval).map((value) => ({ ...value, sleepStage }));
}

/** Returns the parts of `session` outside `stages`, which Health Connect sorts and keeps disjoint. */
function findGaps(session: IsoInterval, stages: IsoInterval[]): IsoInterval[] {
  return [session.startTime, ...stages.map((stage) => stage.endTime)]
    .map((startTime, index) => ({
      startTime,
      endTime: stages[index]?.startTime ?? session.endTime,
    }))
    .filter((gap) => Date.parse(gap.startTime) < Date.parse(gap.endTime));
}

/**
 * Returns an `inBed` value for the whole session, followed by its stages. A session with no stage
 * of sleep counts as asleep wherever it is not marked awake.
 */
export function parseSleepSession(session: RecordResult<'SleepSession'>): RecordValue[] {
  const stages = session.stages?.filter(({ stage }) => stage in SLEEP_STAGES) ?? [];
  const hasSleepStage = stages.some(({ stage }) => SLEEP_STAGES[stage] !== 'awake');
  const unstagedSleep = hasSleepStage ? [] : findGaps(session, stages);
  return [
    ...parseSleepStage(session, 'inBed'),
    ...stages.flatMap((interval) => parseSleepStage(interval, SLEEP_STAGES[interval.stage])),
    ...unstagedSleep.flatMap((interval) => parseSleepStage(interval, 'asleep')),
  ];
}
