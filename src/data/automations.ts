import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { createAutomationConfig } from '@/automations/automationConfig';
import {
  deleteAutomation,
  fetchAutomations,
  type HubAutomations,
  saveAutomation,
} from '@/automations/hubAutomations';
import { formatHubYaml } from '@/automations/hubYaml';
import type { Recipe, SettingValues } from '@/automations/recipes';
import { getMetric, type MetricDef } from '@/metrics/catalog';
import { getSensor } from '@/metrics/sensors';

import { useIsInForeground } from './app';
import { useConnection } from './connection';
import { usePersonName } from './household';
import { useEntityId, useMetricSelection } from './metrics';
import { useAppMode, useContextQuery, useLocalizer, useRuntime, useSyncContext } from './runtime';

/** Only an `administrator` can add something to the hub. */
type HubRole = 'administrator' | 'member' | 'demo';

interface RecipeResource {
  /** The sensor that the recipe watches. */
  entityId: string;
  /** The metric whose push the recipe needs, while that push is off. */
  missingMetric: MetricDef | null;
  createYaml: (values: SettingValues) => string;
  saveMutation: UseMutationResult<'loaded' | 'notLoaded', Error, SettingValues>;
  deleteMutation: UseMutationResult<void, Error, void>;
}

export function useHubRole(): HubRole {
  const mode = useAppMode();
  const connection = useConnection();
  if (mode === 'demo') return 'demo';
  return connection?.isAdministrator ? 'administrator' : 'member';
}

function getQueryKey(personName: string | null): unknown[] {
  return ['automations', personName];
}

/** Returns the recipes on the hub. The query is disabled unless the user is an administrator. */
export function useHubAutomations(): UseQueryResult<HubAutomations> {
  const { hub } = useSyncContext();
  const personName = usePersonName();
  const role = useHubRole();
  const isInForeground = useIsInForeground();
  return useContextQuery({
    queryKey: getQueryKey(personName),
    queryFn: ({ signal }) => fetchAutomations(hub.client, personName, signal),
    // Enabling a stale query fetches it again, as when the user returns from the hub's editor.
    enabled: role === 'administrator' && isInForeground,
    staleTime: 0,
  });
}

export function useRecipe(recipe: Recipe): RecipeResource {
  const { queryClient } = useRuntime();
  const { contextId, hub } = useSyncContext();
  const { translate } = useLocalizer();
  const personName = usePersonName();
  const entityId = useEntityId(recipe.sensorKey);
  const { metricKey } = getSensor(recipe.sensorKey);
  const isPushed = useMetricSelection().pushedMetrics.some((metric) => metric.key === metricKey);
  const queryKey = [contextId, ...getQueryKey(personName)];

  const saveMutation = useMutation({
    mutationFn: (values: SettingValues) =>
      saveAutomation(hub.client, recipe, { entityId, values }, personName, translate),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
  const deleteMutation = useMutation({
    mutationFn: () => deleteAutomation(hub.client, recipe, personName),
    // The hub removes the entity after it responds, so an immediate query could still find it.
    onSuccess: () =>
      queryClient.setQueryData<HubAutomations>(queryKey, (automations) => ({
        ...automations,
        [recipe.key]: undefined,
      })),
  });

  return {
    entityId,
    missingMetric: metricKey === null || isPushed ? null : getMetric(metricKey),
    createYaml: (values) =>
      formatHubYaml(createAutomationConfig(recipe, { entityId, values }, personName, translate)),
    saveMutation,
    deleteMutation,
  };
}
