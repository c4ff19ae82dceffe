import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import tseslint from 'typescript-eslint';

const shipped = ['index.js', '{src,contract/src,server/src,server/gateways}/**/*.{ts,tsx}'];
const tests = ['**/*.test.*'];

// Each layer may import only those after it.
const layers = ['native', 'app', 'features', 'entities', 'shared', 'components'].map(
  layer => `src/${layer}`,
);
const appFeatures = readdirSync(`${import.meta.dirname}/src/features`);

const zones = [
  ...layers.slice(1).map((layer, index) => ({target: layer, from: layers.slice(0, index + 1)})),
  ...appFeatures.map(name => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [name],
  })),
  {target: 'server/src/platform', from: 'server/src/features'},
  {target: 'contract', from: ['src', 'server']},
  {target: 'src', from: 'server'},
  {target: 'server', from: 'src'},
  {
    target: ['index.js', 'src', 'contract', 'server'],
    from: ['dev', 'e2e', 'bench', 'test', 'server/test'],
  },
];

const unsafeClass =
  /(^|\s)(animate|cursor|divide|fixed|grid|hover|ring|rotate|scale|shadow|space|sticky|transition|translate|truncate)\b/;

export default defineConfig(
  globalIgnores(['**/dist', '.cache', 'android', 'ios', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-undef': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}', 'test/**', ...tests],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: shipped,
    ignores: tests,
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({project: 'tsconfig.json'})],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', {zones}],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
    },
  },
  {
    files: shipped,
    ignores: [...tests, 'index.js'],
    languageOptions: {parserOptions: {project: ['server/tsconfig.json', 'tsconfig.json']}},
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['{src,dev/preview}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message:
                'Import each icon from lucide-react-native/icons/NAME: the barrel adds 1.9 MB.',
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
  {
    // Code that works in the browser preview and fails on a phone.
    files: ['{src,contract/src}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        {property: 'tz', message: "dayjs's .tz() is wrong on Hermes. Use the fleet's clock."},
        {property: 'toSorted', message: 'Not in every Hermes release. Use [...array].sort().'},
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes implements no other Intl constructor.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement[openingElement.name.name!="Text"] > JSXText[value=/\\S/]',
          message: 'React Native renders a string only inside <Text>.',
        },
        {
          selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
          message: 'iOS has no trait for role="slider". Use accessibilityRole="adjustable".',
        },
        {
          selector: `JSXAttribute[name.name="className"] :matches(Literal[value=${unsafeClass}], TemplateElement[value.raw=${unsafeClass}])`,
          message:
            'On a phone, NativeWind ignores this class or remounts the view when it is added.',
        },
      ],
    },
  },
);
