const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from the layers after it.
const LAYERS = [
  'app',
  'features',
  'components',
  'hooks',
  'store',
  'services',
  'integrations',
  'utils',
  'i18n',
  'constants',
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((upperLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${upperLayer}`,
    // Every layer may use the generated API types.
    except: ['./generated'],
  })),
);
const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));
const productionZone = { target: ['./src', './editor', './index.tsx'], from: ['./dev', './test', './e2e'] };

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'editor/build', 'src/services/generated', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@(assets|editor|test)?/',
      'import/resolver': { typescript: { project: path.join(__dirname, 'tsconfig.json') } },
    },
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      // These rules parse every imported package to repeat checks that tsc makes.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, productionZone] },
      ],
    },
  },
  {
    files: ['*.js', '*.config.ts', 'dev/*.js', 'test/**', '**/*.test.*'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    // Configuration files and jest.mock factories load modules with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
