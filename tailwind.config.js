const {COLOR_TOKENS} = require('./src/styles/colorTokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./src/**/*.tsx']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(COLOR_TOKENS.map(token => [token, `var(--${token})`])),
    },
  },
};
