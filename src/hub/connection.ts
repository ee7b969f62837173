import { z } from 'zod';

export const connectionSchema = z.object({
  kind: z.enum(['local', 'remote']),
  baseUrl: z.string(),
  token: z.string(),
  /** An https address of the same hub, for when a local `baseUrl` cannot be used. */
  remoteUrl: z.string().nullable().catch(null),
  /** The /24 subnets of the Wi-Fi networks on which plain http is allowed. */
  homeSubnets: z.array(z.string()).catch([]),
  /** Format 1 did not store this, and accepted only an administrator's token. */
  isAdministrator: z.boolean().catch(true),
  /** False until the user continues from Health permissions. Nothing syncs before that. */
  isSetupComplete: z.boolean().catch(false),
});

export type Connection = z.infer<typeof connectionSchema>;
