import fs from 'node:fs'
import path from 'node:path'

import { createI18n, LANGUAGES } from '.'

const SOURCE_DIRECTORY = path.join(__dirname, '..')
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/
// Interpolations and the tags of Trans components.
const PLACEHOLDER = /{{.*?}}|<\/?\w+\/?>/g
const LANGUAGE_CODES = LANGUAGES.map(({ code }) => code)

function flatten(value, key) {
  if (typeof value === 'string') return [[key, value]]
  const separator = key.includes(':') ? '.' : ':'
  return Object.entries(value).flatMap(([name, child]) => flatten(child, `${key}${separator}${name}`))
}

/** A map from `namespace:path` to text. */
function readTexts(language) {
  const namespaces = createI18n(language).getDataByLanguage(language)
  return new Map(Object.entries(namespaces).flatMap(([namespace, value]) => flatten(value, namespace)))
}

const toBaseKey = (key) => key.replace(PLURAL_SUFFIX, '')
const listBaseKeys = (texts) => [...new Set([...texts.keys()].map(toBaseKey))].sort()
const listPlaceholders = (text) => [...new Set(text.match(PLACEHOLDER))].sort()

/** The keys that the source names in string literals, as patterns. A `${…}` in a template matches one segment. */
function findKeyReferences(namespaces) {
  const literalPattern = new RegExp(`['"\`]((?:${namespaces.join('|')}):(?:[\\w.-]|\\$\\{[^}]*\\})+)['"\`]`, 'g')
  const sources = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => /(?<!\.spec)\.jsx?$/.test(filePath))
    .map((filePath) => fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))

  return sources
    .flatMap((source) => [...source.matchAll(literalPattern)])
    .map(([, literal]) => {
      const fixedParts = literal.split(/\$\{[^}]*\}/).map((part) => part.replaceAll('.', '\\.'))
      return { literal, pattern: new RegExp(`^${fixedParts.join('[^.]+')}$`) }
    })
}

const englishTexts = readTexts('en')
const englishKeys = listBaseKeys(englishTexts)
const references = findKeyReferences(Object.keys(createI18n('en').getDataByLanguage('en')))

test('every key that the source names exists', () => {
  const missing = references.filter(({ pattern }) => !englishKeys.some((key) => pattern.test(key)))

  expect(missing.map(({ literal }) => literal)).toEqual([])
})

test('every key is used', () => {
  expect(englishKeys.filter((key) => !references.some(({ pattern }) => pattern.test(key)))).toEqual([])
})

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const texts = readTexts(language)

  test('has exactly the English keys', () => {
    expect(listBaseKeys(texts)).toEqual(englishKeys)
  })

  test('has no empty text', () => {
    expect([...texts.keys()].filter((key) => texts.get(key).trim() === '')).toEqual([])
  })

  test('has the placeholders of the English text', () => {
    // A singular can spell its number out, so {{count}} is optional there.
    const getSignature = (key, text) => listPlaceholders(key.endsWith('_one') ? `${text}{{count}}` : text).join()
    const differingKeys = [...texts.keys()].filter((key) => {
      const englishText = englishTexts.get(key) ?? englishTexts.get(`${toBaseKey(key)}_other`) ?? ''
      return getSignature(key, texts.get(key)) !== getSignature(key, englishText)
    })

    expect(differingKeys).toEqual([])
  })

  test('has every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
    const pluralKeys = englishKeys.filter((key) => englishTexts.has(`${key}_other`))
    const expectedKeys = pluralKeys.flatMap((key) => pluralCategories.map((category) => `${key}_${category}`))

    expect(expectedKeys.filter((key) => !texts.has(key))).toEqual([])
  })
})
