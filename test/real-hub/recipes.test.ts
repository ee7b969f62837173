import { randomInt } from 'node:crypto';

import { fetchAutomations, saveAutomation } from '@/automations/hubAutomations';
import { type RecipeKey, RECIPES, type SettingValues } from '@/automations/recipes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';

import { TRANSPORTS } from '../support/transports';
import { pollUntil } from './RealHub';
import { getLocalTime, type RealHubApp, setUpRealHub } from './realHubFixture';

interface LogbookEntry {
  name: string;
  domain?: string;
  message?: string;
}

const { hub, createApp } = setUpRealHub();

let app: RealHubApp;
let startTime: string;
let personName: string;

beforeEach(async () => {
  startTime = new Date().toISOString();
  // The hub restores `last_triggered` for an automation with the entity ID of a deleted one.
  personName = `p${randomInt(1e9)}`;
  app = createApp();
  await app.waitUntilIdle();
  await app.buyPro();
});

function addRecipe(key: RecipeKey, values: SettingValues = {}, { context } = app) {
  const state = context.metricStore.getState();
  const inputs = { entityId: state.entityIds[RECIPES[key].sensorKey], values };
  const { translate } = context.getLocalizer();
  return saveAutomation(context.hub.client, RECIPES[key], inputs, state.personName, translate);
}

/** Counts the runs of all automations in the logbook, which survives a restart. */
async function countFirings() {
  // The recorder commits in order, so a readable marker implies every earlier event.
  await hub.callService('logbook.log', { name: 'marker', message: 'written' });
  let entries: LogbookEntry[] = [];
  await pollUntil(async () => {
    entries = await hub.sendRequest('GET', `/api/logbook/${startTime}`);
    return entries.some(({ name }) => name === 'marker');
  });
  return entries.filter(
    ({ domain, message }) => domain === 'automation' && message?.startsWith('triggered'),
  ).length;
}

async function listMessages() {
  return (await hub.listNotifications()).map(({ message }) => message);
}

async function restartHubAndSync() {
  await hub.restartHub();
  await app.runSync();
}

async function pushSteps(stepCount: number, phone = app) {
  phone.addSample('steps', stepCount);
  await phone.runSync();
}

async function pushSleep(minutes: number, endTime: number, sourceName = 'Watch') {
  app.healthStore.addSample({
    metricKey: 'sleep_duration',
    value: minutes,
    startTime: endTime - minutes * MINUTE_MS,
    endTime,
    sleepStage: 'light',
    sourceName,
  });
  await app.runSync();
}

async function pushWorkout(durationMinutes: number, endTime: number, sourceName = 'Watch') {
  app.healthStore.addWorkout({
    type: 'running',
    startTime: endTime - durationMinutes * MINUTE_MS,
    endTime,
    durationMinutes,
    distanceKm: null,
    energyKcal: null,
    sourceName,
  });
  await app.runSync();
}

/** Does what the automation's time trigger does, which is up to an hour away. */
function checkConditions() {
  return hub.callService('automation.trigger', { entity_id: 'all', skip_condition: false });
}

describe.each(TRANSPORTS)('with the %s transport', (transport) => {
  describe('step goal', () => {
    beforeEach(async () => {
      await app.setUpSync(['steps'], { transport, personName });
      await addRecipe('step_goal');
    });

    it('fires once for 9,000 steps, a restart, 10,500 and 11,000', async () => {
      await pushSteps(9000);
      await hub.restartHub();
      await pushSteps(1500);
      await pushSteps(500);

      expect(await countFirings()).toBe(1);
      expect(await listMessages()).toEqual(['You have walked 10500 steps today.']);
    });

    it('does not fire again after a restart', async () => {
      await pushSteps(10_500);
      await restartHubAndSync();
      await pushSteps(500);

      expect(await countFirings()).toBe(1);
    });

    it('does not fire again after its goal is changed', async () => {
      await pushSteps(10_500);
      await addRecipe('step_goal', { goal: 8000 });
      await pushSteps(500);

      expect(await countFirings()).toBe(1);
    });

    it('fires only for the household member who reached it, whose name stays text', async () => {
      const secondApp = createApp();
      await secondApp.setUpSync(['steps'], { transport, personName: `${personName} {{ 6 * 7 }}` });
      await addRecipe('step_goal', {}, secondApp);

      await pushSteps(10_000, secondApp);

      expect(await hub.listNotifications()).toMatchObject([
        { title: `Step goal (${personName} {{ 6 * 7 }})` },
      ]);
    });
  });

  describe('good morning', () => {
    beforeEach(async () => {
      await app.setUpSync(['sleep_duration'], { transport, personName });
      await addRecipe('good_morning', { latest_hour: 14 });
    });

    it('fires once for a watch and a ring that end 4 minutes apart', async () => {
      await pushSleep(450, getLocalTime('07:00'));
      await pushSleep(450, getLocalTime('07:04'), 'Ring');

      expect(await countFirings()).toBe(1);
      expect(await listMessages()).toEqual(['You woke up at 07:00.']);
    });

    it('does not fire again for a resend after a restart', async () => {
      await pushSleep(450, getLocalTime('07:00'));
      await restartHubAndSync();

      expect(await countFirings()).toBe(1);
    });

    it('fires for the end of an interrupted night, not for its first part', async () => {
      await pushSleep(240, getLocalTime('02:30'));
      await pushSleep(195, getLocalTime('08:00'));

      expect(await listMessages()).toEqual(['You woke up at 08:00.']);
    });

    it('does not fire for a night that arrives after the latest hour', async () => {
      await addRecipe('good_morning', { latest_hour: 10 });

      await pushSleep(450, getLocalTime('07:00'));

      expect(await countFirings()).toBe(0);
    });
  });

  describe('short night', () => {
    beforeEach(async () => {
      await app.setUpSync(['sleep_duration'], { transport, personName });
      await addRecipe('short_night', { reminder_hour: 9 });
    });

    it('reports the length of last night', async () => {
      await pushSleep(320, getLocalTime('06:00'));

      expect(await listMessages()).toEqual(['You slept 5 h 20 min last night.']);
    });

    it('fires once across a restart and a second source', async () => {
      await pushSleep(320, getLocalTime('06:00'));
      await restartHubAndSync();
      await pushSleep(320, getLocalTime('06:04'), 'Ring');
      await checkConditions();

      expect(await countFirings()).toBe(1);
    });

    it.each([
      ['a short night three days ago', 320, -3, 9],
      ['a night of exactly 6 hours', 360, 0, 9],
      ['a short night before the reminder hour', 320, 0, 20],
    ])('does not fire for %s', async (_description, minutes, dayOffset, reminderHour) => {
      await addRecipe('short_night', { reminder_hour: reminderHour });

      await pushSleep(minutes, getLocalTime('06:00', dayOffset));

      expect(await hub.getState(`sensor.health_${personName}_sleep_duration`)).toBe(
        String(minutes),
      );
      expect(await countFirings()).toBe(0);
    });
  });

  describe('workout ended', () => {
    beforeEach(async () => {
      await app.setUpSync(['exercise_time'], { transport, personName });
      await addRecipe('workout_ended');
    });

    it('fires once across a restart', async () => {
      await pushWorkout(30, Date.now() - 5 * MINUTE_MS);
      await restartHubAndSync();

      expect(await countFirings()).toBe(1);
    });

    it('fires once when a second source ends the same workout later', async () => {
      await pushWorkout(30, Date.now() - 4 * MINUTE_MS);
      await pushWorkout(34, Date.now(), 'Ring');

      expect(await countFirings()).toBe(1);
      expect(await listMessages()).toEqual(['You finished a workout of 30 min.']);
    });

    it('fires for each of two workouts that both arrive late', async () => {
      await pushWorkout(30, Date.now() - HOUR_MS);
      await pushWorkout(45, Date.now() - 10 * MINUTE_MS);

      expect(await countFirings()).toBe(2);
    });

    it.each([
      ['from last week', 30, 6 * DAY_MS],
      ['of 4 minutes', 4, MINUTE_MS],
    ])('does not fire for a workout %s', async (_description, duration, ageMs) => {
      await pushWorkout(duration, Date.now() - ageMs);

      expect(await hub.getEntity(`sensor.health_${personName}_last_workout`)).toMatchObject({
        attributes: { duration },
      });
      expect(await countFirings()).toBe(0);
    });
  });

  describe('sync stopped', () => {
    async function stopSyncing(lastSyncAgeMs: number) {
      app.setTime(Date.now() - lastSyncAgeMs);
      await app.setUpSync(['steps'], { transport, personName });
      await addRecipe('sync_stopped');
      await app.stopApp();
    }

    it('fires once for a last sync 25 hours ago, across a restart', async () => {
      await stopSyncing(25 * HOUR_MS);

      await checkConditions();
      await checkConditions();
      await hub.restartHub();
      await checkConditions();

      expect(await countFirings()).toBe(1);
    });

    it('does not fire for a last sync 23 hours ago, across a restart', async () => {
      await stopSyncing(23 * HOUR_MS);

      await checkConditions();
      await hub.restartHub();
      await checkConditions();

      expect(await countFirings()).toBe(0);
    });
  });
});

describe('an added recipe', () => {
  beforeEach(() => app.setUpSync([], { personName }));

  it('is read back with its settings', async () => {
    await addRecipe('step_goal', { goal: 8000 });

    expect(await fetchAutomations(app.context.hub.client, personName)).toEqual({
      step_goal: {
        editorPath: `/config/automation/edit/vitalume_${personName}_step_goal`,
        entityId: `sensor.health_${personName}_steps`,
        values: { goal: 8000 },
        isOn: true,
        lastRunAt: null,
      },
    });
  });

  it.each(Object.values(RECIPES))(
    '$key neither fires nor logs an error for an unknown sensor',
    async ({ key, sensorKey }) => {
      await addRecipe(key);
      await hub.callService('system_log.clear');

      await hub.setEntity(`sensor.health_${personName}_${sensorKey}`, 'unknown');

      expect(await listMessages()).toEqual([]);
      expect(await hub.sendCommand('system_log/list')).toEqual([]);
    },
  );
});

it('short night reads a sleep duration that the hub shows in hours', async () => {
  await app.setUpSync(['sleep_duration'], { transport: 'device', personName });
  await pushSleep(450, getLocalTime('06:00', -1));
  await hub.sendCommand('config/entity_registry/update', {
    entity_id: `sensor.health_${personName}_sleep_duration`,
    options_domain: 'sensor',
    options: { unit_of_measurement: 'h' },
  });
  await addRecipe('short_night', { reminder_hour: 9 });

  await pushSleep(330, getLocalTime('06:00'));

  expect(await hub.getState(`sensor.health_${personName}_sleep_duration`)).toBe('5.5');
  expect(await listMessages()).toEqual(['You slept 5 h 30 min last night.']);
});
