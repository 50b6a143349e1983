const {name, slug, scheme, version, userInterfaceStyle} = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: {favicon: require.resolve('../src/assets/icons/icon.png')},
};
