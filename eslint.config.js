const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const lingui = require('eslint-plugin-lingui');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', '*.config.mts', 'playwright.config.ts'];
const APP_FILES = ['index.ts', 'src/**/*.{ts,tsx}'];

function restrictImports(...patterns) {
  const tooling = {
    regex: '^(\\.\\.?/)+(dev|test|bench)/',
    message: 'Shipped code must not import dev/, test/ or bench/.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [tooling, ...patterns] }] };
}

const APP_IMPORT = { regex: '^@/|^(\\.\\./)+src/', message: 'Only the app may import src/.' };
const SERVER_IMPORT = {
  regex: '^@yonkoma/server|^(\\.\\./)+server/',
  message: 'The app and domain/ must not import server/.',
};
const NODE_IMPORT = {
  regex: '^node:',
  message: 'This code runs on Hermes, which has no Node APIs.',
};
const REACT_IMPORT = { regex: '^(react|expo)', message: 'domain/ holds pure rules only.' };
const UNTHEMED_IMPORTS = [
  {
    regex: '^react-native$',
    importNames: ['Text', 'Switch', 'Alert', 'Modal', 'I18nManager'],
    message: 'Use @/components/ui, which follows the theme and the layout direction.',
  },
  {
    regex: '^dayjs/plugin/timezone',
    message: 'It gives wrong dates on Hermes; use domain/src/time.',
  },
];

function restrictStrings(pattern, message) {
  return {
    selector: `:matches(Literal[value=${pattern}], TemplateElement[value.raw=${pattern}])`,
    message,
  };
}

function restrictClasses(pattern, message) {
  const scope =
    ':matches(JSXAttribute[name.name=/[cC]lassName$/], CallExpression[callee.name=/^(mergeClasses|cva)$/])';
  return { selector: `${scope} ${restrictStrings(`/(^|[ :])${pattern}/`).selector}`, message };
}

const RAW_COLORS = [
  restrictStrings(
    '/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|^(rgb|hsl)a?\\(/i',
    'Use a color token from src/theme.',
  ),
  restrictClasses(
    '(bg|text|border)-(\\[(#|rgb)|white|black|[a-z]+-\\d{2,3}( |$))',
    'Use a color token from src/theme.',
  ),
];

// These look right in the browser preview and are wrong on a phone.
const PHONE_FAULTS = [
  restrictClasses(
    '(rtl|ltr|dark):',
    'This variant ignores the app theme; use useDirection or useTheme.',
  ),
  restrictClasses(
    'border-[selr](-| |$)',
    'This class does not mirror on a phone; use style={{ borderStartWidth }}.',
  ),
  restrictClasses(
    'text-(start|end)( |$)',
    'React Native drops this class; use the align prop of Text.',
  ),
  restrictClasses(
    '-?(ml|mr|pl|pr|left|right|rounded-[tb]?[lr])(-| |$)',
    'Use the logical class: ms, me, ps, pe, start or end.',
  ),
  {
    selector:
      'JSXOpeningElement[name.object.name="Animated"] > JSXAttribute[name.name="className"]',
    message: 'className has no effect on an Animated component; put it on an inner View.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="FlashList"] > JSXAttribute[name.name=/^(numColumns|horizontal)$/]',
    message: 'This prop does not mirror; use one item per flex row, or a ScrollView.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'The app is for phones; hand browser behavior in from dev/preview.',
  },
];

const MISSING_INTL_APIS = [
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name=/^(Segmenter|RelativeTimeFormat|ListFormat|DisplayNames|DurationFormat|supportedValuesOf)$/]',
    message: 'Hermes does not have this Intl API.',
  },
  {
    selector:
      'Property[key.name="timeZoneName"], Property[key.name="notation"][value.value="compact"]',
    message: 'Hermes on iOS gives wrong results for this Intl option.',
  },
];

const MISSING_GLOBALS = ['Buffer', 'crypto'].map((name) => ({
  name,
  message: 'Hermes does not have this global.',
}));

module.exports = defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'coverage',
    'screenshots',
    'test-results',
    'playwright-report',
  ]),
  expoConfig,
  {
    // TypeScript already checks these, and they parse every imported package again.
    rules: {
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(po|jpg|png)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(APP_IMPORT, SERVER_IMPORT, NODE_IMPORT, REACT_IMPORT),
      'no-restricted-globals': ['error', ...MISSING_GLOBALS],
      'no-restricted-syntax': ['error', ...MISSING_INTL_APIS],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(APP_IMPORT),
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    extends: [lingui.configs['flat/recommended']],
    rules: {
      ...restrictImports(SERVER_IMPORT, NODE_IMPORT, ...UNTHEMED_IMPORTS),
      'no-restricted-globals': ['error', ...MISSING_GLOBALS],
      'no-restricted-syntax': ['error', ...RAW_COLORS, ...PHONE_FAULTS, ...MISSING_INTL_APIS],
    },
  },
  {
    files: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...PHONE_FAULTS, ...MISSING_INTL_APIS] },
  },
  {
    files: ['src/components/ui/text.tsx'],
    rules: restrictImports(SERVER_IMPORT, NODE_IMPORT),
  },
  {
    files: ['src/{components,screens,navigation,hooks}/**'],
    ignores: TEST_FILES,
    rules: {
      'lingui/no-unlocalized-strings': [
        'error',
        {
          useTsTypes: true,
          // User text starts with a capitalized word; identifiers, classes and SVG paths do not.
          ignore: ['^(?![A-Z][a-z])', '^([A-Z][a-z]+){2,}$'],
          ignoreNames: ['name', 'screen', 'initialRouteName', 'testID'],
          ignoreFunctions: ['*Error', '*.navigate', '*.replace', '*.push', '*.popTo', 'navigate'],
        },
      ],
    },
  },
  prettierConfig,
);
