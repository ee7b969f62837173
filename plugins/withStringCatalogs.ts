import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  type ConfigPlugin,
  IOSConfig,
  withXcodeProject,
  type XcodeProject,
} from 'expo/config-plugins';

import { getLanguageTag } from '../src/i18n/languages';
import {
  buildAppShortcutsCatalog,
  buildInfoPlistCatalog,
  buildLocalizableCatalog,
  type StringCatalog,
} from './strings/appleCatalogs';
import { TRANSLATIONS } from './strings/translations';

/** Xcode compiles every file in these directories, so a catalog there needs no project entry. */
const WATCH_TARGET_DIRECTORIES = ['targets/watch', 'targets/watch-widget'];

function writeCatalog(filePath: string, catalog: StringCatalog): Promise<void> {
  return writeFile(filePath, JSON.stringify(catalog, null, 2));
}

function addCatalogToAppTarget(project: XcodeProject, groupName: string, filePath: string): void {
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    filepath: filePath,
    groupName,
    project,
    isBuildFile: true,
  });
  // The xcode package does not know the extension, and Xcode copies an unknown type uncompiled.
  const fileReference = project.hasFile(filePath);
  if (!fileReference) throw new Error(`The Xcode project has no reference to ${filePath}`);
  fileReference.explicitFileType = 'text.json.xcstrings';
}

/** Generates the string catalogs of the iPhone app, the watch app and the complication. */
const withStringCatalogs: ConfigPlugin = (config) =>
  withXcodeProject(config, async (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const projectName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const catalogs = {
      AppShortcuts: buildAppShortcutsCatalog(TRANSLATIONS),
      InfoPlist: buildInfoPlistCatalog(TRANSLATIONS),
      Localizable: buildLocalizableCatalog(TRANSLATIONS),
    };

    for (const [tableName, catalog] of Object.entries(catalogs)) {
      const filePath = `${projectName}/${tableName}.xcstrings`;
      await writeCatalog(path.join(platformProjectRoot, filePath), catalog);
      addCatalogToAppTarget(modConfig.modResults, projectName, filePath);
    }
    for (const directory of WATCH_TARGET_DIRECTORIES) {
      const filePath = path.join(projectRoot, directory, 'Localizable.xcstrings');
      await writeCatalog(filePath, catalogs.Localizable);
    }
    for (const { language } of TRANSLATIONS) {
      modConfig.modResults.addKnownRegion(getLanguageTag(language));
    }
    return modConfig;
  });

export default withStringCatalogs;
