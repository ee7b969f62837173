import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { WebSocket } from 'ws';

const POLL_INTERVAL_MS = 200;
const POLL_TIMEOUT_MS = 90_000;

/** Polls, because the hub starts, and writes to its database, after it has responded. */
export async function pollUntil(isConditionMet: () => Promise<boolean>) {
  const deadline = performance.now() + POLL_TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (performance.now() > deadline) {
      throw new Error(
        `Condition not met within ${POLL_TIMEOUT_MS} ms: ${isConditionMet.toString()}`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** An administrator's view of a Home Assistant instance. It shares no code with the app. */
export class RealHub {
  readonly url: string;
  readonly token: string;

  constructor(url: string, token: string) {
    this.url = new URL(url).origin;
    this.token = token;
  }

  /** Returns the response's JSON, or undefined for status 404. */
  async sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(this.url + path, {
      method,
      headers: { Authorization: `Bearer ${this.token}` },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (response.status === 404) return undefined;
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text);
  }

  /** Returns the result of a WebSocket command. */
  async sendCommand(type: string, parameters: object = {}) {
    const socket = new WebSocket(`${this.url.replace(/^http/, 'ws')}/api/websocket`);
    const receiveMessage = async () => JSON.parse(String((await once(socket, 'message'))[0]));
    try {
      await receiveMessage();
      socket.send(JSON.stringify({ type: 'auth', access_token: this.token }));
      const authResult = await receiveMessage();
      if (authResult.type !== 'auth_ok') throw new Error(`Token rejected: ${authResult.message}`);
      socket.send(JSON.stringify({ id: 1, type, ...parameters }));
      const { success, result, error } = await receiveMessage();
      if (!success) throw new Error(`${type} failed with ${error.code}: ${error.message}`);
      return result;
    } finally {
      socket.close();
    }
  }

  callService(service: string, data: object = {}) {
    return this.sendRequest('POST', `/api/services/${service.replace('.', '/')}`, data);
  }

  getEntity(entityId: string) {
    return this.sendRequest('GET', `/api/states/${entityId}`);
  }

  async getState(entityId: string): Promise<string | undefined> {
    return (await this.getEntity(entityId))?.state;
  }

  setEntity(entityId: string, state: string, attributes: object = {}) {
    return this.sendRequest('POST', `/api/states/${entityId}`, { state, attributes });
  }

  /** Creates a user who can sign in with `username` and `password`. Returns the user's ID. */
  async createUser(username: string, password: string, role: 'administrator' | 'member') {
    const { user } = await this.sendCommand('config/auth/create', {
      name: username,
      group_ids: [role === 'administrator' ? 'system-admin' : 'system-users'],
    });
    await this.sendCommand('config/auth_provider/homeassistant/create', {
      user_id: user.id,
      username,
      password,
    });
    return user.id as string;
  }

  async listNotifications(): Promise<
    { notification_id: string; title: string; message: string }[]
  > {
    return this.sendCommand('persistent_notification/get');
  }

  async hasFailedLogin() {
    const notifications = await this.listNotifications();
    return notifications.some((notification) => notification.notification_id === 'http-login');
  }

  /** Resolves when the new process is running. */
  async restartHub() {
    // A REST state exists only until the restart.
    const markerId = 'sensor.restart_marker';
    await this.setEntity(markerId, 'pending');
    await this.callService('homeassistant.restart');
    await pollUntil(async () => {
      try {
        if (await this.getEntity(markerId)) return false;
        return (await this.sendRequest('GET', '/api/config'))?.state === 'RUNNING';
      } catch {
        // The hub returns 503, then refuses connections, while it restarts.
        return false;
      }
    });
  }

  /** Deletes the devices, automations, dashboards, sensors and statistics that tests create. */
  async resetHub() {
    for (const entry of await this.sendCommand('config_entries/get', { domain: 'mobile_app' })) {
      await this.sendRequest('DELETE', `/api/config/config_entries/entry/${entry.entry_id}`);
    }
    for (const { entity_id: entityId, attributes } of await this.sendRequest(
      'GET',
      '/api/states',
    )) {
      if (entityId.startsWith('sensor.')) {
        await this.sendRequest('DELETE', `/api/states/${entityId}`);
      }
      if (entityId.startsWith('automation.') && attributes.id?.startsWith('vitalume_')) {
        await this.sendRequest('DELETE', `/api/config/automation/config/${attributes.id}`);
      }
    }
    for (const { id, url_path: urlPath } of await this.sendCommand('lovelace/dashboards/list')) {
      if (urlPath.startsWith('vitalume-')) {
        await this.sendCommand('lovelace/dashboards/delete', { dashboard_id: id });
      }
    }
    const statisticIds = (await this.listStatisticIds()).filter((id) =>
      /^(vitalume:|sensor\.health_)/.test(id),
    );
    await this.sendCommand('recorder/clear_statistics', { statistic_ids: statisticIds });
    await this.callService('persistent_notification.dismiss_all');
  }

  async listStatisticIds(): Promise<string[]> {
    const statistics = await this.sendCommand('recorder/list_statistic_ids');
    return statistics.map((statistic: { statistic_id: string }) => statistic.statistic_id);
  }
}
