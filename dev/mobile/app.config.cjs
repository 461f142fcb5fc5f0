const { expo } = require('@overline/mobile/app.json');

const production = JSON.parse(
  JSON.stringify(expo).replaceAll('"./assets/', '"../../apps/mobile/assets/'),
);

// Its own name and identifiers let it stand beside the store build on one phone.
module.exports = {
  ...production,
  name: `${expo.name} Dev`,
  slug: `${expo.slug}-dev`,
  scheme: `${expo.scheme}-dev`,
  ios: { ...production.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...production.android, package: `${expo.android.package}.dev` },
};
