import { z } from 'zod';

export const registrationSchema = z.object({
  app_id: z.string(),
  app_name: z.string(),
  app_version: z.string(),
  app_data: z.looseObject({}).default({}),
  device_id: z.string(),
  device_name: z.string(),
  manufacturer: z.string(),
  model: z.string(),
  os_name: z.string(),
  // The hub accepts a registration without this field, and then fails to load the device.
  os_version: z.string(),
  supports_encryption: z.literal(true, 'The fake hub requires supports_encryption=true'),
});

export type Registration = z.infer<typeof registrationSchema>;

export const deviceOptionsSchema = z.strictObject({
  area_id: z.string().nullable(),
  name_by_user: z.string().nullable(),
  labels: z.array(z.string()),
});

export interface Device {
  /** The ID in the hub's device registry. The app's own is `registration.device_id`. */
  id: string;
  configEntryId: string;
  webhookId: string;
  secret: string;
  trackerEntityId: string;
  createdAt: number;
  userName: string;
  registration: Registration;
  /** What an administrator can edit on the hub. */
  userOptions: z.infer<typeof deviceOptionsSchema>;
}

export function getDeviceName({ userOptions, registration }: Device): string {
  return userOptions.name_by_user ?? registration.device_name;
}
