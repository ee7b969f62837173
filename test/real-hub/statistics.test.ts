import { TRANSPORTS } from '../support/transports';
import { pollUntil } from './RealHub';
import { getLocalTime, setUpRealHub } from './realHubFixture';

const { hub, createApp } = setUpRealHub();

/** Returns the rows that a `statistics-graph` card draws for yesterday. */
async function fetchYesterday(statisticId: string, types: string[]) {
  await pollUntil(async () => (await hub.sendCommand('recorder/info')).backlog === 0);
  const rowsById = await hub.sendCommand('recorder/statistics_during_period', {
    statistic_ids: [statisticId],
    start_time: new Date(getLocalTime('00:00', -1)).toISOString(),
    end_time: new Date(getLocalTime('23:59', -1)).toISOString(),
    period: 'day',
    types,
  });
  return rowsById[statisticId];
}

describe.each(TRANSPORTS)('with the %s transport', (transport) => {
  it('gives a day 10,500 steps when 3,500 of them are synced the next morning', async () => {
    const app = createApp();
    app.setTime(getLocalTime('21:00', -1));
    app.addSample('steps', 7000);
    await app.setUpSync(['steps'], { transport });

    app.healthStore.setDeviceLocked(true);
    app.setTime(getLocalTime('22:30', -1));
    app.addSample('steps', 3500);
    app.setTime(getLocalTime('07:00'));
    await app.waitUntilIdle();
    app.healthStore.setDeviceLocked(false);
    await app.runSync();
    await app.waitUntilIdle();

    expect(await fetchYesterday('vitalume:health_steps', ['change'])).toMatchObject([
      { change: 10_500 },
    ]);
  });

  it('gives a day the minimum, mean and maximum of its heart rate', async () => {
    const app = createApp();
    app.setTime(getLocalTime('21:10', -1));
    app.addSample('heart_rate', 52);
    app.setTime(getLocalTime('21:40', -1));
    app.addSample('heart_rate', 56);

    await app.setUpSync(['heart_rate'], { transport });

    expect(
      await fetchYesterday('vitalume:health_heart_rate', ['min', 'mean', 'max']),
    ).toMatchObject([{ min: 52, mean: 54, max: 56 }]);
  });
});
