import { z } from 'zod';

import type { Translate } from '@/i18n/translation';

import { formatPersonalTitle, getPersonalId } from './personalNames';
import type { Recipe, SettingValues } from './recipes';

/** The user can edit every part of an automation on the hub. The app reads only its variables. */
export const automationConfigSchema = z.looseObject({
  variables: z.record(z.string(), z.unknown()).optional(),
});

export type AutomationConfig = z.infer<typeof automationConfigSchema>;

/** The parts of an automation that the app can change after adding it. */
export interface RecipeInputs {
  entityId: string;
  values: SettingValues;
}

const COMMON_VARIABLES = {
  current_time: 'as_timestamp(now())',
  midnight: 'as_timestamp(today_at())',
  last_run: 'as_timestamp(this.attributes.last_triggered, 0)',
};

export function createAutomationConfig(
  recipe: Recipe,
  inputs: RecipeInputs,
  personName: string | null,
  translate: Translate,
): AutomationConfig {
  const triggers: object[] = [{ trigger: 'state', entity_id: inputs.entityId }];
  if (recipe.checkMinutes) triggers.push({ trigger: 'time_pattern', minutes: recipe.checkMinutes });
  const settings = recipe.settings.map(
    ({ name, defaultValue }) => [name, inputs.values[name] ?? defaultValue] as const,
  );
  const templates = Object.entries({ ...COMMON_VARIABLES, ...recipe.variables }).map(
    ([name, expression]) => [name, `{{ ${expression} }}`] as const,
  );

  return {
    alias: formatPersonalTitle(
      translate(`automations.recipes.${recipe.key}.title`),
      personName,
      translate,
    ),
    description: translate(`automations.recipes.${recipe.key}.description`),
    variables: {
      sensor: inputs.entityId,
      ...Object.fromEntries(settings),
      ...Object.fromEntries(templates),
    },
    triggers,
    conditions: recipe.conditions.map((expression) => ({
      condition: 'template',
      value_template: `{{ ${expression} }}`,
    })),
    actions: [
      {
        action: 'persistent_notification.create',
        data: {
          notification_id: getPersonalId(recipe.key, personName),
          // The hub renders `title` as a template, so the person's name must not be part of it.
          title: '{{ this.attributes.friendly_name }}',
          message: recipe.createMessage(translate),
        },
      },
    ],
  };
}

/** Returns the inputs that `config` still has after the user's edits. */
export function readInputs(
  recipe: Recipe,
  { variables = {} }: AutomationConfig,
): { entityId: string | null; values: SettingValues } {
  const values: SettingValues = {};
  for (const { name } of recipe.settings) {
    const value = variables[name];
    if (typeof value === 'number') values[name] = value;
  }
  return { entityId: typeof variables.sensor === 'string' ? variables.sensor : null, values };
}

/** Returns `config` with new inputs, and with the user's own triggers, conditions and actions. */
export function replaceInputs(
  recipe: Recipe,
  config: AutomationConfig,
  inputs: RecipeInputs,
): AutomationConfig {
  const previousEntityId = readInputs(recipe, config).entityId ?? inputs.entityId;
  // The hub's editor stores an entity ID as a string or in a list, and can nest triggers.
  const json = JSON.stringify(config, (_key, value: unknown) =>
    value === previousEntityId ? inputs.entityId : value,
  );
  return {
    ...automationConfigSchema.parse(JSON.parse(json)),
    variables: { ...config.variables, sensor: inputs.entityId, ...inputs.values },
  };
}
