// Starts the server, the browser gateway and Metro; with REDIS_URL, also the Celery worker.
import { fileURLToPath } from 'node:url'

import { startBrowserGateway } from '../server/browserGateway.js'
import { createDatabaseIfMissing, getDatabaseUrl } from '../server/database.js'
import { getPythonOptions, getPythonPath, runManageCommand } from '../server/django.js'
import { isPortOpen, startProcess } from '../server/processes.js'

const SERVER_PORT = 8000
const GATEWAY_PORT = 8001
const METRO_PORT = 8081
// A physical iPhone needs the computer's LAN address here; Android uses `adb reverse`.
const SERVER_HOST = process.env.SERVER_HOST || '127.0.0.1'
const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))
const REACT_NATIVE_CLI = fileURLToPath(new URL('../../node_modules/react-native/cli.js', import.meta.url))

const databaseUrl = getDatabaseUrl()
const redisUrl = process.env.REDIS_URL
const serverEnv = { DJANGO_SETTINGS_MODULE: 'cordata.settings.development', DATABASE_URL: databaseUrl }
const services = []
let isStopping = false

async function checkPrerequisites() {
  getPythonPath()

  for (const port of [SERVER_PORT, GATEWAY_PORT, METRO_PORT]) {
    if (await isPortOpen(port)) throw new Error(`Port ${port} is in use. Stop the program that listens on it.`)
  }

  if (redisUrl) {
    const { hostname, port } = new URL(redisUrl)
    if (!(await isPortOpen(Number(port || 6379), hostname))) {
      throw new Error(`Redis is not running at ${hostname}:${port || 6379}. Start it, or unset REDIS_URL.`)
    }
  }

  await createDatabaseIfMissing(databaseUrl).catch((error) => {
    const { host } = new URL(databaseUrl)
    const cause = error.message || error.code
    throw new Error(`PostgreSQL at ${host} is not usable (${cause}). Start it, or set DATABASE_URL.`)
  })
}

function startService(name, command, args, options) {
  const service = startProcess(command, args, { ...options, stdio: ['ignore', 'inherit', 'inherit'] })
  services.push(service)
  service.exitCode.then((exitCode) => stopServices(`${name} exited with code ${exitCode}.`))
  return service
}

function startPythonService(name, args) {
  return startService(name, getPythonPath(), args, getPythonOptions(serverEnv))
}

async function stopServices(errorMessage) {
  if (isStopping) return
  isStopping = true
  if (errorMessage) console.error(errorMessage)
  await Promise.all(services.map((service) => service.stop()))
  process.exit(errorMessage ? 1 : 0)
}

async function startServices() {
  await checkPrerequisites()
  await runManageCommand(['migrate'], serverEnv)

  const serverHost = SERVER_HOST === '0.0.0.0' ? '127.0.0.1' : SERVER_HOST
  const serveArguments = ['serve', '--reload', '--host', SERVER_HOST, '--port', String(SERVER_PORT)]
  const server = startPythonService('The server', ['manage.py', ...serveArguments])
  const metroArguments = ['start', '--no-interactive', '--port', String(METRO_PORT)]
  const metro = startService('Metro', process.execPath, [REACT_NATIVE_CLI, ...metroArguments], { cwd: ROOT_DIRECTORY })
  if (redisUrl) {
    const workerArguments = ['worker', '--beat', '--pool', 'solo']
    startPythonService('The Celery worker', ['-m', 'celery', '--app', 'cordata', '--quiet', ...workerArguments])
  }
  services.push(await startBrowserGateway({ serverOrigin: `http://${serverHost}:${SERVER_PORT}`, port: GATEWAY_PORT }))

  await server.waitUntilReady(() => isPortOpen(SERVER_PORT, serverHost))
  await metro.waitUntilReady(() => isPortOpen(METRO_PORT, 'localhost'))
  console.log(`
  Preview  http://localhost:${METRO_PORT}/preview
  Server   http://localhost:${SERVER_PORT}
  Metro    http://localhost:${METRO_PORT}

  Press Ctrl-C to stop.
`)
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopServices())
}
await startServices().catch((error) => stopServices(error.message))
