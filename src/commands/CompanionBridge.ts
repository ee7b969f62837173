import type { CommandCatalog, LauncherShortcut, Reply } from './commandSchema';
import type { WatchSnapshot } from './watchSnapshotSchema';

export type WatchStatus = 'notPaired' | 'appNotInstalled' | 'connected';

/**
 * Validates and runs `command`, and calls `sendReply` exactly once. The promise never rejects. It
 * resolves when the work ends, which for a slow sync run is after the reply. `invokedAt` is the
 * time of the native call, which on a cold start precedes JavaScript.
 */
export type CommandHandler = (
  command: unknown,
  sendReply: (reply: Reply) => void,
  invokedAt: number,
) => Promise<void>;

/** The link to Shortcuts, Siri, Android's shortcuts and tile, and the watch. */
export interface CompanionBridge {
  /** Sets the handler, which then receives the commands that arrived before JavaScript was ready. */
  setCommandHandler(handler: CommandHandler): void;
  publishCatalog(catalog: CommandCatalog): Promise<void>;
  publishWatchSnapshot(snapshot: WatchSnapshot): Promise<void>;
  getWatchStatus(): Promise<WatchStatus>;
  /** Asks Android's launcher to pin `shortcut`. Resolves to false where pinning is unsupported. */
  pinShortcut(shortcut: LauncherShortcut): Promise<boolean>;
}
