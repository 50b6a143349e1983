/** Options of withNativeWind, shared by the production and dev/ Metro configurations. */
module.exports = {
  input: require.resolve('./src/styles/global.css'),
  configPath: require.resolve('./tailwind.config.js'),
  // NativeWind's default is 14 on phones, whereas Tailwind's scale assumes 16.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
