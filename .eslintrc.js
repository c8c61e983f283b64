// Each directory of src/ may import only the directories listed before it.
const LAYERS = [
  'text',
  'time',
  'i18n',
  'theme',
  'services',
  'state',
  'storage',
  'settings',
  'premium',
  'places',
  'library',
  'calendar',
  'prayer',
  'moods',
  'journal',
  'programs',
  'ramadan',
  'qibla',
  'dhikr',
  'prayerLog',
  'lookingBack',
  'share',
  'alerts',
  'widgets',
  'backup',
  'store',
  'components',
  'navigation',
  'screens',
];

const NATIVE_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-documents/*',
  'react-native-*',
  '!react-native-gesture-handler',
  '!react-native-safe-area-context',
  '!react-native-svg',
];

const OUTSIDE_SOURCE = ['native', 'dev', 'test', 'tools', 'e2e'];

function restrictImports(directories, packages) {
  const patterns = [
    {
      group: directories.map(directory => `../**/${directory}/*`),
      message: 'Imports run one way; see docs/architecture.md.',
    },
  ];
  if (packages) {
    patterns.push({
      group: packages,
      message: 'Call the platform through an interface in src/services.',
    });
  }
  return { 'no-restricted-imports': ['error', { patterns }] };
}

const layerOverrides = LAYERS.map((layer, index) => ({
  files: [`src/${layer}/**`],
  rules: restrictImports(
    [...LAYERS.slice(index + 1), ...OUTSIDE_SOURCE],
    NATIVE_LIBRARIES,
  ),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android/', '/ios/', '/out/', '/vendor/', '!.*.js'],
  overrides: [
    {
      files: ['{src,native,dev,tools}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'Identifier[name=/^(textTransform|to(Locale)?UpperCase)$/]',
            message:
              'Case mapping ignores the interface language and breaks Turkish İ; write the string as it is shown.',
          },
        ],
      },
    },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['e2e/**'], env: { browser: true, node: true } },
    {
      files: ['./index.js', 'native/**'],
      rules: restrictImports(['dev', 'test', 'tools', 'e2e']),
    },
    ...layerOverrides,
  ],
};
