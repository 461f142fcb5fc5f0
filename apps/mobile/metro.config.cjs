const { getDefaultConfig } = require('expo/metro-config');
const withSmallWebBundle = require('./bundler/small-web-bundle.cjs');

module.exports = withSmallWebBundle(getDefaultConfig(__dirname));
