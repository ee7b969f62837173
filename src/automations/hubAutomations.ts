import { z } from 'zod';

import { type EntityState, getStringOrNull } from '@/hub/entityState';
import type { HubClient } from '@/hub/hubClient';
import type { Translate } from '@/i18n/translation';

import {
  type AutomationConfig,
  automationConfigSchema,
  createAutomationConfig,
  readInputs,
  type RecipeInputs,
  replaceInputs,
} from './automationConfig';
import { getPersonalId } from './personalNames';
import { type Recipe, type RecipeKey, RECIPES, type SettingValues } from './recipes';

/** A recipe that the hub has loaded. */
export interface HubAutomation {
  /** The path of its page in the hub's editor. */
  editorPath: string;
  isOn: boolean;
  lastRunAt: number | null;
  /** The sensor that it watches. Null when the user has deleted that variable. */
  entityId: string | null;
  values: SettingValues;
}

export type HubAutomations = Partial<Record<RecipeKey, HubAutomation>>;

const okResultSchema = z.object({ result: z.literal('ok') });

/** Each request to this path needs an administrator, and is a failed login for anyone else. */
function getConfigPath(automationId: string): string {
  return `/api/config/automation/config/${automationId}`;
}

function findEntity(states: EntityState[], automationId: string): EntityState | undefined {
  // `restored` marks the placeholder of an automation that is no longer in the configuration.
  return states.find(
    ({ entityId, attributes }) =>
      entityId.startsWith('automation.') && attributes.id === automationId && !attributes.restored,
  );
}

function fetchConfig(
  client: HubClient,
  automationId: string,
  signal?: AbortSignal,
): Promise<AutomationConfig> {
  return client.sendRequest({ path: getConfigPath(automationId), signal }, automationConfigSchema);
}

export async function fetchAutomations(
  client: HubClient,
  personName: string | null,
  signal?: AbortSignal,
): Promise<HubAutomations> {
  const states = await client.listStates(signal);
  const automations: HubAutomations = {};
  for (const recipe of Object.values(RECIPES)) {
    const automationId = getPersonalId(recipe.key, personName);
    const entity = findEntity(states, automationId);
    if (!entity) continue;
    const lastTriggered = getStringOrNull(entity.attributes.last_triggered);
    automations[recipe.key] = {
      editorPath: `/config/automation/edit/${automationId}`,
      isOn: entity.state === 'on',
      lastRunAt: lastTriggered === null ? null : Date.parse(lastTriggered),
      ...readInputs(recipe, await fetchConfig(client, automationId, signal)),
    };
  }
  return automations;
}

/** Adds the automation, or changes only the inputs of the existing one. */
export async function saveAutomation(
  client: HubClient,
  recipe: Recipe,
  inputs: RecipeInputs,
  personName: string | null,
  translate: Translate,
): Promise<'loaded' | 'notLoaded'> {
  const automationId = getPersonalId(recipe.key, personName);
  const config = findEntity(await client.listStates(), automationId)
    ? replaceInputs(recipe, await fetchConfig(client, automationId), inputs)
    : createAutomationConfig(recipe, inputs, personName, translate);
  await client.sendRequest(
    { method: 'POST', path: getConfigPath(automationId), body: config },
    okResultSchema,
  );

  // The hub responds before it reloads, and also when its configuration omits automations.yaml.
  await client.sendRequest(
    { method: 'POST', path: '/api/services/automation/reload', body: { id: automationId } },
    z.array(z.unknown()),
  );
  return findEntity(await client.listStates(), automationId) ? 'loaded' : 'notLoaded';
}

export async function deleteAutomation(
  client: HubClient,
  recipe: Recipe,
  personName: string | null,
): Promise<void> {
  const path = getConfigPath(getPersonalId(recipe.key, personName));
  await client.sendRequest({ method: 'DELETE', path }, okResultSchema);
}
