import { CodeGenerator, type ConfigPlugin, withMainApplication } from 'expo/config-plugins';

import { withLaunchStatement } from './withLaunchStatement';

const TAG = 'disable-http-cache';

const SWIFT_CODE = '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)';

// Without a context argument, createClientBuilder adds no cache. A followed redirect of a
// WebSocket handshake would send the custom headers, and then the token, to another host.
const KOTLIN_CODE = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder().followRedirects(false).build()
    }`;

/** Both platforms would otherwise write hub URLs and responses to disk, and iOS the token too. */
const withoutHttpCache: ConfigPlugin = (config) =>
  withMainApplication(
    withLaunchStatement(config, { tag: TAG, swiftCode: SWIFT_CODE }),
    (modConfig) => {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        src: modConfig.modResults.contents,
        newSrc: KOTLIN_CODE,
        tag: TAG,
        anchor: /loadReactNative\(this\)/,
        offset: 0,
        comment: '//',
      }).contents;
      return modConfig;
    },
  );

export default withoutHttpCache;
