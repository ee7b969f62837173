export const NOON = Date.parse('2027-01-08T12:00:00Z');

export const SAMPLE_METADATA = {
  sourceEntity: 'sensor.scale_weight',
  sourceName: 'Bathroom scale',
  syncIdentifier: 'sensor.scale_weight:weight:1',
  syncVersion: 2,
};

export function createInterval(isoStartTime: string, isoEndTime: string) {
  return { startTime: Date.parse(isoStartTime), endTime: Date.parse(isoEndTime) };
}

/** Returns a measurement from 11:00 to 12:00 UTC. */
export function createMeasurement(value: number) {
  return { ...createInterval('2027-01-08T11:00Z', '2027-01-08T12:00Z'), value };
}

/** The local day of `FakeClock`'s default time and time zone. */
export const TODAY = createInterval('2027-01-08T00:00+01:00', '2027-01-09T00:00+01:00');
