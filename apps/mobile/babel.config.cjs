const PHONE = { presets: ['babel-preset-expo'] };

// A browser runs worklets as plain functions, so it is spared the copy of each as text.
const WEB = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = (api) => (api.caller((caller) => caller?.platform === 'web') ? WEB : PHONE);
