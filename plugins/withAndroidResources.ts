import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

import { NATIVE_COLORS } from './nativeColors';
import {
  buildColorResources,
  buildStringResources,
  getValuesDirectoryName,
} from './strings/androidResources';
import { TRANSLATIONS } from './strings/translations';
import { withCopiedAndroidFiles } from './withCopiedAndroidFiles';

const RESOURCE_DIRECTORY = 'shared-res';

async function writeValueResources(resourceDirectory: string): Promise<void> {
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, 'values/colors.xml'),
    xml: buildColorResources(NATIVE_COLORS),
  });
  for (const translation of TRANSLATIONS) {
    const directoryName = getValuesDirectoryName(translation.language);
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, directoryName, 'strings.xml'),
      xml: buildStringResources(translation),
    });
  }
}

/** Writes the strings, colors and icons that companion-bridge and the Wear OS app both compile. */
const withAndroidResources: ConfigPlugin = (config) => {
  config = withCopiedAndroidFiles(config, {
    sourcePath: 'native/android/icons',
    destinationPath: `${RESOURCE_DIRECTORY}/drawable`,
  });
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await writeValueResources(path.join(platformProjectRoot, RESOURCE_DIRECTORY));
      return modConfig;
    },
  ]);
};

export default withAndroidResources;
