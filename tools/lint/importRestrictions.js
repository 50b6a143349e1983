/** The directories of src/. A layer imports only from itself and the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'components',
  'providers',
  'store',
  'storage',
  'services',
  'renderer',
  'lessons',
  'engine',
  'chart',
  'pattern',
  'i18n',
  'styles',
  'constants',
  'assets',
];
const PURE_LAYERS = ['storage', 'engine', 'chart', 'pattern', 'i18n', 'constants'];

const RESTRICTED_PACKAGES = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The root import adds 2.4 MB. Import lucide-react-native/icons/<name>.',
  },
  {name: 'react-native', importNames: ['Alert'], message: 'Use Dialog or ConfirmDialog.'},
  {
    name: 'expo-keep-awake',
    importNames: ['useKeepAwake'],
    message: 'Covered screens stay mounted. Activate by tag while the screen is focused.',
  },
  {
    name: 'three',
    importNames: ['TubeGeometry', 'CanvasTexture', 'TextureLoader', 'PMREMGenerator', 'WebGLRenderTarget'],
    message: 'Too slow on Hermes or unsupported by expo-gl.',
  },
];

function restrictImports(files, patterns) {
  const nodeModules = {regex: '^node:', message: 'A phone has no Node modules.'};
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {paths: RESTRICTED_PACKAGES, patterns: [nodeModules, ...patterns]},
      ],
    },
  };
}

function getLayerPatterns(layer, layerIndex) {
  const patterns = LAYERS.slice(0, layerIndex).map(upperLayer => ({
    regex: `^(@|(\\.\\./)+)${upperLayer}/`,
    // Screens and hooks need the route parameter types.
    allowTypeImports: upperLayer === 'navigation',
    message: `src/${layer} must not import the higher layer src/${upperLayer}.`,
  }));
  const platformPackages = {
    // The engine uses the math classes of three.js.
    regex: layer === 'engine' ? '^(react|expo)($|[-/])' : '^(react|expo|three)($|[-/])',
    message: `src/${layer} must run without React, native modules or GL.`,
  };
  return PURE_LAYERS.includes(layer) ? [...patterns, platformPackages] : patterns;
}

exports.importRestrictions = [
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {zones: [{target: '.', from: ['dev', 'tools', 'test', 'bench', 'server']}]},
      ],
    },
  },
  restrictImports(['index.ts', 'src/*.tsx'], []),
  ...LAYERS.map((layer, index) =>
    restrictImports([`src/${layer}/**/*.{ts,tsx}`], getLayerPatterns(layer, index)),
  ),
];
