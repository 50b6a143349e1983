// Code that passes in Node or a browser and fails on a phone.
const {workletCalls} = require('./workletCalls');

const ABSENT_FROM_HERMES = 'Hermes does not implement it.';
const ABSENT_GLOBALS = [
  'WebAssembly',
  'FinalizationRegistry',
  'crypto',
  'document',
  'window',
  'localStorage',
  'Buffer',
];
const ABSENT_INTL_CLASSES = [
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'DurationFormat',
];

const RESTRICTED_SYNTAX = [
  {
    selector:
      'JSXOpeningElement:matches([name.object.name="Animated"], [name.name=/^(Svg|GLView|Image|BottomSheet.*)$/])' +
      ' > JSXAttribute[name.name="className"]',
    message: 'NativeWind does not style this component. Use style, or an inner View.',
  },
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/]' +
      '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
      ':not([callee.object.callee.object.name="Object"])',
    message: 'Hermes has no iterator helpers. Convert the iterator with Array.from.',
  },
  {
    selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
    message: 'iOS gives role="slider" no adjustable trait. Use accessibilityRole="adjustable".',
  },
  {
    selector: 'JSXAttribute[name.name="aria-live"]',
    message: 'iOS ignores aria-live. Use useAnnouncement.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Browser-only code belongs in dev/.',
  },
  {
    selector: 'JSXOpeningElement[name.name="Pressable"] > JSXAttribute[name.name="style"] > * > :function',
    message: 'NativeWind drops Pressable style callbacks on phones. Use an active: class.',
  },
  {
    selector: 'JSXAttribute[name.name="className"] Literal[value=/\\bfont-(medium|semibold|bold)\\b/]',
    message: 'Each weight is a separate font family. Use the weight prop of AppText.',
  },
];

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Define colours in src/styles.',
};

exports.phoneRestrictions = [
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    plugins: {phone: {rules: {'no-restricted-worklet-calls': workletCalls}}},
    rules: {
      'phone/no-restricted-worklet-calls': 'error',
      'no-restricted-globals': [
        'error',
        ...ABSENT_GLOBALS.map(name => ({name, message: ABSENT_FROM_HERMES})),
        {name: '__DEV__', message: 'Development behaviour is passed in from dev/.'},
      ],
      'no-restricted-properties': [
        'error',
        ...ABSENT_INTL_CLASSES.map(property => ({object: 'Intl', property, message: ABSENT_FROM_HERMES})),
        {property: 'toSorted', message: ABSENT_FROM_HERMES},
        {object: 'Object', property: 'groupBy', message: ABSENT_FROM_HERMES},
        {object: 'Map', property: 'groupBy', message: ABSENT_FROM_HERMES},
        {object: 'Array', property: 'fromAsync', message: ABSENT_FROM_HERMES},
        {object: 'StyleSheet', property: 'absoluteFillObject', message: 'Use StyleSheet.absoluteFill.'},
        {property: 'addUpdateRange', message: "expo-gl's bufferSubData ignores srcOffset and length."},
      ],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {files: ['src/**/*.tsx'], rules: {'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, COLOR_LITERAL]}},
];
