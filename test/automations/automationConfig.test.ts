import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import { createAutomationConfig, readInputs, replaceInputs } from '@/automations/automationConfig';
import { RECIPES } from '@/automations/recipes';
import { createTranslate } from '@/i18n/translation';

const translate = createTranslate('en', String);
const STEP_INPUTS = { entityId: 'sensor.health_steps', values: { goal: 8000 } };

function createStepGoal(personName: string | null = null) {
  return createAutomationConfig(RECIPES.step_goal, STEP_INPUTS, personName, translate);
}

describe('createAutomationConfig', () => {
  it.each(Object.values(RECIPES))(
    'generates the example of $key in docs/automations.md',
    (recipe) => {
      const markdown = readFileSync(path.join(__dirname, '../../docs/automations.md'), 'utf8');
      const examples = [...markdown.matchAll(/```yaml\n(.*?)```/gs)].map((match) =>
        parse(String(match[1])),
      );
      const inputs = { entityId: `sensor.health_${recipe.sensorKey}`, values: {} };

      expect(examples).toContainEqual(createAutomationConfig(recipe, inputs, null, translate));
    },
  );

  it("puts the person's name only in the alias, which the hub does not render", () => {
    const { alias, ...renderedParts } = createStepGoal('Zoë {{ 6 * 7 }}');

    expect(alias).toBe('Step goal (Zoë {{ 6 * 7 }})');
    expect(JSON.stringify(renderedParts)).not.toContain('6 * 7');
  });

  it('gives each household member a notification ID', () => {
    expect(createStepGoal('Zoë').actions).toMatchObject([
      { data: { notification_id: 'vitalume_zoe_step_goal' } },
    ]);
  });
});

describe('readInputs', () => {
  it('returns the inputs of a generated automation', () => {
    expect(readInputs(RECIPES.step_goal, createStepGoal())).toEqual({
      entityId: 'sensor.health_steps',
      values: { goal: 8000 },
    });
  });

  it.each([{}, { variables: { goal: "{{ states('input_number.goal') }}" } }])(
    'returns no input for %j',
    (config) => {
      expect(readInputs(RECIPES.step_goal, config)).toEqual({ entityId: null, values: {} });
    },
  );
});

describe('replaceInputs', () => {
  it("keeps the user's alias and actions", () => {
    const edits = { alias: 'Party', actions: [{ action: 'light.turn_on' }] };

    const config = replaceInputs(
      RECIPES.step_goal,
      { ...createStepGoal(), ...edits },
      { ...STEP_INPUTS, values: { goal: 12_000 } },
    );

    expect(config).toMatchObject({ ...edits, variables: { goal: 12_000 } });
  });

  it('keeps a setting that the user replaced with a template', () => {
    const variables = { goal: "{{ states('input_number.goal') }}" };

    const config = replaceInputs(RECIPES.step_goal, { variables }, { ...STEP_INPUTS, values: {} });

    expect(config).toMatchObject({ variables });
  });

  it('replaces the sensor in a trigger that the editor stored as a list', () => {
    const triggers = [{ entity_id: ['sensor.health_steps', 'sensor.health_steps_2'] }];

    const config = replaceInputs(
      RECIPES.step_goal,
      { ...createStepGoal(), triggers },
      { ...STEP_INPUTS, entityId: 'sensor.my_steps' },
    );

    expect(config).toMatchObject({
      variables: { sensor: 'sensor.my_steps' },
      triggers: [{ entity_id: ['sensor.my_steps', 'sensor.health_steps_2'] }],
    });
  });
});
