import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { withCopiedAndroidFiles } from './withCopiedAndroidFiles';

/** Adds "Sync now" to the Android launcher icon's menu. */
const withStaticShortcuts: ConfigPlugin = (config) => {
  config = withCopiedAndroidFiles(config, {
    sourcePath: 'native/android/shortcuts.xml',
    destinationPath: 'app/src/main/res/xml/shortcuts.xml',
  });
  return withAndroidManifest(config, (modConfig) => {
    // Despite its name, the function adds <meta-data> to any element.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults),
      'android.app.shortcuts',
      '@xml/shortcuts',
      'resource',
    );
    return modConfig;
  });
};

export default withStaticShortcuts;
