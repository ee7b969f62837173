import { hashKey } from '@tanstack/query-core';
import { z } from 'zod';

import type { HubClient } from '@/hub/hubClient';
import { requireHubError } from '@/hub/HubError';
import type { HubSocket } from '@/hub/hubSocket';
import { runWithSocket } from '@/hub/registry';

import type { DashboardConfig } from './dashboardConfig';
import { getPersonalId } from './personalNames';

const dashboardListSchema = z.array(z.object({ url_path: z.string().nullish() }));
const statisticListSchema = z.array(z.object({ statistic_id: z.string() }));

/** The hub's editors keep unknown top-level keys, so any phone can detect an edit by this one. */
const storedConfigSchema = z.looseObject({ vitalume_checksum: z.unknown().optional() });

/** Returns "vitalume-zoe-health". The hub requires a hyphen, and allows no underscore. */
export function getDashboardPath(personName: string | null): string {
  return getPersonalId('health', personName).replaceAll('_', '-');
}

/** Returns a 32-bit hash that does not depend on the order of keys. */
function computeChecksum(config: object): number {
  let checksum = 0;
  for (const character of hashKey([config])) {
    checksum = (Math.imul(checksum, 31) + (character.codePointAt(0) ?? 0)) >>> 0;
  }
  return checksum;
}

/** Returns null when the hub refuses the command, as it does for something that it lacks. */
async function fetchOptional<Result>(
  socket: HubSocket,
  command: { type: string; url_path?: string },
  schema: z.ZodType<Result>,
): Promise<Result | null> {
  try {
    return await socket.sendCommand(command, schema);
  } catch (error) {
    if (requireHubError(error).code === 'rejected') return null;
    throw error;
  }
}

async function isListed(socket: HubSocket, urlPath: string): Promise<boolean> {
  const dashboards = await socket.sendCommand(
    { type: 'lovelace/dashboards/list' },
    dashboardListSchema,
  );
  return dashboards.some((dashboard) => dashboard.url_path === urlPath);
}

async function isEdited(socket: HubSocket, urlPath: string): Promise<boolean> {
  const command = { type: 'lovelace/config', url_path: urlPath };
  const storedConfig = await fetchOptional(socket, command, storedConfigSchema);
  if (!storedConfig) return false;
  const { vitalume_checksum: checksum, ...config } = storedConfig;
  return checksum !== computeChecksum(config);
}

export function hasDashboard(
  client: HubClient,
  urlPath: string,
  signal: AbortSignal,
): Promise<boolean> {
  return runWithSocket(client, signal, (socket) => isListed(socket, urlPath));
}

export async function fetchStatisticIds(client: HubClient): Promise<string[]> {
  const statistics = await runWithSocket(client, undefined, (socket) =>
    fetchOptional(socket, { type: 'recorder/list_statistic_ids' }, statisticListSchema),
  );
  return (statistics ?? []).map((statistic) => statistic.statistic_id);
}

/** Creates or replaces the dashboard. It changes nothing when it returns `edited`. */
export function saveDashboard(
  client: HubClient,
  urlPath: string,
  config: DashboardConfig,
  { discardsEdits }: { discardsEdits: boolean },
): Promise<'saved' | 'edited'> {
  return runWithSocket(client, undefined, async (socket) => {
    if (!discardsEdits && (await isEdited(socket, urlPath))) return 'edited';
    if (!(await isListed(socket, urlPath))) {
      await socket.sendCommand(
        {
          type: 'lovelace/dashboards/create',
          url_path: urlPath,
          title: config.title,
          icon: 'mdi:heart-pulse',
        },
        z.unknown(),
      );
    }
    await socket.sendCommand(
      {
        type: 'lovelace/config/save',
        url_path: urlPath,
        config: { ...config, vitalume_checksum: computeChecksum(config) },
      },
      z.unknown(),
    );
    return 'saved';
  });
}
