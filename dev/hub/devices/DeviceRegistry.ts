import type { EntityStore } from '../EntityStore';
import { CommandError } from '../errors';
import { createHexId } from '../formats';
import type { Device, Registration } from './Device';
import type { SensorRegistry } from './SensorRegistry';

/** The registrations of the `mobile_app` integration. */
export class DeviceRegistry {
  private readonly devicesByWebhookId = new Map<string, Device>();
  private readonly removedWebhookIds: string[] = [];
  private goneWebhookIds = new Set<string>();

  constructor(
    private readonly entityStore: EntityStore,
    private readonly sensorRegistry: SensorRegistry,
    private readonly getTime: () => number,
  ) {}

  listDevices(): Device[] {
    return [...this.devicesByWebhookId.values()];
  }

  findDevice(deviceId: string): Device | undefined {
    return this.listDevices().find((device) => device.id === deviceId);
  }

  findWebhookDevice(webhookId: string): Device | undefined {
    return this.devicesByWebhookId.get(webhookId);
  }

  /** Returns the IDs of the device's enabled entities. */
  listEntityIds(device: Device): string[] {
    const sensors = this.sensorRegistry
      .listSensors(device)
      .filter((sensor) => !sensor.userOptions.disabled_by);
    return [device.trackerEntityId, ...sensors.map((sensor) => sensor.entityId)];
  }

  /** Replaces a device that has the same `app_id` and `device_id`. */
  registerDevice(registration: Registration, userName: string): Device {
    const previousDevice = this.listDevices().find(
      (device) =>
        device.registration.app_id === registration.app_id &&
        device.registration.device_id === registration.device_id,
    );
    if (previousDevice) this.removeDevice(previousDevice.id);

    const device: Device = {
      id: createHexId(),
      configEntryId: createHexId(),
      webhookId: createHexId(32),
      secret: createHexId(32),
      trackerEntityId: this.sensorRegistry.createEntityId(
        'device_tracker',
        registration.device_name,
      ),
      createdAt: this.getTime(),
      userName,
      registration,
      userOptions: { area_id: null, name_by_user: null, labels: [] },
    };
    this.devicesByWebhookId.set(device.webhookId, device);
    this.entityStore.setEntity(device.trackerEntityId, 'unknown', {
      source_type: 'gps',
      friendly_name: registration.device_name,
    });
    return device;
  }

  editDevice(deviceId: string, changes: Partial<Device['userOptions']>): Device {
    const device = this.getDevice(deviceId);
    device.userOptions = { ...device.userOptions, ...changes };
    this.sensorRegistry.writeDeviceStates(device);
    return device;
  }

  removeDevice(deviceId: string): void {
    const device = this.getDevice(deviceId);
    for (const sensor of this.sensorRegistry.listSensors(device)) {
      this.sensorRegistry.removeSensor(sensor);
    }
    this.entityStore.deleteEntity(device.trackerEntityId);
    this.devicesByWebhookId.delete(device.webhookId);
    this.removedWebhookIds.push(device.webhookId);
  }

  /** The hub reads this list at start-up. Until then a removed webhook looks like an unknown one. */
  loadRemovedWebhookIds(): void {
    this.goneWebhookIds = new Set(this.removedWebhookIds);
  }

  isWebhookGone(webhookId: string): boolean {
    return this.goneWebhookIds.has(webhookId);
  }

  private getDevice(deviceId: string): Device {
    const device = this.findDevice(deviceId);
    if (!device) throw new CommandError('not_found', 'Device not found');
    return device;
  }
}
