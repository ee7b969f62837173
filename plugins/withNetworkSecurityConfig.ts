import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { withCopiedAndroidFiles } from './withCopiedAndroidFiles';

/** Lets Android release builds reach a hub over plain http or with a user-installed CA. */
const withNetworkSecurityConfig: ConfigPlugin = (config) => {
  config = withCopiedAndroidFiles(config, {
    sourcePath: 'native/android/network_security_config.xml',
    destinationPath: 'app/src/main/res/xml/network_security_config.xml',
  });
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return modConfig;
  });
};

export default withNetworkSecurityConfig;
