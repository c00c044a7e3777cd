const { expo } = require('../app.json');

// A development build is made from the root's config. This one only serves it, and the preview.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  web: { favicon: '../assets/icon.png' },
};
