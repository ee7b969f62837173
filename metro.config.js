const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// @hookform/resolvers/zod requires the CommonJS build. An import would bundle a second copy.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'react-hook-form' ? { ...context, isESMImport: false } : context,
    moduleName,
    platform,
  );

module.exports = config;
