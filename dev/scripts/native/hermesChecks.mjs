import assert from 'node:assert/strict'

import { ESLint } from 'eslint'

import { ROOT_DIRECTORY } from './project.mjs'

// Node and Chromium have all of these, so no test would notice them. Hermes lacks them, or gained them only recently.
const MISSING_GLOBALS = ['FinalizationRegistry', 'Iterator', 'SharedArrayBuffer', 'Atomics']
const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers']
}
const MISSING_METHODS = [
  'toSorted',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
  'toWellFormed',
  'throwIfAborted'
]

const RULES = {
  // eslint.config.mjs declares only the host globals that React Native provides.
  'no-undef': 'error',
  'no-restricted-globals': ['error', ...MISSING_GLOBALS],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, names]) =>
      names.map((property) => ({ object, property }))
    ),
    ...MISSING_METHODS.map((property) => ({ property }))
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]' +
        '[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|toArray)$/]',
      message: 'Hermes has no iterator helpers. Spread the iterator into an array first.'
    }
  ]
}

async function checkBuiltIns() {
  const eslint = new ESLint({
    cwd: ROOT_DIRECTORY,
    ruleFilter: ({ ruleId }) => ruleId in RULES,
    ignorePatterns: ['**/*.spec.{js,jsx}'],
    overrideConfig: { rules: RULES, linterOptions: { reportUnusedDisableDirectives: 'off' } }
  })
  const results = await eslint.lintFiles(['index.js', 'src'])
  const report = await (await eslint.loadFormatter()).format(results)
  assert.ok(
    results.every(({ errorCount }) => errorCount === 0),
    report
  )
}

export const HERMES_CHECKS = { 'src/ uses no global or built-in that Hermes lacks': checkBuiltIns }
