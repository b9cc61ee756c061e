import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom'

export const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url))

export const resolvePath = (relativePath) => path.join(ROOT_DIRECTORY, relativePath)

export const REACT_NATIVE_CLI = resolvePath('node_modules/react-native/cli.js')

export const hasFile = (relativePath) => fs.existsSync(resolvePath(relativePath))

export const readText = (relativePath) => fs.readFileSync(resolvePath(relativePath), 'utf8')

export const readJson = (relativePath) => JSON.parse(readText(relativePath))

export function readXml(relativePath) {
  try {
    return new DOMParser({ onError: onWarningStopParsing }).parseFromString(readText(relativePath), 'text/xml')
  } catch (error) {
    throw new Error(`${relativePath}: ${error.message}`)
  }
}

/** The files below `directory` whose name matches `pattern`, as paths relative to the project. */
export function listFiles(directory, pattern) {
  const files = fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => `${directory}/${name}`)
  assert.ok(files.length > 0, `No file in ${directory} matches ${pattern}`)
  return files
}

/** The first capture group of every match. Fails without a match, so that no check passes by finding nothing. */
export function findAll(text, pattern) {
  const captures = [...text.matchAll(pattern)].map((match) => match[1])
  assert.ok(captures.length > 0, `Nothing matches ${pattern}`)
  return captures
}

export function assertIncludesAll(actualItems, expectedItems, description) {
  const missingItems = expectedItems.filter((item) => !actualItems.includes(item))
  assert.ok(missingItems.length === 0, `Missing from ${description}: ${missingItems.join(', ')}`)
}
