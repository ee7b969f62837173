import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const LAUNCH_RETURN_PATTERN =
  /return super\.application\(application, didFinishLaunchingWithOptions/;

interface LaunchStatement {
  /** Identifies the insertion, so that a repeated prebuild replaces it. */
  tag: string;
  swiftCode: string;
}

/** Inserts Swift code at the end of `didFinishLaunching`. Throws when that method is not found. */
export const withLaunchStatement: ConfigPlugin<LaunchStatement> = (config, { tag, swiftCode }) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: swiftCode,
      tag,
      anchor: LAUNCH_RETURN_PATTERN,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
