import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { requireNativeModule } from 'expo';
import { AppRegistry, Platform } from 'react-native';

import type { CommandHandler } from '@/commands/CompanionBridge';
import { createCompanionBridge } from '@/platform/companionBridge';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  Platform: { OS: 'ios' },
}));

const INVOCATION = { id: 'invocation-1', commandJson: '{"name":"runSync"}', invokedAt: 1000 };
const SHORTCUT = { id: 'sync', label: 'Sync', commandName: 'runSync', commandJson: '{}' };

/** The handler replies at once, and its work continues until `finishWork` is called. */
function setUpBridge(platform: 'ios' | 'android') {
  const nativeModule = Object.assign(new EventEmitter(), {
    sendReply: jest.fn(),
    finishCommand: jest.fn(),
    publishCatalog: jest.fn(),
    pinShortcut: jest.fn().mockResolvedValue(true),
  });
  jest.mocked(requireNativeModule).mockReturnValue(nativeModule);
  Platform.OS = platform;

  let finishWork = () => {};
  const work = new Promise<void>((resolve) => (finishWork = resolve));
  const handler: CommandHandler = jest.fn((_command, sendReply) => {
    sendReply({ ok: true, message: 'Still syncing.' });
    return work;
  });
  const bridge = createCompanionBridge();
  bridge.setCommandHandler(handler);
  return { bridge, nativeModule, handler, finishWork };
}

async function runHeadlessTask() {
  const [, getTask] = jest.mocked(AppRegistry.registerHeadlessTask).mock.lastCall ?? [];
  await getTask?.()(INVOCATION);
}

describe('on iOS', () => {
  it('passes the parsed command and its native invocation time to the handler', () => {
    const { nativeModule, handler } = setUpBridge('ios');

    nativeModule.emit('onCommand', INVOCATION);

    expect(handler).toHaveBeenCalledWith({ name: 'runSync' }, expect.any(Function), 1000);
  });

  it('sends the reply as JSON with the invocation ID', () => {
    const { nativeModule } = setUpBridge('ios');

    nativeModule.emit('onCommand', INVOCATION);

    expect(nativeModule.sendReply.mock.calls).toEqual([
      ['invocation-1', '{"ok":true,"message":"Still syncing."}'],
    ]);
  });

  it('finishes the command only when the work after the reply ends', async () => {
    const { nativeModule, finishWork } = setUpBridge('ios');
    nativeModule.emit('onCommand', INVOCATION);
    await flushPromises();
    expect(nativeModule.finishCommand).not.toHaveBeenCalled();

    finishWork();
    await flushPromises();

    expect(nativeModule.finishCommand).toHaveBeenCalledWith('invocation-1');
  });

  it('reports that pinning is unsupported', async () => {
    expect(await setUpBridge('ios').bridge.pinShortcut(SHORTCUT)).toBe(false);
  });
});

describe('on Android', () => {
  it('replies to a command that arrives as a headless task', () => {
    const { nativeModule } = setUpBridge('android');

    void runHeadlessTask();

    expect(nativeModule.sendReply).toHaveBeenCalledWith('invocation-1', expect.any(String));
  });

  it('ends the headless task only when the work after the reply ends', async () => {
    const { finishWork } = setUpBridge('android');
    const onTaskEnd = jest.fn();
    const task = runHeadlessTask().then(onTaskEnd);
    await flushPromises();
    expect(onTaskEnd).not.toHaveBeenCalled();

    finishWork();
    await task;

    expect(onTaskEnd).toHaveBeenCalled();
  });

  it('passes a shortcut to the launcher as JSON', async () => {
    const { bridge, nativeModule } = setUpBridge('android');

    expect(await bridge.pinShortcut(SHORTCUT)).toBe(true);
    expect(nativeModule.pinShortcut).toHaveBeenCalledWith(
      '{"id":"sync","label":"Sync","commandName":"runSync","commandJson":"{}"}',
    );
  });
});

it('publishes the catalog as JSON', async () => {
  const { bridge, nativeModule } = setUpBridge('ios');

  await bridge.publishCatalog({ metrics: [], bindings: [], launcherShortcuts: [] });

  expect(nativeModule.publishCatalog).toHaveBeenCalledWith(
    '{"metrics":[],"bindings":[],"launcherShortcuts":[]}',
  );
});
