import { watchSnapshotSchema } from '@/commands/watchSnapshotSchema';
import type { MetricKey } from '@/metrics/catalog';
import type { Sample } from '@/metrics/Sample';
import { DEFAULT_UNITS } from '@/metrics/units';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';

import { ADMIN_TOKEN } from '../../../dev/hub/tokens';
import { getPublishedSnapshot, runCommand } from '../../commands/commandFixture';
import { app, hub, setUpTestApp } from '../../support/testAppFixture';
import { waitUntil } from '../../support/waitUntil';

setUpTestApp();

const NOON = Date.parse('2027-01-08T12:00:00+01:00');
const NOT_CONNECTED_NOTICE =
  'Vitalume isn’t connected to a hub. Open it on your phone to set it up.';

function setWatchMetrics(...watchMetrics: MetricKey[]) {
  return app.runtime.preferenceStore.commitChange(() => ({ watchMetrics }));
}

async function getRowTexts() {
  const snapshot = await getPublishedSnapshot();
  return snapshot?.rows.map(({ valueParts: [part], placeholder }) =>
    part ? `${part.number} ${part.unit}`.trim() : placeholder,
  );
}

async function getNotice() {
  return (await getPublishedSnapshot())?.notice;
}

it('reads no health data before setup is complete', async () => {
  await app.runtime.connectHub({ kind: 'local', baseUrl: hub.url, token: ADMIN_TOKEN });

  expect(await getPublishedSnapshot()).toMatchObject({ rows: [], notice: NOT_CONNECTED_NOTICE });
  expect(app.healthStore.callCount).toBe(0);
});

it('marks demo data and does not read the real health store for it', async () => {
  await app.startDemoMode();

  const row = { placeholder: null };
  expect(await getPublishedSnapshot()).toMatchObject({ isDemo: true, rows: [row, row, row] });
  expect(app.healthStore.callCount).toBe(0);
});

describe('when connected', () => {
  beforeEach(async () => {
    app.addSample('heart_rate', 68);
    app.addSample('steps', 8432);
    await app.connectHub(['steps']);
    await app.runtime.waitForWatchSnapshot();
  });

  it('has the last push time and the three preselected metrics', async () => {
    expect(watchSnapshotSchema.parse(await getPublishedSnapshot())).toMatchObject({
      lastPushAt: NOON,
      notice: null,
      rows: [
        { title: 'Heart rate', valueParts: [{ number: '68', unit: 'bpm' }], sampleEnd: NOON },
        { title: 'Steps', valueParts: [{ number: '8,432', unit: '' }], sampleEnd: NOON },
        { title: 'Sleep', valueParts: [], placeholder: 'No data yet', sampleEnd: null },
      ],
    });
  });

  it('holds neither the hub URL nor the token', async () => {
    const json = JSON.stringify(await getPublishedSnapshot());

    expect(json).not.toContain(new URL(hub.url).hostname);
    expect(json).not.toContain(ADMIN_TOKEN);
  });

  it('follows a sample of a pushed metric', async () => {
    app.addSample('steps', 500);
    await app.advanceTime(SECOND_MS);

    expect(await getRowTexts()).toContain('8,932');
  });

  it('follows a sample of a metric that is not pushed', async () => {
    app.addSample('heart_rate', 74);

    expect(await getRowTexts()).toContain('74 bpm');
  });

  it('follows the order of the chosen metrics', async () => {
    await setWatchMetrics('steps', 'heart_rate');

    expect(await getRowTexts()).toEqual(['8,432', '68 bpm']);
  });

  it('follows the units', async () => {
    app.addSample('weight', 71.4);
    await setWatchMetrics('weight');

    await app.runtime.preferenceStore.commitChange(() => ({ units: DEFAULT_UNITS.us }));

    expect(await getRowTexts()).toEqual(['157.4 lb']);
  });

  it('shows a Pro metric only while the user has Pro', async () => {
    app.addSample('blood_oxygen', 97);
    await app.buyPro();
    await setWatchMetrics('blood_oxygen');
    expect(await getRowTexts()).toEqual(['97 %']);

    await app.revokePro();
    expect(await getRowTexts()).toEqual(['Needs Pro']);
  });

  it('removes the value of a metric whose access is revoked', async () => {
    app.healthStore.setAccessDenied('heart_rate', true);

    expect(await getRowTexts()).toEqual(['No access', '8,432', 'No data yet']);
  });

  it('keeps the previous values when the app launches on a locked phone', async () => {
    app.healthStore.setDeviceLocked(true);

    await app.relaunchApp();

    expect(await getRowTexts()).toEqual(['68 bpm', '8,432', 'Not available']);
    expect(await getNotice()).toBe('Unlock your phone so Vitalume can read your health data.');
  });

  it('reads the health store again for getWatchSnapshot', async () => {
    app.healthStore.removeSubscriptions();
    app.addSample('heart_rate', 74);

    const { watchSnapshot } = await runCommand({ name: 'getWatchSnapshot' });

    expect(watchSnapshot?.rows[0]?.valueParts).toEqual([{ number: '74', unit: 'bpm' }]);
  });

  it('has a notice when the token is rejected', async () => {
    hub.setForcedStatus(401);
    await app.runSync();

    expect(await getNotice()).toBe(
      'Your hub rejected the token. Update it in Vitalume on your phone.',
    );
  });

  it('has a notice while readings are queued offline', async () => {
    app.networkMonitor.setNetwork('offline');
    app.addSample('steps', 500);
    await app.runSync();
    expect(await getNotice()).toBe('Your phone is offline. 1 reading is queued.');

    app.networkMonitor.setNetwork('homeWifi');
    await waitUntil(() => app.getHubState('steps') === '8932');
    expect(await getNotice()).toBeNull();
  });

  it('has a notice when no metric is chosen', async () => {
    await setWatchMetrics();

    expect(await getNotice()).toBe('Choose metrics in Vitalume’s settings on your phone.');
  });

  it('is not published again when only the time has changed', async () => {
    await app.advanceTime(MINUTE_MS);
    await app.runSync();

    expect(await getPublishedSnapshot()).toMatchObject({ generatedAt: NOON });
  });

  it('is published again after the bridge has failed', async () => {
    jest
      .spyOn(app.companionBridge, 'publishWatchSnapshot')
      .mockRejectedValueOnce(new Error('Session is inactive'));
    await setWatchMetrics('steps');
    await app.runtime.waitForWatchSnapshot();

    await app.runSync();

    expect(await getRowTexts()).toEqual(['8,432']);
  });

  it('is cleared by Disconnect, also from storage', async () => {
    await app.runtime.disconnectHub();

    expect(await getPublishedSnapshot()).toMatchObject({
      rows: [],
      lastPushAt: null,
      notice: NOT_CONNECTED_NOTICE,
    });
    expect([...app.keyValueStorage.items.values()].join()).not.toContain('8432');
  });

  it('discards a reading that arrives after Disconnect', async () => {
    let resolveQuery: ((sample: Sample) => void) | undefined;
    jest
      .spyOn(app.healthStore, 'queryLatestSample')
      .mockImplementationOnce(() => new Promise((resolve) => (resolveQuery = resolve)));
    const refresh = app.runtime.refreshWatchSnapshot();
    await waitUntil(() => resolveQuery !== undefined);
    await app.runtime.disconnectHub();

    resolveQuery?.({ value: 74, startTime: NOON, endTime: NOON, sourceName: null, isOwn: false });
    await refresh;

    expect(await getRowTexts()).toEqual([]);
  });
});
