import { requireNativeModule } from 'expo';
import { AppRegistry, Platform } from 'react-native';

import type { CommandHandler, CompanionBridge } from '@/commands/CompanionBridge';

import type {
  CommandInvocation,
  CompanionBridgeModule,
} from '../../modules/companion-bridge/CompanionBridgeModule';

/** CommandRunner.kt starts the task with this key. */
const HEADLESS_TASK_KEY = 'CompanionCommand';

export function createCompanionBridge(): CompanionBridge {
  const nativeModule = requireNativeModule<CompanionBridgeModule>('CompanionBridge');

  return {
    setCommandHandler: (handler) => registerCommandHandler(nativeModule, handler),
    publishCatalog: (catalog) => nativeModule.publishCatalog(JSON.stringify(catalog)),
    publishWatchSnapshot: (snapshot) => nativeModule.publishWatchSnapshot(JSON.stringify(snapshot)),
    getWatchStatus: () => nativeModule.getWatchStatus(),
    pinShortcut: async (shortcut) =>
      Platform.OS === 'android' && nativeModule.pinShortcut(JSON.stringify(shortcut)),
  };
}

function registerCommandHandler(
  nativeModule: CompanionBridgeModule,
  handler: CommandHandler,
): void {
  function runCommand({ id, commandJson, invokedAt }: CommandInvocation): Promise<void> {
    return handler(
      JSON.parse(commandJson),
      (reply) => nativeModule.sendReply(id, JSON.stringify(reply)),
      invokedAt,
    );
  }

  if (Platform.OS === 'android') {
    // Without a resumed React activity, JavaScript timers run only during a headless task.
    AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => runCommand);
  } else {
    nativeModule.addListener('onCommand', (invocation) => {
      void runCommand(invocation).then(() => nativeModule.finishCommand(invocation.id));
    });
  }
}
