import { cp } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

interface CopyPaths {
  /** A file or directory, relative to the project root. */
  sourcePath: string;
  /** Relative to android/. */
  destinationPath: string;
}

export const withCopiedAndroidFiles: ConfigPlugin<CopyPaths> = (config, paths) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, paths.sourcePath),
        path.join(platformProjectRoot, paths.destinationPath),
        { recursive: true },
      );
      return modConfig;
    },
  ]);
