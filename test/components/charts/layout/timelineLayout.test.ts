import { findTargetIndex } from '@/components/charts/layout/ChartLayout';

import { createHealthFixture } from '../../../support/createHealthFixture';
import { getTexts, queryChart } from './layoutFixture';

function queryNight() {
  const fixture = createHealthFixture();
  fixture.addSleep('light', '7 23:00', '8 05:00');
  fixture.addSleep('awake', '8 05:00', '8 05:10');
  fixture.addSleep('rem', '8 05:10', '8 07:00');
  return queryChart(fixture, 'sleep_duration', '24h');
}

it('has a row only for the stages that occur', async () => {
  expect(getTexts((await queryNight()).valueLabels)).toEqual(['Awake', 'REM', 'Light']);
});

it('labels whole hours inside the night', async () => {
  expect(getTexts((await queryNight()).timeLabels)).toEqual(['00', '02', '04', '06']);
});

it('selects the segment under a touch although the center of another is nearer', async () => {
  const { targets } = await queryNight();

  expect(targets[findTargetIndex(targets, 220)]).toMatchObject({
    title: 'Light · 6 h',
    detail: '23:00 – 05:00',
  });
});
