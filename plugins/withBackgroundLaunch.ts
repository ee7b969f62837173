import type { ConfigPlugin } from 'expo/config-plugins';

import { withLaunchStatement } from './withLaunchStatement';

// Debug builds are excluded because the call bypasses expo-dev-client's choice of bundle.
// devMenuConfiguration is not optional, and RCTDevMenuConfiguration.default() is nil in Release.
const START_REACT_HOST = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration())
#endif`;

/**
 * Starts JavaScript on every iOS launch. Expo starts it when a scene connects, but a launch by
 * HealthKit, Siri, the watch or a background task has no scene. A later scene reuses the host.
 */
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withLaunchStatement(config, { tag: 'background-launch', swiftCode: START_REACT_HOST });

export default withBackgroundLaunch;
