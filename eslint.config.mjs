import js from '@eslint/js'
import prettier from 'eslint-config-prettier'
import importPlugin from 'eslint-plugin-import'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig } from 'eslint/config'
import globals from 'globals'

const SPEC_FILES = ['**/*.spec.{js,jsx}']

// The directories of src/ that each directory may import, besides itself.
const SHARED_DIRECTORIES = ['protocol', 'i18n', 'tools']
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'ui', 'styles', 'store', ...SHARED_DIRECTORIES],
  screens: ['ui', 'styles', 'store', ...SHARED_DIRECTORIES],
  ui: ['styles', 'store', ...SHARED_DIRECTORIES],
  styles: SHARED_DIRECTORIES,
  delivery: ['store', 'api', 'mesh', ...SHARED_DIRECTORIES],
  store: SHARED_DIRECTORIES,
  api: SHARED_DIRECTORIES,
  mesh: SHARED_DIRECTORIES,
  platform: SHARED_DIRECTORIES,
  i18n: ['protocol', 'tools'],
  protocol: ['tools'],
  tools: []
}

const NATIVE_MODULES = [
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  'react-native-ble-plx',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-keychain',
  'react-native-localize',
  'react-native-map-clustering',
  'react-native-maps',
  'react-native-permissions',
  'react-native-quick-*',
  'react-native-share',
  'react-native-vision-camera*'
]

export default defineConfig([
  { ignores: ['android/', 'ios/', 'server/', 'build/', 'coverage/', 'gallery/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs}'],
    extends: [react.configs.flat.recommended, react.configs.flat['jsx-runtime']],
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.android.js', '.android.jsx'] } }
    },
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error'
    }
  },
  {
    // Only globals that Hermes and React Native provide are declared, so `no-undef` rejects the others,
    // among them React Native's non-standard URL and URLSearchParams.
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: SPEC_FILES,
    languageOptions: { globals: { __DEV__: 'readonly', AbortController: 'readonly', console: 'readonly' } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.js', './src'], from: ['./dev', './test'] },
            { target: ['./src/App.jsx', './src/runtime.js'], from: './src/platform' },
            ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
              target: `./src/${directory}`,
              from: './src',
              except: [directory, ...allowedDirectories].map((name) => `./${name}`)
            }))
          ]
        }
      ]
    }
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/platform/**', ...SPEC_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: NATIVE_MODULES, message: 'Import native modules in src/platform/ only.' }] }
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use platform.clock.now().' },
        { object: 'Math', property: 'random', message: 'Use src/tools/random.js.' }
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']:matches(BinaryExpression > *)", message: 'src/ targets phones only.' }
      ]
    }
  },
  {
    files: ['index.js', 'src/platform/**/*.{js,jsx}'],
    languageOptions: {
      globals: {
        clearTimeout: 'readonly',
        fetch: 'readonly',
        require: 'readonly',
        setTimeout: 'readonly',
        WebSocket: 'readonly'
      }
    }
  },
  {
    files: ['src/**/*.jsx'],
    ignores: SPEC_FILES,
    rules: {
      'react/jsx-no-literals': [
        'error',
        { noStrings: true, ignoreProps: true, allowedStrings: ['·', '—', ':', '/', '%', '°'] }
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']:matches(BinaryExpression > *)", message: 'src/ targets phones only.' },
        {
          selector:
            'JSXAttribute[name.name=/^(accessibilityLabel|accessibilityHint|aria-label|label|placeholder|title|subtitle)$/] > Literal',
          message: 'Text that users see or hear goes through i18next.'
        }
      ]
    }
  },
  {
    files: ['*.config.{js,mjs}', 'dev/**/*.{js,jsx,mjs}', 'test/**/*.{js,jsx,mjs}', ...SPEC_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } }
  },
  prettier
])
