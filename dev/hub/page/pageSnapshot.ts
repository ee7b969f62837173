import { type Device, getDeviceName } from '../devices/Device';
import type { SensorRegistry } from '../devices/SensorRegistry';
import type { Entity } from '../EntityStore';
import type { HubState } from '../HubState';
import type { Statistic } from '../StatisticsStore';

const CHART_ROW_COUNT = 48;

/** Returns what `public/main.js` renders. It has no token, secret or webhook ID. */
export function getPageSnapshot(hubState: HubState): object {
  const { entityStore, deviceRegistry, sensorRegistry, statisticsStore } = hubState;
  return {
    entities: entityStore.listEntities().map((entity) => summarizeEntity(hubState, entity)),
    devices: deviceRegistry.listDevices().map((device) => summarizeDevice(sensorRegistry, device)),
    statistics: statisticsStore.listStatistics().map(summarizeStatistic),
    settings: { ...hubState.settings, ...hubState.faults.settings },
  };
}

function summarizeEntity({ entityStore, sensorRegistry }: HubState, entity: Entity): object {
  const { entity_id: entityId, state, attributes } = entity;
  return {
    entityId,
    state,
    name: attributes.friendly_name ?? entityId,
    unit: attributes.unit_of_measurement ?? null,
    isTimestamp: attributes.device_class === 'timestamp',
    changedAt: Date.parse(entity.last_changed),
    isPushed: entityStore.isRestCreated(entityId) || Boolean(sensorRegistry.findSensor(entityId)),
  };
}

function summarizeDevice(sensorRegistry: SensorRegistry, device: Device): object {
  const { model, os_name: osName, os_version: osVersion } = device.registration;
  return {
    deviceId: device.id,
    name: getDeviceName(device),
    model: `${model} · ${osName} ${osVersion}`,
    userName: device.userName,
    sensorCount: sensorRegistry.listSensors(device).length,
  };
}

/** `recentValues` has the mean, or the change of the sum, of each of the newest rows. */
function summarizeStatistic({ metadata, rows }: Statistic): object {
  const values = rows.map((row, index) => row.mean ?? (row.sum ?? 0) - (rows[index - 1]?.sum ?? 0));
  return {
    statisticId: metadata.statistic_id,
    name: metadata.name,
    unit: metadata.unit_of_measurement,
    rowCount: rows.length,
    firstRowTime: rows.at(0)?.start ?? null,
    lastRowTime: rows.at(-1)?.start ?? null,
    recentValues: values.slice(-CHART_ROW_COUNT),
  };
}
