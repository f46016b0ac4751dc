import reactNativeConfig from '@react-native/eslint-config/flat';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';

const APP_FILES = ['App.tsx', 'src/**/*.{ts,tsx}'];

/** For each directory in src/, the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  services: ['scenes', 'components', 'theme'],
  data: ['scenes', 'components', 'theme', 'services'],
  repositories: ['scenes', 'components', 'theme', 'services', 'data'],
  components: ['scenes', 'services', 'data', 'repositories'],
  theme: ['scenes', 'components', 'services', 'data', 'repositories'],
  i18n: ['scenes', 'components', 'services', 'data', 'repositories'],
  platform: ['scenes', 'components', 'services', 'data', 'repositories'],
};

const IMPORT_ZONES = [
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
    target: `src/${layer}`,
    from: forbiddenLayers.map(forbiddenLayer => `src/${forbiddenLayer}`),
    message:
      'Imports point one way: scenes → services → data → repositories, and scenes → components → theme.',
  })),
  {
    target: [
      'index.js',
      'App.tsx',
      'src',
      'web',
      'backend',
      'packages/*/src/**',
    ],
    from: ['dev', 'test'],
    message: 'Shipped code must not import dev/ or test/.',
  },
  {
    target: ['backend', 'packages'],
    from: ['App.tsx', 'src', 'web'],
    message: 'The backend and the packages must not import the app.',
  },
  {
    target: ['index.js', 'App.tsx', 'src', 'web', 'packages'],
    from: 'backend',
    message: 'Code that is shared with the backend belongs in packages/.',
  },
  {
    target: ['App.tsx', 'src/!(platform)/**', 'src/platform/*'],
    from: ['web', 'src/platform/native'],
    message:
      'Only an entry imports adapters. Use useDevice() or ClientAdapters.',
  },
  {
    target: 'web',
    from: 'src/platform/native',
    message: 'The browser entry must not import the phone adapters.',
  },
];

const PHONE_ONLY_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@sayem314/react-native-keep-awake',
    'react-native-get-random-values',
    'react-native-keychain',
    'react-native-localize',
    'react-native-share',
  ],
  message: 'Phone-only modules belong in src/platform/native.',
};
const ICON_INDEX_IMPORTS = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/<name>. The index bundles every icon.',
};
const NODE_IMPORTS = {
  regex: '^node:',
  message: 'Node modules do not exist on a phone or in a browser.',
};
const REACT_NATIVE_IMPORTS = {
  regex: 'react-native|^@react-navigation/|^@shopify/flash-list',
  message: 'The client must run in Node, so it cannot import React Native.',
};

const NON_HERMES_GLOBALS = [
  'alert',
  'confirm',
  'crypto',
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'structuredClone',
  'TextDecoder',
  'window',
].map(name => ({
  name,
  message: 'src/ also runs on Hermes. Use an adapter from src/platform.',
}));

const COLOUR_PATTERN =
  '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';
const COLOUR_LITERALS = [
  `Literal[value=${COLOUR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOUR_PATTERN}]`,
  ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/(color|fill|stroke)$/i]) > Literal[value=/^(black|white)$/]',
].map(selector => ({selector, message: 'Colours belong in src/theme.'}));

const BARE_STRINGS = [
  'JSXText[value=/\\S|^ +$/]',
  'JSXExpressionContainer > :matches(Literal[value=type(string)], TemplateLiteral)',
].map(child => ({
  selector: `:matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > ${child}`,
  message: 'A string outside <Text> is an error on a phone.',
}));

function restrictImports(...patterns) {
  return {'no-restricted-imports': ['error', {patterns}]};
}

export default [
  {
    ignores: [
      'android',
      'build',
      'coverage',
      'dist',
      'ios',
      'screenshots',
      'test-results',
      'vendor',
    ],
  },
  ...reactNativeConfig,
  {
    linterOptions: {noInlineConfig: true},
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: `${import.meta.dirname}/tsconfig.json`,
        }),
      ],
    },
    rules: {
      'import-x/no-cycle': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {basePath: import.meta.dirname, zones: IMPORT_ZONES},
      ],
      // `void promise` marks a promise that is deliberately not awaited.
      'no-void': ['error', {allowAsStatement: true}],
      // Vitest and Playwright accept a failure message as the second argument.
      'jest/valid-expect': ['error', {maxArgs: 2}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: APP_FILES,
    rules: {'no-restricted-globals': ['error', ...NON_HERMES_GLOBALS]},
  },
  {
    files: APP_FILES,
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': ['error', ...COLOUR_LITERALS, ...BARE_STRINGS],
    },
  },
  {
    files: [...APP_FILES, 'web/**/*.{ts,tsx}'],
    ignores: ['src/platform/native/**'],
    rules: restrictImports(
      PHONE_ONLY_IMPORTS,
      ICON_INDEX_IMPORTS,
      NODE_IMPORTS,
    ),
  },
  {
    files: ['src/{services,data,repositories}/**/*.{ts,tsx}'],
    rules: restrictImports(REACT_NATIVE_IMPORTS, NODE_IMPORTS),
  },
  {
    // Playwright fixtures call `use`, which is not React's hook.
    files: ['test/{browser,support}/**/*.ts'],
    rules: {'react-hooks/rules-of-hooks': 'off'},
  },
];
