import { z } from 'zod';

import { watchSnapshotSchema } from './watchSnapshotSchema';

/** A call from Shortcuts, Siri, an Android shortcut or tile, or a watch. */
export const commandSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('runSync') }),
  z.object({ name: z.literal('getLatestReading'), metricKey: z.string() }),
  z.object({ name: z.literal('pushMetric'), metricKey: z.string() }),
  z.object({ name: z.literal('pullBinding'), bindingId: z.string() }),
  z.object({ name: z.literal('getWatchSnapshot') }),
]);

export const replySchema = z.object({
  ok: z.boolean(),
  /** A translated sentence that can be shown or spoken. */
  message: z.string(),
  /** Present when `ok` is false. Native code shows `message` and does not branch on the code. */
  errorCode: z.string().optional(),
  /** With `unit` and `sampleEnd` (ISO 8601, with milliseconds), the result of `getLatestReading`. */
  value: z.number().optional(),
  unit: z.string().optional(),
  sampleEnd: z.string().optional(),
  /** Present when `runSync` or `getWatchSnapshot` ends before the reply timeout. */
  watchSnapshot: watchSnapshotSchema.optional(),
});

export const parameterOptionSchema = z.object({
  /** A metric key or a binding ID. */
  id: z.string(),
  title: z.string(),
  /** Other names that Siri accepts for the option. */
  synonyms: z.array(z.string()),
});

export const launcherShortcutSchema = z.object({
  id: z.string(),
  label: z.string(),
  /** Selects the shortcut's icon. */
  commandName: z.string(),
  commandJson: z.string(),
});

/** What native code needs to offer commands without starting JavaScript. It has no health values. */
export const commandCatalogSchema = z.object({
  metrics: z.array(parameterOptionSchema),
  bindings: z.array(parameterOptionSchema),
  /** Android's dynamic shortcuts, most important first. "Sync now" is a static shortcut. */
  launcherShortcuts: z.array(launcherShortcutSchema),
});

export type Command = z.infer<typeof commandSchema>;
/** The commands that the user can choose in Shortcuts or on the launcher. */
export type ActionCommand = Exclude<Command, { name: 'getWatchSnapshot' }>;
export type Reply = z.infer<typeof replySchema>;
export type CommandCatalog = z.infer<typeof commandCatalogSchema>;
export type LauncherShortcut = z.infer<typeof launcherShortcutSchema>;
