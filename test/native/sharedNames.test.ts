import { native } from '@/i18n/locales/en/native';

import { findCaptures, readSources } from './projectFiles';

describe('module definitions', () => {
  it.each<[string, string, string[]]>([
    ['StoreBillingModule', 'swift', []],
    ['StoreBillingModule', 'kt', []],
    ['CompanionBridgeModule', 'swift', ['pinShortcut']],
    ['CompanionBridgeModule', 'kt', ['finishCommand']],
    ['BackgroundSyncModule', 'swift', ['hasUnusedAppRestrictions']],
    ['BackgroundSyncModule', 'kt', ['finishAppRefresh', 'isAppRefreshDenied']],
    ['HealthConnectSupportModule', 'kt', []],
  ])(
    '%s.%s defines the functions that TypeScript declares, except %j',
    (moduleName, extension, otherPlatformNames) => {
      const declaredNames = findCaptures(
        readSources(`modules/*/${moduleName}.ts`),
        /^ {2}(?!on)(\w+)\(/gm,
      );
      const nativeSource = readSources(`modules/*/${moduleName}.${extension}`);

      expect(findCaptures(nativeSource, /Function(?:<\w+>)?\("(\w+)"\)/g).sort()).toEqual(
        declaredNames.filter((name) => !otherPlatformNames.includes(name)).sort(),
      );
    },
  );
});

it.each([
  ['onCommand', '*/CompanionBridgeModule.swift', 'src/*/companionBridge.ts'],
  ['CompanionCommand', '*/CommandRunner.kt', 'src/*/companionBridge.ts'],
  ['onOwnershipChange', '*/StoreBillingModule.swift', 'src/*/inAppBilling.ts'],
  ['onOwnershipChange', '*/StoreBillingModule.kt', 'src/*/inAppBilling.ts'],
  ['onAppRefresh', '*/BackgroundSyncModule.swift', 'src/*/backgroundScheduler.ts'],
  ['KeepTimersRunning', '*/BackgroundSyncModule.kt', 'src/*/backgroundScheduler.ts'],
  ['PeriodicSync', '*/SyncWorker.kt', 'src/*/backgroundScheduler.ts'],
  ['app.vitalume.refresh', '*/AppRefreshScheduler.swift', 'app.config.ts'],
  ['siri', '*/Reply.swift', 'src/*/commandHandler.ts'],
  ['snapshotJson', '*/WatchConnection.swift', '*/PhoneConnection.swift'],
  ['/vitalume/snapshot', '*/WatchConnection.kt', '*/PhoneConnection.kt'],
  ['/vitalume/command', '*/PhoneConnection.kt', 'modules/*/AndroidManifest.xml'],
  ['vitalume_phone', 'modules/*/wear.xml', '*/PhoneConnection.kt'],
  ['vitalume_watch', 'native/*/wear.xml', '*/WatchConnection.kt'],
])('"%s" is spelled the same in %s and %s', (identifier, senderPathspec, receiverPathspec) => {
  const literalPattern = new RegExp(`["'>]${identifier}["'<]`);

  expect(readSources(senderPathspec)).toMatch(literalPattern);
  expect(readSources(receiverPathspec)).toMatch(literalPattern);
});

describe('App Intents literals', () => {
  const { runSync, getLatestReading, pushMetric, pullBinding } = native;

  /** Returns the Swift source with its interpolations written as message placeholders. */
  function readIntentSource() {
    return readSources('native/ios')
      .replaceAll('\\(.applicationName)', '{{appName}}')
      .replace(/\\\(\\\.\$(\w+)\)/g, '{{$1}}');
  }

  it('has the English Siri phrases in their order', () => {
    const intents = [runSync, getLatestReading, pushMetric, pullBinding];

    expect(findCaptures(readIntentSource(), /"(.*\{\{appName\}\}.*)"/g)).toEqual(
      intents.flatMap(({ phrases }) => Object.values(phrases)),
    );
  });

  it('has the English parameter summaries', () => {
    expect(findCaptures(readIntentSource(), /Summary\("(.*)"\)/g)).toEqual([
      getLatestReading.summary,
      pushMetric.summary,
      pullBinding.summary,
    ]);
  });
});
