const {version} = require('./package.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Purlscope',
  slug: 'purlscope',
  scheme: 'purlscope',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};
