import type { CommandCatalog, LauncherShortcut, Reply } from '@/commands/commandSchema';
import type { CommandHandler, CompanionBridge, WatchStatus } from '@/commands/CompanionBridge';
import type { WatchSnapshot } from '@/commands/watchSnapshotSchema';
import type { Clock } from '@/time/clock';

import { ChangeEmitter } from './ChangeEmitter';

/** Emits a change when a watch snapshot is published. */
export class FakeCompanionBridge extends ChangeEmitter implements CompanionBridge {
  catalog: CommandCatalog | null = null;
  watchSnapshot: WatchSnapshot | null = null;
  watchStatus: WatchStatus = 'connected';
  readonly pinnedShortcuts: LauncherShortcut[] = [];
  private readonly clock: Clock;
  private handler?: CommandHandler;

  constructor(clock: Clock) {
    super();
    this.clock = clock;
  }

  setCommandHandler(handler: CommandHandler): void {
    this.handler = handler;
  }

  async publishCatalog(catalog: CommandCatalog): Promise<void> {
    this.catalog = catalog;
  }

  async publishWatchSnapshot(snapshot: WatchSnapshot): Promise<void> {
    this.watchSnapshot = snapshot;
    this.emitChange();
  }

  async getWatchStatus(): Promise<WatchStatus> {
    return this.watchStatus;
  }

  async pinShortcut(shortcut: LauncherShortcut): Promise<boolean> {
    this.pinnedShortcuts.push(shortcut);
    return true;
  }

  /** Sends `command` as Siri or a watch would. */
  runCommand(command: unknown): Promise<Reply> {
    return new Promise((resolve) => {
      if (!this.handler) throw new Error('runCommand was called before setCommandHandler');
      void this.handler(command, resolve, this.clock.getTime());
    });
  }
}
