import { startFakeHub } from '../../../dev/hub/startFakeHub';
import { parseClockTime } from '../../bindings/bindingFixtures';
import { app, hub, setUpTestApp } from '../../support/testAppFixture';

/** Moves the clock to `time` without a sync run, and changes the entity's state there. */
export function changeState(entityId: string, state: string, time: number, unit?: string) {
  app.clock.cancelTimers();
  app.clock.advanceTime(time - app.clock.getTime());
  hub.setEntity(
    entityId,
    state,
    unit === undefined ? undefined : { unit_of_measurement: unit },
    time,
  );
}

export function changeScale(state: string, clockTime: string, unit?: string) {
  changeState('sensor.scale_weight', state, parseClockTime(clockTime), unit);
}

export function getWrittenValues() {
  return app.healthStore.getWrittenSamples().map((sample) => sample.value);
}

/** Returns the log's pull rows, oldest first: "saved 71.4", "outOfRange 0 ×12". */
export function getPullLog() {
  return app
    .getLogEntries()
    .filter(({ direction }) => direction === 'pull')
    .map(({ code, value, count }) => [code, value ?? [], count ? `×${count}` : []].flat().join(' '))
    .reverse();
}

export function getBinding() {
  return app.context.bindingStore.getState().bindings[0];
}

/** Starts each test connected, with Pro, at 00:01. */
export function setUpPullTests() {
  setUpTestApp();
  beforeEach(async () => {
    // On the real clock, the hub's seeded states could fall into the history that a test reads.
    await hub.close();
    Object.assign(hub, await startFakeHub({ getTime: () => app.clock.getTime() }));
    await app.buyPro();
    await app.connectHub();
    await app.advanceTime(parseClockTime('00:01') - app.clock.getTime());
  });
}
