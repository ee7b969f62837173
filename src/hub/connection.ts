import { z } from 'zod';

/** This phone's registration with the hub's `mobile_app` integration. */
const deviceSchema = z.object({
  /** The ID in the hub's device registry. */
  deviceId: z.string(),
  webhookId: z.string(),
  /** The webhook's encryption key, as 64 hexadecimal digits. */
  secret: z.string().regex(/^[\da-f]{64}$/),
});

export const connectionSchema = z.object({
  kind: z.enum(['local', 'remote']),
  baseUrl: z.string(),
  token: z.string(),
  /** A second address of the same hub, for when a local `baseUrl` cannot be used. */
  remoteUrl: z.string().nullable().catch(null),
  /** The /24 subnets of the Wi-Fi networks that the user trusts. */
  homeSubnets: z.array(z.string()).catch([]),
  /** Each header is sent only to the https address `baseUrl`. */
  customHeaders: z
    .array(z.object({ baseUrl: z.string(), name: z.string(), value: z.string() }))
    .catch([]),
  /** Format 1 did not store this, and accepted only an administrator's token. */
  isAdministrator: z.boolean().catch(true),
  /** The name of the token's user, or null when the hub has not reported it. */
  userName: z.string().nullable().catch(null),
  /** Whether sign-in created `token`, so that no other client uses it. */
  isTokenCreatedByApp: z.boolean().catch(false),
  /** Whether the hub has `mobile_app`. Null for format 1, which did not check. */
  hasMobileApp: z.boolean().nullable().catch(null),
  device: deviceSchema.nullable().catch(null),
  /** The `device_id` of a registration that has started and not finished. */
  pendingRegistrationId: z.string().nullable().catch(null),
  /** Whether the next foreground sync adds the device. Format 1 lacks the field, so it does. */
  shouldAddDevice: z.boolean().catch(true),
  /** False until the user continues from Health permissions. Nothing syncs before that. */
  isSetupComplete: z.boolean().catch(false),
});

export type Connection = z.infer<typeof connectionSchema>;
export type HubDevice = z.infer<typeof deviceSchema>;
