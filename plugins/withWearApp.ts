import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
  withSettingsGradle,
} from 'expo/config-plugins';

import { withCopiedAndroidFiles } from './withCopiedAndroidFiles';

/** Google Play requires distinct version codes for the phone and watch bundles of one package. */
const VERSION_CODE_OFFSET = 1_000_000;

const PROJECT_SETTINGS = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../native/wear')
`;

const withWearProject: ConfigPlugin = (config) =>
  withSettingsGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(PROJECT_SETTINGS)) {
      modConfig.modResults.contents += PROJECT_SETTINGS;
    }
    return modConfig;
  });

const withWearProperties: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    const versionCode = VERSION_CODE_OFFSET + AndroidConfig.Version.getVersionCode(config);
    const properties = {
      'wear.applicationId': config.android?.package,
      'wear.versionCode': String(versionCode),
      'wear.versionName': config.version,
    };
    for (const [name, value] of Object.entries(properties)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(modConfig.modResults, name, value);
    }
    return modConfig;
  });

/**
 * Adds native/wear to the Android build when INCLUDE_WEAR_APP is 1. It is opt-in because both apps
 * have one package name: an unqualified `installDebug` would put the watch app on the phone.
 */
const withWearApp: ConfigPlugin = (config) => {
  if (process.env.INCLUDE_WEAR_APP !== '1') return config;

  for (const layer of ['foreground', 'background']) {
    config = withCopiedAndroidFiles(config, {
      sourcePath: `assets/adaptive-icon-${layer}.png`,
      destinationPath: `wear-res/drawable-nodpi/launcher_${layer}.png`,
    });
  }
  return withWearProperties(withWearProject(config));
};

export default withWearApp;
