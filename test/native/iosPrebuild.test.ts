import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';

import { getLanguageTag, LANGUAGE_CODES } from '@/i18n/languages';
import { METRIC_CATEGORIES } from '@/metrics/MetricProperties';

import { version } from '../../package.json';
import type { StringCatalog } from '../../plugins/strings/appleCatalogs';
import { findCaptures, listFiles, readSources } from './projectFiles';
import { setUpPrebuild } from './setUpPrebuild';

const resolvePath = setUpPrebuild('ios', {
  APPLE_TEAM_ID: 'ABCDE12345',
  BUILD_NUMBER: '42',
  EXPORT_COMPLIANCE_CODE: 'compliance-code',
});

const readText = (filePath: string) => readFileSync(resolvePath(filePath), 'utf8');
const readCatalog = (filePath: string): StringCatalog => JSON.parse(readText(filePath));
const openProject = () =>
  XcodeProject.open(resolvePath('ios/Vitalume.xcodeproj/project.pbxproj')).rootObject;

function getTarget(name: string) {
  const target = openProject().props.targets.find(({ props }) => props.name === name);
  if (!PBXNativeTarget.is(target)) throw new Error(`The project has no target named ${name}`);
  return target;
}

function getConfiguration(targetName: string) {
  return getTarget(targetName).getDefaultConfiguration();
}

function listPhaseFiles(targetName: string, phaseType: string) {
  return getTarget(targetName)
    .props.buildPhases.filter((phase) => phase.props.isa === phaseType)
    .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.props));
}

function listPhaseFileNames(targetName: string, phaseType: string) {
  return listPhaseFiles(targetName, phaseType).map((file) => path.basename(file?.path ?? ''));
}

describe('iPhone app', () => {
  it('is entitled only to HealthKit with background delivery, and not to push', () => {
    expect(getConfiguration('Vitalume').getEntitlements()).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.background-delivery': true,
    });
  });

  it('allows plain http to any host name', () => {
    const infoPlist = getConfiguration('Vitalume').getInfoPlist();

    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  it('has usage strings only for Health and the local network', () => {
    const keys = Object.keys(getConfiguration('Vitalume').getInfoPlist());

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it('permits its two background tasks, and no remote notification', () => {
    expect(getConfiguration('Vitalume').getInfoPlist()).toMatchObject({
      UIBackgroundModes: ['fetch', 'processing'],
      BGTaskSchedulerPermittedIdentifiers: [
        'app.vitalume.refresh',
        'com.expo.modules.backgroundtask.processing',
      ],
    });
  });

  it('declares its encryption with the code in EXPORT_COMPLIANCE_CODE', () => {
    expect(getConfiguration('Vitalume').getInfoPlist()).toMatchObject({
      ITSAppUsesNonExemptEncryption: true,
      ITSEncryptionExportComplianceCode: 'compliance-code',
    });
  });

  it('adopts the scene life cycle', () => {
    expect(getConfiguration('Vitalume').getInfoPlist().UIApplicationSceneManifest).toBeDefined();
  });

  it('supports iPhone and iPad from iOS 17', () => {
    const settings = getConfiguration('Vitalume').props.buildSettings;

    expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(17);
    expect(settings.TARGETED_DEVICE_FAMILY).toBe('1,2');
  });

  it('declares no tracking and no collected data', () => {
    const manifest = readText('ios/Vitalume/PrivacyInfo.xcprivacy');

    expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(manifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  it.each([
    'rootViewFactory.initializeReactHost(',
    'VitalumeShortcuts.observeCatalog()',
    'URLCache(memoryCapacity: 0, diskCapacity: 0)',
  ])('calls %s once at launch, after the React Native factory exists', (call) => {
    const appDelegate = readText('ios/Vitalume/AppDelegate.swift');
    const [launchCode = ''] = findCaptures(appDelegate, /Factory = factory(.*?)return super/gs);

    expect(launchCode.split(call)).toHaveLength(2);
  });

  it('starts the React host with a dev menu configuration that is not nil in Release', () => {
    expect(readText('ios/Vitalume/AppDelegate.swift')).toContain(
      'devMenuConfiguration: RCTDevMenuConfiguration())',
    );
  });
});

describe('targets', () => {
  it('generates the table of SF Symbols', () => {
    expect(readText('targets/_shared/MetricSymbols.swift')).toContain('"weight": "scalemass",');
  });

  it('compiles every App Intents file into the iPhone app', () => {
    const fileNames = listFiles('native/ios').map((filePath) => path.basename(filePath));

    expect(listPhaseFileNames('Vitalume', 'PBXSourcesBuildPhase').sort()).toEqual(
      ['AppDelegate.swift', ...fileNames].sort(),
    );
  });

  it.each([
    ['VitalumeWatch', ['watch', '_shared']],
    ['VitalumeWatchWidget', ['watch-widget', '_shared']],
  ])('compiles %s only from the directories %j', (targetName, expectedDirectories) => {
    const groups = getTarget(targetName).props.fileSystemSynchronizedGroups;

    expect(groups?.map((group) => group.props.path)).toEqual(expectedDirectories);
    expect(listPhaseFileNames(targetName, 'PBXSourcesBuildPhase')).toEqual([]);
  });

  it.each([
    ['VitalumeWatch.app', 'Vitalume'],
    ['VitalumeWatchWidget.appex', 'VitalumeWatch'],
  ])('embeds %s in %s', (productName, targetName) => {
    expect(listPhaseFileNames(targetName, 'PBXCopyFilesBuildPhase')).toEqual([productName]);
  });

  it.each([
    ['Vitalume', 'app.vitalume'],
    ['VitalumeWatch', 'app.vitalume.watchkitapp'],
    ['VitalumeWatchWidget', 'app.vitalume.watchkitapp.widget'],
  ])('signs %s as %s with the team in APPLE_TEAM_ID', (targetName, bundleId) => {
    expect(getConfiguration(targetName).props.buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: bundleId,
      DEVELOPMENT_TEAM: 'ABCDE12345',
    });
  });
});

describe.each([
  ['VitalumeWatch', 'targets/watch'],
  ['VitalumeWatchWidget', 'targets/watch-widget'],
])('%s', (targetName, directory) => {
  it('has the version and build number of the iPhone app', () => {
    expect(getConfiguration(targetName).props.buildSettings).toMatchObject({
      MARKETING_VERSION: version,
      CURRENT_PROJECT_VERSION: 42,
    });
  });

  it('is entitled to the app group that holds the snapshot', () => {
    const groupIds = findCaptures(readSources('targets/_shared'), /"(group\.[\w.]+)"/g);

    expect(getConfiguration(targetName).getEntitlements()).toEqual({
      'com.apple.security.application-groups': groupIds,
    });
  });

  it('has every color that its code names', () => {
    const source = readSources(directory, 'targets/_shared');
    const colorNames = [...METRIC_CATEGORIES, ...findCaptures(source, /Color\("(\w+)"\)/g)];

    const missingNames = colorNames.filter(
      (name) => !existsSync(resolvePath(`${directory}/Assets.xcassets/${name}.colorset`)),
    );

    expect(missingNames).toEqual([]);
  });
});

describe('localization', () => {
  it('lists every language as a known region', () => {
    expect(new Set(openProject().props.knownRegions)).toEqual(
      new Set(['Base', ...LANGUAGE_CODES.map(getLanguageTag)]),
    );
  });

  it.each(['AppShortcuts', 'InfoPlist', 'Localizable'])('compiles %s.xcstrings', (tableName) => {
    expect(listPhaseFiles('Vitalume', 'PBXResourcesBuildPhase')).toContainEqual(
      expect.objectContaining({
        path: `Vitalume/${tableName}.xcstrings`,
        explicitFileType: 'text.json.xcstrings',
      }),
    );
  });

  it.each([
    ['native/ios', 'ios/Vitalume'],
    ['targets/watch', 'targets/watch'],
    ['targets/watch-widget', 'targets/watch-widget'],
  ])('has text for every key that %s uses', (sourceDirectory, catalogDirectory) => {
    const keyPattern = /"((?:entity|command|watch)\.\w+|\w+\.(?:title|description))"/g;
    const usedKeys = findCaptures(readSources(`${sourceDirectory}/*.swift`), keyPattern);
    const catalog = readCatalog(`${catalogDirectory}/Localizable.xcstrings`);

    expect(usedKeys).not.toEqual([]);
    expect(Object.keys(catalog.strings)).toEqual(expect.arrayContaining(usedKeys));
  });
});
