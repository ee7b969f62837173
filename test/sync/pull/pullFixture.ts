import { app, hub } from '../../support/testAppFixture';

/** Returns the time of `clockTime` ("19:00" or "19:00:05") in Berlin on January `day`, 2027. */
export function parseTime(clockTime: string, day = 9) {
  return Date.parse(`2027-01-${String(day).padStart(2, '0')}T${clockTime}+01:00`);
}

/** Moves the clock to `time`, and changes the entity's state there. */
export function changeState(entityId: string, state: string, time: number, unit?: string) {
  app.clock.advanceTime(time - app.clock.getTime());
  hub.setEntity(
    entityId,
    state,
    unit === undefined ? undefined : { unit_of_measurement: unit },
    time,
  );
}

export function changeScale(state: string, clockTime: string, unit?: string) {
  changeState('sensor.scale_weight', state, parseTime(clockTime), unit);
}

export function getWrittenValues() {
  return app.healthStore.getWrittenSamples().map((sample) => sample.value);
}

export function getBinding() {
  return app.context.bindingStore.getState().bindings[0];
}

beforeEach(async () => {
  await app.buyPro();
  await app.connectHub();
  await app.advanceTime(parseTime('00:01') - app.clock.getTime());
});
