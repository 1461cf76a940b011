const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** A layer may import only from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'services',
  'data',
  'domain',
  'constants',
];

const upwardImports = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((above) => ({
    target: `./src/${layer}`,
    from: `./src/${above}`,
    except: above === 'navigation' ? ['./routes.ts'] : [],
    message: `${layer} cannot import from ${above}.`,
  })),
);

const OFFLINE = 'Nothing leaves the phone but the purchase, through the store’s own library.';
const ONLINE_CALLS = {
  'expo-iap': ['verifyPurchase', 'verifyPurchaseWithProvider', 'kitApi'],
  'expo-notifications': [
    'getDevicePushTokenAsync',
    'getExpoPushTokenAsync',
    'addPushTokenListener',
    'setAutoServerRegistrationEnabledAsync',
    'subscribeToTopicAsync',
    'unsubscribeFromTopicAsync',
  ],
};

const bannedImports = [
  ...Object.entries(ONLINE_CALLS).map(([name, importNames]) => ({
    name,
    importNames,
    message: OFFLINE,
  })),
  { name: 'expo/fetch', message: OFFLINE },
  ...['zod', 'date-fns', 'lucide-react-native'].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import it by path: its index slows the start.',
  })),
];

const bannedProperties = [
  ...['fetch', 'sendBeacon', 'XMLHttpRequest', 'WebSocket'].map((property) => ({
    property,
    message: OFFLINE,
  })),
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'formatToParts',
    'toSorted',
  ].map((property) => ({
    property,
    message: 'Hermes may not have it, and Node tests will not notice.',
  })),
];

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', 'test-results', '**/.expo'] },
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    rules: {
      'import/no-default-export': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...upwardImports,
            { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test', './tools'] },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: OFFLINE,
        })),
      ],
      'no-restricted-imports': ['error', { paths: bannedImports }],
      'no-restricted-properties': ['error', ...bannedProperties],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a color token.',
        },
      ],
    },
  },
  {
    files: ['src/{domain,store}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: bannedImports,
          patterns: [
            { regex: '^@?(react|expo)', message: 'This layer has no React and no device.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...bannedProperties,
        { object: 'Date', property: 'now', message: 'Rules take the time as an argument.' },
      ],
    },
  },
  { files: ['test/**'], rules: { 'import/namespace': ['error', { allowComputed: true }] } },
  { files: ['src/assets.d.ts'], rules: { 'import/no-default-export': 'off' } },
]);
