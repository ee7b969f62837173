import { fetchAutomations, saveAutomation } from '@/automations/hubAutomations';
import { RECIPES } from '@/automations/recipes';
import { createTranslate } from '@/i18n/translation';

import { app, hub, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

function saveStepGoal(
  goal: number,
  personName: string | null = null,
  client = app.context.hub.client,
) {
  const inputs = { entityId: 'sensor.health_steps', values: { goal } };
  return saveAutomation(
    client,
    RECIPES.step_goal,
    inputs,
    personName,
    createTranslate('en', String),
  );
}

beforeEach(() => app.connectHub());

it('returns a saved automation with its settings', async () => {
  await saveStepGoal(8000);

  expect(await fetchAutomations(app.context.hub.client, null)).toEqual({
    step_goal: {
      editorPath: '/config/automation/edit/vitalume_step_goal',
      entityId: 'sensor.health_steps',
      values: { goal: 8000 },
      isOn: true,
      lastRunAt: null,
    },
  });
});

it('returns the switch and the last run of an automation', async () => {
  await saveStepGoal(8000);
  hub.setEntity('automation.step_goal', 'off', {
    id: 'vitalume_step_goal',
    last_triggered: '2027-01-08T07:58:00.123456+00:00',
  });

  expect(await fetchAutomations(app.context.hub.client, null)).toMatchObject({
    step_goal: { isOn: false, lastRunAt: Date.parse('2027-01-08T07:58:00.123Z') },
  });
});

it('keeps the automations of two household members separate', async () => {
  await saveStepGoal(8000);
  await saveStepGoal(12_000, 'Zoë');

  expect(hub.listAutomations()).toMatchObject([
    { id: 'vitalume_step_goal', variables: { goal: 8000 } },
    { id: 'vitalume_zoe_step_goal', variables: { goal: 12_000 } },
  ]);
});

it("keeps the user's actions when it saves an existing automation", async () => {
  hub.saveAutomation({
    id: 'vitalume_step_goal',
    triggers: [],
    actions: [{ action: 'light.turn_on' }],
  });

  await saveStepGoal(8000);

  expect(hub.listAutomations()).toMatchObject([
    { actions: [{ action: 'light.turn_on' }], variables: { goal: 8000 } },
  ]);
});

it('returns notLoaded when the saved automation has no entity', async () => {
  const client = { ...app.context.hub.client, listStates: async () => [] };

  expect(await saveStepGoal(8000, null, client)).toBe('notLoaded');
});
