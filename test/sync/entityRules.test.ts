import { app, hub, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

const BOUND_CONFLICT = { code: 'entityBound', bindingName: 'Bathroom scale' };
const PUSHED_CONFLICT = { code: 'entityPushed', metricKey: 'weight' };

beforeEach(async () => {
  await app.buyPro();
  await app.connectHub();
});

it("refuses to change a metric's entity ID to a bound entity", async () => {
  await app.saveBinding();

  expect(await app.context.household.setEntityId('weight', 'sensor.scale_weight')).toEqual(
    BOUND_CONFLICT,
  );
});

it('refuses a second binding from the same entity to the same metric', async () => {
  await app.saveBinding();

  expect(await app.saveBinding({ id: 'copy' })).toEqual({
    code: 'duplicateBinding',
    bindingName: 'Bathroom scale',
  });
});

describe("when a disabled metric has the scale's entity ID", () => {
  beforeEach(() => app.context.household.setEntityId('weight', 'sensor.scale_weight'));

  it('refuses to enable the push after the binding was saved', async () => {
    await app.saveBinding();

    expect(await app.context.metrics.enablePushes(['weight'])).toEqual(BOUND_CONFLICT);
  });

  it('refuses to save the binding after the push was enabled', async () => {
    await app.context.metrics.enablePushes(['weight']);

    expect(await app.saveBinding()).toEqual(PUSHED_CONFLICT);
  });

  it('refuses a binding of that entity to another metric', async () => {
    await app.context.metrics.enablePushes(['weight']);

    expect(await app.saveBinding({ metricKey: 'lean_body_mass' })).toEqual(PUSHED_CONFLICT);
  });

  it('refuses to enable a disabled binding after the push was enabled', async () => {
    await app.saveBinding({ enabled: false });
    await app.context.metrics.enablePushes(['weight']);

    expect(await app.saveBinding({ enabled: true })).toEqual(PUSHED_CONFLICT);
  });

  it('does not send a command’s push to the bound entity', async () => {
    await app.saveBinding();
    app.addSample('weight', 80);

    await app.context.engine.pushMetric('weight');

    expect(hub.getEntity('sensor.scale_weight')?.state).toBe('71.4');
  });
});
