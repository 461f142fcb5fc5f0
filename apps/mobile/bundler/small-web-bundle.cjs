/** Adds WOFF2 fonts to a Metro config, and a minifier whose output compresses better. */
module.exports = function withSmallWebBundle(config) {
  config.resolver.assetExts.push('woff2');
  config.transformer.minifierPath = require.resolve('./minifier.cjs');
  // Below this size Metro names a module's parameters itself, and keeps the minifier off them.
  config.transformer.optimizationSizeLimit = 0;
  return config;
};
