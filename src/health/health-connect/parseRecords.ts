import { millisecondsInMinute } from 'date-fns/constants';
import type { RecordResult, RecordType } from 'react-native-health-connect';

import type { Sample, SleepStage } from '@/metrics/Sample';
import type { Interval } from '@/time/intervals';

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

/** Health Connect identifies a source only by its package, whose label Android hides from apps. */
const APP_NAMES: Record<string, string> = {
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.myfitnesspal.android': 'MyFitnessPal',
  'com.ouraring.oura': 'Oura',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.strava': 'Strava',
  'com.urbandroid.sleep': 'Sleep as Android',
  'com.whoop.android': 'WHOOP',
  'com.withings.wiscale2': 'Withings',
  'com.xiaomi.wearable': 'Mi Fitness',
  'fi.polar.polarflow': 'Polar Flow',
  'nodomain.freeyourgadget.gadgetbridge': 'Gadgetbridge',
};

/** An own record's device model is the name of the binding that wrote it. */
export function parseSource({
  metadata,
}: RecordResult<RecordType>): Pick<Sample, 'sourceId' | 'sourceName'> {
  const { dataOrigin = '', device } = metadata ?? {};
  return { sourceId: dataOrigin, sourceName: device?.model || APP_NAMES[dataOrigin] || null };
}

export function parseRecordInterval(record: object): Interval {
  const {
    time = '',
    startTime = time,
    endTime = time,
  }: Partial<IsoInterval & { time: string }> = record;
  return { startTime: Date.parse(startTime), endTime: Date.parse(endTime) };
}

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
