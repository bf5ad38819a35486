const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each production directory, and the other directories that it may import besides constants.
const LAYER_DEPENDENCIES = {
  app: ['components', 'hooks', 'context', 'domain'],
  components: ['hooks', 'context', 'domain'],
  hooks: ['context', 'domain'],
  context: ['domain'],
  services: ['database', 'domain', 'components', 'hooks'],
  database: ['domain'],
  domain: [],
  constants: [],
};
const LAYERS = Object.keys(LAYER_DEPENDENCIES);
const REPOSITORY_HOOKS = ['useRepositoryQuery', 'useRepositoryMutation', 'useRevisionQuery'];

const TEST_FILES = ['**/*.test.js', 'test/**/*.js'];
const NODE_FILES = ['**/*.config.js', 'dev/{scripts,benchmark}/**/*.js', ...TEST_FILES];

const IMPORT_ZONES = [
  ...Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
    target: layer,
    from: LAYERS.filter((other) => ![layer, 'constants', ...dependencies].includes(other)),
    message: `${layer} may import only: ${[...dependencies, 'constants'].join(', ')}.`,
  })),
  {
    target: [...LAYERS, 'index.js'],
    from: ['dev', 'test'],
    message: 'Production code imports nothing from dev or test.',
  },
  {
    target: 'components',
    from: REPOSITORY_HOOKS.map((hook) => `hooks/${hook}.js`),
    message: 'Shared components take their data as props.',
  },
];

const PACKAGE_BANS = [
  {
    regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
    message: 'Import a single function, icon set or weight: Metro bundles a whole barrel.',
  },
  {
    regex: '^react-native$',
    importNames: ['Alert'],
    message: 'Use ConfirmDialog.',
  },
];
const FRAMEWORK_BAN = {
  regex: '^@?(react|expo)([-/]|$)',
  message: 'This layer is independent of React and Expo.',
};
const BROWSER_PACKAGE_BAN = {
  regex: '^(react-dom|react-native-web)(/|$)',
  message: 'Browser code belongs in dev.',
};

function banSyntax(message, ...selectors) {
  return selectors.map((selector) => ({ selector, message }));
}

const HERMES_BANS = banSyntax(
  'Hermes lacks this API on iOS or Android, although Node and Chromium have it.',
  'MemberExpression[property.name=/^(toSorted|formatToParts|formatRangeToParts)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="crypto"][property.name="randomUUID"]',
  'MemberExpression[object.name="Iterator"]',
  'MemberExpression[object.name="Intl"][property.name!=/^(NumberFormat|DateTimeFormat|Collator|getCanonicalLocales)$/]',
  // The app's own formatRange takes one argument, and Intl's takes two.
  'CallExpression[callee.property.name="formatRange"][arguments.length=2]',
  // Iterator helpers, such as map.values().filter(). Object.values(object) has an argument.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  'MemberExpression[object.callee.property.name="matchAll"][property.name!="next"]',
  'Property[key.name=/^(notation|signDisplay)$/]',
  'MemberExpression[object.name="StyleSheet"][property.name="absoluteFillObject"]',
);
const BROWSER_BANS = banSyntax(
  'Production code has no browser or development branch. dev/index.js supplies stand-ins.',
  'BinaryExpression:has(MemberExpression[property.name="OS"]) > Literal[value="web"]',
  'SwitchStatement[discriminant.property.name="OS"] > SwitchCase[test.value="web"]',
  'CallExpression[callee.object.name="Platform"] > ObjectExpression > Property[key.name="web"]',
  'Identifier[name="__DEV__"]',
);
const FONT_WEIGHT_BANS = banSyntax(
  'Use a family from FONTS: fontWeight makes Android fall back to the system font.',
  'Property[key.name="fontWeight"]',
  'JSXAttribute[name.name="fontWeight"]',
);
const CLOCK_BANS = banSyntax(
  'Read the current time from the clock service.',
  'MemberExpression[object.name="Date"][property.name="now"]',
  ':matches(NewExpression, CallExpression)[callee.name="Date"][arguments.length=0]',
);
const SQL_PATTERN = String.raw`/\b(SELECT\s|INSERT INTO\s|DELETE FROM\s|UPDATE \w+ SET\s|PRAGMA\s)/`;
const SQL_BANS = banSyntax(
  'SQL belongs in database.',
  `Literal[value=${SQL_PATTERN}]`,
  `TemplateElement[value.raw=${SQL_PATTERN}]`,
);
const COLOR_PATTERN = String.raw`/^#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|\b(rgb|hsl)a?\(/i`;
const COLOR_BANS = banSyntax(
  'Use a colour token from constants/theme.js.',
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
  ':matches(Property[key.name=/[cC]olor$/], JSXAttribute[name.name=/[cC]olor$|^(fill|stroke)$/]) > Literal[value=/^(white|black|gr[ae]y|red|green|blue|yellow|orange)$/]',
);
const RUNTIME_BANS = [...HERMES_BANS, ...BROWSER_BANS, ...FONT_WEIGHT_BANS];

// A later configuration replaces a rule's options, so each call lists every ban for its files.
function restrictSyntax(files, bans, ignores = TEST_FILES) {
  return { files, ignores, rules: { 'no-restricted-syntax': ['error', ...bans] } };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const PRODUCTION_FILES = ['index.js', `{${LAYERS}}/**/*.js`];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/output', 'coverage', 'ios', 'android']),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: `${__dirname}/jsconfig.json` } },
      // Without this, the import rules parse every imported package.
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: NODE_FILES,
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: TEST_FILES,
    ignores: ['test/e2e/**'],
    languageOptions: {
      globals: Object.fromEntries(
        'jest describe test expect beforeAll beforeEach afterEach afterAll'
          .split(' ')
          .map((name) => [name, 'readonly']),
      ),
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'alert',
      ],
    },
  },

  restrictImports(['dev/**/*.js'], PACKAGE_BANS),
  restrictImports(PRODUCTION_FILES, [...PACKAGE_BANS, BROWSER_PACKAGE_BAN]),
  restrictImports(['{domain,database}/**/*.js'], [...PACKAGE_BANS, FRAMEWORK_BAN]),

  // The dev entry runs on phones too.
  restrictSyntax(['dev/**/*.js'], HERMES_BANS, NODE_FILES),
  restrictSyntax(PRODUCTION_FILES, [...RUNTIME_BANS, ...CLOCK_BANS, ...SQL_BANS]),
  restrictSyntax(
    ['{app,components,hooks}/**/*.js'],
    [...RUNTIME_BANS, ...CLOCK_BANS, ...SQL_BANS, ...COLOR_BANS],
  ),
  restrictSyntax(['database/**/*.js'], [...RUNTIME_BANS, ...CLOCK_BANS]),
  restrictSyntax(['services/clock.js'], [...RUNTIME_BANS, ...SQL_BANS]),
  restrictSyntax(
    ['**/*.web.js'],
    banSyntax('The bundler swaps no module. Pass a stand-in from dev/index.js.', 'Program'),
  ),
  restrictSyntax(
    ['**/metro.config.js'],
    banSyntax(
      'The bundler swaps no module. Pass a stand-in from dev/index.js.',
      'Identifier[name=/^(resolveRequest|extraNodeModules)$/]',
    ),
  ),
]);
