// Metro and Chromium, for the screenshots and the browser tests.
const fs = require('node:fs')
const path = require('node:path')

const { chromium } = require('playwright-core')

const { findFreePort, isPortOpen, startProcess } = require('../server/processes')

const ROOT_DIRECTORY = path.join(__dirname, '../..')
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

const PHONE_TEXT_RENDERING = ['--disable-lcd-text', '--font-render-hinting=none']

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => fs.existsSync(candidate))
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return executablePath
}

function launchChromium() {
  return chromium.launch({ executablePath: findChromium(), args: PHONE_TEXT_RENDERING })
}

/** Starts Metro on a free port, or reuses the one at METRO_URL. */
async function startMetro() {
  if (process.env.METRO_URL) return { origin: process.env.METRO_URL, stop: async () => {} }

  const port = await findFreePort()
  const metroArguments = ['node_modules/metro/src/cli.js', 'serve', '--host', '127.0.0.1', '--port', String(port)]
  // Under Jest, NODE_ENV is 'test', which changes Babel's output.
  const metro = startProcess(process.execPath, metroArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'development' }
  })
  await metro.waitUntilReady(() => isPortOpen(port))
  return { origin: `http://127.0.0.1:${port}`, stop: metro.stop }
}

/** Resolves with the development bundle of `entryPath`, or rejects with Metro's error message. */
async function buildBundle(metroOrigin, entryPath) {
  const response = await fetch(`${metroOrigin}/${entryPath}.bundle?platform=web&dev=true`)
  if (!response.ok) throw new Error(`Metro could not bundle ${entryPath}: ${(await response.json()).message}`)
  return response.text()
}

module.exports = { buildBundle, launchChromium, startMetro }
