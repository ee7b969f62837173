import { setUpFakeHub } from '../../support/setUpFakeHub';
import { app } from '../../support/testAppFixture';
import {
  addOldSample,
  addSampleAt,
  connectWithPro,
  importHistory,
  syncAfterDelay,
} from './statisticsFixture';

describe('another hub', () => {
  const otherHub = setUpFakeHub();

  it('receives the whole history with the next update', async () => {
    addOldSample('steps', 4000, 20);
    addSampleAt('steps', 500, '8 09:00');
    await connectWithPro(['steps']);
    await importHistory();

    await app.connectHub(['steps'], otherHub.url);
    await syncAfterDelay();

    expect(otherHub.getStatistics('vitalume:health_steps')?.rows).toMatchObject([
      { sum: 4000 },
      { sum: 4500 },
    ]);
  });
});
