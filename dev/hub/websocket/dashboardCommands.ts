import { z } from 'zod';

import { CommandError } from '../errors';
import { createSlug } from '../formats';
import type { Dashboard, HubState } from '../HubState';
import { type Command, defineCommand } from './Command';

const DASHBOARD_SHAPE = {
  url_path: z.string().includes('-', 'Url path needs to contain a hyphen (-)'),
  title: z.string(),
  icon: z.string().includes(':').optional(),
  require_admin: z.boolean().default(false),
  show_in_sidebar: z.boolean().default(true),
  mode: z.literal('storage').default('storage'),
};

export const DASHBOARD_COMMANDS: Record<string, Command> = {
  'lovelace/dashboards/list': defineCommand('user', {}, ({ dashboardsByUrlPath }) =>
    [...dashboardsByUrlPath.values()].map((dashboard) => dashboard.listItem),
  ),

  'lovelace/dashboards/create': defineCommand(
    'administrator',
    DASHBOARD_SHAPE,
    ({ dashboardsByUrlPath }, fields) => {
      if (dashboardsByUrlPath.has(fields.url_path)) throw createUrlInUseError(fields.url_path);
      const listItem = { id: createSlug(fields.url_path), ...fields };
      dashboardsByUrlPath.set(fields.url_path, { listItem, config: null });
      return listItem;
    },
  ),

  'lovelace/config': defineCommand(
    'user',
    { url_path: z.string(), force: z.boolean().optional() },
    (hubState, fields) => {
      const { config } = getDashboard(hubState, fields.url_path);
      if (!config) throw new CommandError('config_not_found', 'No config found.');
      return config;
    },
  ),

  'lovelace/config/save': defineCommand(
    'administrator',
    { url_path: z.string(), config: z.looseObject({}) },
    (hubState, fields) => {
      getDashboard(hubState, fields.url_path).config = fields.config;
    },
  ),
};

export function getDashboard({ dashboardsByUrlPath }: HubState, urlPath: string): Dashboard {
  const dashboard = dashboardsByUrlPath.get(urlPath);
  if (!dashboard) {
    throw new CommandError('config_not_found', `Unknown config specified: ${urlPath}`);
  }
  return dashboard;
}

function createUrlInUseError(urlPath: string): CommandError {
  const message = `The URL "${urlPath}" is already in use. Please choose a different one`;
  return new CommandError('home_assistant_error', message, {
    translation_key: 'url_already_exists',
    translation_placeholders: { url: urlPath },
    translation_domain: 'lovelace',
  });
}
