const { expo } = require('../app.json');

// The Expo CLI has no entry flag, so dev/ is an Expo project of its own.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  icon: `../${expo.icon}`,
  ios: expo.ios,
  android: { package: expo.android.package },
};
