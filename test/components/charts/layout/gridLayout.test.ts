import { DEFAULT_UNITS } from '@/metrics/units';

import { createHealthFixture, type HealthFixture } from '../../../support/createHealthFixture';
import { getTexts, queryChart } from './layoutFixture';

let fixture: HealthFixture;

beforeEach(() => {
  fixture = createHealthFixture();
});

describe('value axis', () => {
  it.each([
    ['steps', 4890, 11240, 'metric', ['0', '2,000', '4,000', '6,000', '8,000', '11,240']],
    ['floors_climbed', 0, 1, 'metric', ['0', '1']],
    ['heart_rate', 52, 142, 'metric', ['40', '60', '80', '100', '120', '142']],
    ['weight', 70, 72, 'us', ['154', '155', '156', '157', '158.7']],
    ['body_temperature', 36.5, 37.5, 'us', ['97.5', '98', '98.5', '99', '99.5']],
    ['stand_time', 60, 240, 'metric', ['0', '1 h', '2 h', '3 h', '4 h']],
    ['weight', 69.4, 71.7, 'uk', ['10 st 12', '11 st', '11 st 2', '11 st 4']],
    ['height', 178, 178, 'us', ['5 ft 7', '5 ft 8', '5 ft 9', '5 ft 10']],
    ['floors_climbed', 1, 1, 'metric', ['0', '1']],
  ] as const)(
    'labels %s from %d to %d in %s units',
    async (key, low, high, system, expectedTexts) => {
      fixture.addSample(key, low, '7 09:00');
      fixture.addSample(key, high, '8 09:00');

      const { valueLabels } = await queryChart(fixture, key, '7d', DEFAULT_UNITS[system]);

      expect(getTexts(valueLabels)).toEqual(expectedTexts);
    },
  );

  it('runs from zero to exactly the highest total', async () => {
    fixture.addSample('steps', 2810, '6 09:00');
    fixture.addSample('steps', 11240, '8 09:00');

    const { marks } = await queryChart(fixture, 'steps', '7d');

    expect(marks).toMatchObject({
      bars: [
        { bucketIndex: 4, height: 25 },
        { bucketIndex: 6, height: 100 },
      ],
    });
  });

  it('ends at scaleMax when the data is lower', async () => {
    fixture.addSample('blood_oxygen', 95, '8 09:00');

    const { valueLabels } = await queryChart(fixture, 'blood_oxygen', '7d');

    expect(valueLabels.at(-1)).toEqual({ text: '100', position: 0 });
  });
});

it.each([
  ['24h', ['18', '00', '06', '12']],
  ['7d', ['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri']],
  ['30d', ['Dec 13', 'Dec 21', 'Dec 29', 'Jan 6']],
] as const)('labels the %s time axis', async (range, expectedTexts) => {
  fixture.addSample('heart_rate', 60, '8 09:00');

  const { timeLabels } = await queryChart(fixture, 'heart_rate', range);

  expect(getTexts(timeLabels)).toEqual(expectedTexts);
});

it('draws one sample as one point without a band', async () => {
  fixture.addSample('weight', 71.4, '8 09:00');

  const { marks } = await queryChart(fixture, 'weight', '30d');

  expect(marks).toMatchObject({ points: [{ y: 0 }], band: [] });
});

it('describes the average and the range of a bucket with several samples', async () => {
  fixture.addSample('heart_rate', 60, '8 09:10');
  fixture.addSample('heart_rate', 80, '8 09:20');

  const { targets } = await queryChart(fixture, 'heart_rate', '24h');

  expect(targets).toMatchObject([{ title: '70 bpm · 09:00', detail: 'Range 60–80 bpm' }]);
});

it('stacks the stages of a night in proportion to their minutes', async () => {
  fixture.addSleep('deep', '7 23:00', '8 01:00');
  fixture.addSleep('light', '8 01:00', '8 07:00');

  const { marks } = await queryChart(fixture, 'sleep_duration', '7d');

  expect(marks).toMatchObject({
    blocks: [
      { stage: 'light', y: 0, height: 75 },
      { stage: 'deep', y: 75, height: 25 },
    ],
  });
});
