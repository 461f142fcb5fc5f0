const withSmallWebBundle = require('@overline/mobile/bundler/small-web-bundle.cjs');
const { getDefaultConfig } = require('expo/metro-config');

module.exports = withSmallWebBundle(getDefaultConfig(__dirname));
