import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { HEALTH_CONNECT_PERMISSIONS } from '@/health/health-connect/manifestPermissions';
import { LANGUAGE_CODES } from '@/i18n/languages';

import { getValuesDirectoryName } from '../../plugins/strings/androidResources';
import { findCaptures, listFiles, readSources } from './projectFiles';
import { setUpPrebuild } from './setUpPrebuild';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const resolvePath = setUpPrebuild('android', { INCLUDE_WEAR_APP: '1', BUILD_NUMBER: '42' });

const readText = (filePath: string) => readFileSync(resolvePath(`android/${filePath}`), 'utf8');
const readManifest = () =>
  readAndroidManifestAsync(resolvePath('android/app/src/main/AndroidManifest.xml'));

describe('manifest', () => {
  it('requests only the network, vibration and the mapped health data', async () => {
    const { manifest } = await readManifest();

    const permissions = manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(new Set(permissions)).toEqual(
      new Set([
        'android.permission.INTERNET',
        'android.permission.VIBRATE',
        ...HEALTH_CONNECT_PERMISSIONS,
      ]),
    );
  });

  it('keeps app data out of backups and device transfers', async () => {
    expect(getMainApplicationOrThrow(await readManifest()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  // Prebuild does not merge the modules' manifests into the app's.
  it('exports only the allowed components, each with its permission', () => {
    const manifests =
      readText('app/src/main/AndroidManifest.xml') + readSources('modules/*/AndroidManifest.xml');
    const componentPattern = /<(?:activity|activity-alias|service|receiver|provider)\s([^>]+)>/g;

    const exportedComponents = findCaptures(manifests, componentPattern)
      .filter((attributes) => !/android:exported="false"|tools:node="remove"/.test(attributes))
      .map((attributes) => findCaptures(attributes, /android:(?:name|permission)="(.+?)"/g));

    expect(exportedComponents).toEqual([
      ['.MainActivity'],
      ['ViewPermissionUsageActivity', 'android.permission.START_VIEW_PERMISSION_USAGE'],
      ['app.vitalume.bridge.SyncTileService', 'android.permission.BIND_QUICK_SETTINGS_TILE'],
      ['app.vitalume.bridge.WearRequestService'],
    ]);
  });

  it.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('receives %s, which the privacy link module names too', (action) => {
    expect(readText('app/src/main/AndroidManifest.xml')).toContain(`"${action}"`);
    expect(readSources('modules/health-connect-support/*.kt')).toContain(`"${action}"`);
  });
});

describe('notifications', () => {
  it.each([
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.firebase.provider.FirebaseInitProvider',
    'com.google.firebase.iid.FirebaseInstanceIdReceiver',
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ])('removes %s from the merged manifest', (name) => {
    expect(readText('app/src/main/AndroidManifest.xml')).toContain(
      `android:name="${name}" tools:node="remove"`,
    );
  });

  it('has no Firebase project to register with', () => {
    expect(readText('build.gradle') + readText('app/build.gradle')).not.toContain(
      'google-services',
    );
  });

  it('has a monochrome icon', async () => {
    expect(getMainApplicationOrThrow(await readManifest())['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/lucide_refresh_cw',
      },
    });
  });
});

describe('Wear OS app', () => {
  it('has a generated icon table', () => {
    expect(readText('wear-src/MetricIcons.kt')).toContain('"weight" -> R.drawable.lucide_scale');
  });

  it('launches with the splash theme', async () => {
    const manifest = await readAndroidManifestAsync(
      resolvePath('native/wear/src/main/AndroidManifest.xml'),
    );

    expect(AndroidConfig.Manifest.getRunnableActivity(manifest)?.$).toMatchObject({
      'android:theme': '@style/Theme.Vitalume.Splash',
    });
  });
});

describe('network security config', () => {
  const configPath = 'app/src/main/res/xml/network_security_config.xml';

  it('applies to the application', async () => {
    expect(getMainApplicationOrThrow(await readManifest()).$).toMatchObject({
      'android:networkSecurityConfig': '@xml/network_security_config',
    });
  });

  it('permits plain http', () => {
    expect(readText(configPath)).toContain('<base-config cleartextTrafficPermitted="true">');
  });

  it('trusts system and user-installed certificate authorities', () => {
    expect(findCaptures(readText(configPath), /src="(\w+)"/g)).toEqual(['system', 'user']);
  });
});

describe('static shortcut', () => {
  it('is declared on the launcher activity', async () => {
    expect(getMainActivityOrThrow(await readManifest())).toHaveProperty('meta-data', [
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
    ]);
  });

  it('targets the application ID', () => {
    const [applicationId] = findCaptures(readText('app/build.gradle'), /applicationId '(.+)'/g);

    expect(readText('app/src/main/res/xml/shortcuts.xml')).toContain(
      `android:targetPackage="${applicationId}"`,
    );
  });
});

describe('Gradle build', () => {
  it.each([
    'android.minSdkVersion=28',
    'wear.applicationId=app.vitalume',
    'wear.versionCode=1000042',
  ])('sets %s', (property) => {
    expect(readText('gradle.properties').split('\n')).toContain(property);
  });

  it('includes the Wear OS app when INCLUDE_WEAR_APP is 1', () => {
    expect(readText('settings.gradle')).toContain("include ':wear'");
  });
});

describe('resources', () => {
  function findReferences(resourceType: string) {
    const source =
      readText('wear-src/MetricIcons.kt') +
      readSources('modules/*.kt', 'modules/*.xml', 'native/*.kt', 'native/*.xml');
    const pattern = new RegExp(`(?:(?<!android\\.)R\\.|@)${resourceType}[./](\\w+)`, 'g');
    return findCaptures(source, pattern);
  }

  it.each(['string', 'color'])('defines every %s that Kotlin and XML refer to', (resourceType) => {
    const names = findCaptures(readText(`shared-res/values/${resourceType}s.xml`), /name="(\w+)"/g);

    expect(names).toEqual(expect.arrayContaining(findReferences(resourceType)));
  });

  it('defines exactly the drawables that Kotlin and XML refer to', () => {
    const filePaths = [
      ...readdirSync(resolvePath('android/shared-res/drawable')),
      ...readdirSync(resolvePath('android/wear-res/drawable-nodpi')),
      ...listFiles('modules/*/res/drawable/*', 'native/wear/*/res/drawable/*'),
    ];

    const names = filePaths.map((filePath) => path.parse(filePath).name);

    expect(new Set(names)).toEqual(new Set(findReferences('drawable')));
  });

  it.each(LANGUAGE_CODES)('has strings for language %s', (language) => {
    const strings = readText(`shared-res/${getValuesDirectoryName(language)}/strings.xml`);

    expect(strings).toContain('name="run_sync_title"');
  });
});

it('removes the HTTP disk cache before React Native loads', () => {
  expect(readText('app/src/main/java/app/vitalume/MainApplication.kt')).toMatch(
    /setOkHttpClientFactory.*loadReactNative\(this\)/s,
  );
});

it('follows no redirect of a WebSocket handshake', () => {
  expect(readText('app/src/main/java/app/vitalume/MainApplication.kt')).toContain(
    'createClientBuilder().followRedirects(false).build()',
  );
});
