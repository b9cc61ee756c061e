const { randomBytes } = require('node:crypto')
const fs = require('node:fs')
const path = require('node:path')

const { createScratchDatabase, dropDatabase } = require('./database')
const { findFreePort, isPortOpen, runCommand, startProcess } = require('./processes')

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server')

/** The interpreter of the virtualenv that Poetry creates in server/. */
function getPythonPath() {
  const relativePath = process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python'
  const pythonPath = path.join(SERVER_DIRECTORY, relativePath)
  if (!fs.existsSync(pythonPath)) {
    throw new Error("The server's packages are missing. Run: poetry -C server install")
  }
  return pythonPath
}

function getPythonOptions(env) {
  return { cwd: SERVER_DIRECTORY, env: { ...process.env, PYTHONUNBUFFERED: '1', ...env } }
}

/** Runs `manage.py` with `args` and returns its output. */
function runManageCommand(args, env) {
  return runCommand(getPythonPath(), ['manage.py', ...args], getPythonOptions(env))
}

/** The production settings, for plain HTTP on loopback. */
function buildProductionEnvironment(databaseUrl, redisUrl) {
  return {
    DJANGO_SETTINGS_MODULE: 'cordata.settings.production',
    SECRET_KEY: randomBytes(48).toString('base64url'),
    ALLOWED_HOSTS: '127.0.0.1,localhost',
    REQUIRE_HTTPS: 'false',
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl
  }
}

/**
 * Runs the real server with its production settings on a loopback port.
 *
 * Without `databaseUrl` it creates a scratch database on the PostgreSQL server at `postgresUrl`,
 * and `stop` drops it. `pythonArguments(port)` replaces the command that serves.
 */
async function startServer({
  port,
  databaseUrl,
  postgresUrl,
  redisUrl = process.env.REDIS_URL || 'redis://127.0.0.1:6379/0',
  env = {},
  pythonArguments = serverPort => ['manage.py', 'serve', '--port', String(serverPort)]
} = {}) {
  const pythonPath = getPythonPath()
  const isScratchDatabase = !databaseUrl
  databaseUrl ??= await createScratchDatabase(postgresUrl)
  const serverEnv = { ...buildProductionEnvironment(databaseUrl, redisUrl), ...env }
  let child = null

  async function start() {
    child = startProcess(pythonPath, pythonArguments(port), getPythonOptions(serverEnv))
    await child.waitUntilReady(() => isPortOpen(port))
  }

  async function stop() {
    await child?.stop()
    if (isScratchDatabase) await dropDatabase(databaseUrl)
  }

  try {
    await runManageCommand(['migrate', '--skip-checks'], serverEnv)
    port ??= await findFreePort()
    await start()
  } catch (error) {
    await stop()
    throw error
  }

  return {
    origin: `http://127.0.0.1:${port}`,
    port,
    databaseUrl,
    redisUrl,
    stop,
    /** Ends the process with SIGKILL and keeps the database. */
    kill: () => child.stop('SIGKILL'),
    /** Starts a new process on the same port and database; stops the current one if it still runs. */
    restart: () => child.stop().then(start),
    runManageCommand: (...args) => runManageCommand(args, serverEnv),
    getProcessId: () => child.pid,
    getOutput: () => child.getOutput()
  }
}

module.exports = { getPythonOptions, getPythonPath, runManageCommand, SERVER_DIRECTORY, startServer }
