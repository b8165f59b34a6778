import { configs, plugins } from 'eslint-config-airbnb-extended';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

const TOOLING_FILES = [
  '*.config.{js,mjs}',
  '{benchmarks,dev,e2e,plugins,scripts,tests}/**',
];

export default [
  {
    ignores: ['server/', '**/dist/', '**/.expo/', '**/*.d.ts', 'test-results/'],
  },
  plugins.stylistic,
  plugins.importX,
  plugins.react,
  plugins.reactHooks,
  plugins.reactA11y,
  ...configs.base.recommended,
  ...configs.react.recommended,
  prettier,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest' },
      globals: { process: 'readonly' },
    },
    rules: {
      // React 19 has neither the JSX import nor prop types.
      'react/react-in-jsx-scope': 'off',
      'react/jsx-uses-react': 'off',
      'react/prop-types': 'off',
      'react/require-default-props': 'off',
      // Shared components pass the remaining props to the control that they wrap.
      'react/jsx-props-no-spreading': 'off',
      // React Native has no heading elements.
      'jsx-a11y/heading-has-content': 'off',
      // Event handlers are named inner functions.
      'react/jsx-no-bind': 'off',
      // Services and hooks export by name, however many functions they have.
      'import-x/prefer-default-export': 'off',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // Redux Toolkit reducers mutate a draft.
      'no-param-reassign': [
        'error',
        { props: true, ignorePropertyModificationsFor: ['state'] },
      ],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './!(dev|e2e|tests|benchmarks)/**', from: './dev' },
            { target: './screens', from: './services' },
            { target: ['./components', './hooks'], from: './screens' },
            {
              target: ['./services', './redux'],
              from: ['./screens', './components', './hooks'],
            },
            {
              target: ['./utils', './constants'],
              from: ['./components', './hooks', './services', './redux'],
            },
          ],
        },
      ],
    },
  },
  {
    files: TOOLING_FILES,
    languageOptions: {
      globals: { ...globals.node, ...globals.browser, ...globals.jest },
    },
    rules: {
      'import-x/no-extraneous-dependencies': [
        'error',
        { devDependencies: true, packageDir: import.meta.dirname },
      ],
      'no-console': 'off',
      // dev/ is a second Expo project root, not a separate package.
      'import-x/no-relative-packages': 'off',
      // Test steps run in order.
      'no-await-in-loop': 'off',
      'no-restricted-syntax': 'off',
    },
  },
];
