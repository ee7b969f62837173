import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

import { withLaunchStatement } from './withLaunchStatement';

const SOURCE_DIRECTORY = 'native/ios';

/** Compiles native/ios into the app target, because Xcode extracts no intents from a static pod. */
const withAppIntents: ConfigPlugin = (config) => {
  config = withLaunchStatement(config, {
    tag: 'app-intents',
    swiftCode: '    VitalumeShortcuts.observeCatalog()',
  });
  return withXcodeProject(config, async (modConfig) => {
    const { projectRoot } = modConfig.modRequest;
    const fileNames = await readdir(path.join(projectRoot, SOURCE_DIRECTORY));
    for (const fileName of fileNames.filter((name) => name.endsWith('.swift'))) {
      IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
        filepath: `../${SOURCE_DIRECTORY}/${fileName}`,
        groupName: IOSConfig.XcodeUtils.getProjectName(projectRoot),
        project: modConfig.modResults,
      });
    }
    return modConfig;
  });
};

export default withAppIntents;
