const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');
const nativeWindOptions = require('./nativewind.config');

module.exports = withNativeWind(getDefaultConfig(__dirname), nativeWindOptions);
