const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A directory of src/ may import only those that follow it in this list.
const LAYERS = [
  'routes',
  'pages',
  'components',
  'theme',
  'offline',
  'services',
  'redux',
  'api',
  'domain',
  'platform',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**', 'e2e/**'];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((higherLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${higherLayer}`,
    // The generated schema holds only types.
    except: higherLayer === 'api' ? ['./schema.ts'] : [],
  })),
);

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'dev/.state/', 'src/api/schema.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test'] }] },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'iconsax-react-nativejs', '@expo-google-fonts/inter'].map((name) => ({
          name,
          allowTypeImports: true,
          message: `Import single files of ${name}; its index adds all of them to the bundle.`,
        })),
      ],
    },
  },
]);
