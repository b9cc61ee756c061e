// Builds the Android and iOS release bundles into build/bundle, proves that they hold no development
// code, and compiles them to Hermes bytecode as the native builds do.
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { REACT_NATIVE_CLI, resolvePath, ROOT_DIRECTORY } from './native/project.mjs'

const OUTPUT_DIRECTORY = resolvePath('build/bundle')
const HERMESC_PATHS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }
const DEVELOPMENT_SOURCE =
  /^(dev|test)\/|\.spec\.jsx?$|^node_modules\/(react-native-web|react-dom|sql\.js|@noble\/ciphers)\//
const LISTED_PACKAGE_COUNT = 15

const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`

function runCommand(command, args) {
  execFileSync(command, args, { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] })
}

function findHermesc() {
  const requireFromReactNative = createRequire(resolvePath('node_modules/react-native/package.json'))
  const packageDirectory = path.dirname(requireFromReactNative.resolve('hermes-compiler/package.json'))
  return path.join(packageDirectory, 'hermesc', HERMESC_PATHS[process.platform])
}

/** `{ file, length }` for every module in the bundle, with `file` relative to the project. */
function readSources(sourceMapPath) {
  const { sources, sourcesContent } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'))
  return sources.map((source, index) => ({
    file: path.relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, source)).replaceAll(path.sep, '/'),
    length: sourcesContent[index].length
  }))
}

function assertNoDevelopmentCode(platform, sources) {
  const files = sources.map(({ file }) => file)
  // Guards the check below against a change in the source map's path format.
  if (!files.includes('src/runtime.js')) throw new Error(`The ${platform} source map does not list src/runtime.js`)

  const developmentFiles = files.filter((file) => DEVELOPMENT_SOURCE.test(file))
  if (developmentFiles.length > 0) {
    throw new Error(`The ${platform} bundle contains development code:\n${developmentFiles.join('\n')}`)
  }
}

function printLargestPackages(sources) {
  const lengths = new Map()
  for (const { file, length } of sources) {
    const name = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? '(the app)'
    lengths.set(name, (lengths.get(name) ?? 0) + length)
  }
  const largest = [...lengths].sort(([, first], [, second]) => second - first).slice(0, LISTED_PACKAGE_COUNT)
  for (const [name, length] of largest) console.log(`  ${formatMegabytes(length)} of source  ${name}`)
}

function buildPlatform(platform, options) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`)
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`)

  runCommand(process.execPath, [
    ...[REACT_NATIVE_CLI, 'bundle', '--entry-file', 'index.js', '--platform', platform],
    // As in the native builds. Metro's cache does not notice a change to babel.config.js.
    ...['--dev', 'false', '--minify', 'false', '--reset-cache'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ...['--assets-dest', path.join(OUTPUT_DIRECTORY, platform)],
    ...(options['max-workers'] ? ['--max-workers', options['max-workers']] : [])
  ])
  const sources = readSources(`${bundlePath}.map`)
  assertNoDevelopmentCode(platform, sources)

  // With a source map, as in Gradle's build, the debug information stays out of the bytecode.
  runCommand(findHermesc(), ['-O', '-w', '-output-source-map', '-emit-binary', '-out', bytecodePath, bundlePath])
  const bytecodeSize = formatMegabytes(fs.statSync(bytecodePath).size)
  console.log(`${platform}: ${bytecodeSize} of bytecode from ${sources.length} modules, none from dev/ or test/`)
  if (options.packages) printLargestPackages(sources)
}

const { values: options } = parseArgs({
  options: { packages: { type: 'boolean' }, 'max-workers': { type: 'string' } }
})
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const platform of ['android', 'ios']) buildPlatform(platform, options)
