const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const os = require('node:os')
const path = require('node:path')

const { queryDatabase } = require('./database')
const { findFreePort, runCommand, startProcess } = require('./processes')

const DEBIAN_INSTALL_DIRECTORY = '/usr/lib/postgresql'
const FAST_SHUTDOWN_SIGNAL = 'SIGINT'
const IMMEDIATE_SHUTDOWN_SIGNAL = 'SIGQUIT'

/** Returns the path of a PostgreSQL program. Debian keeps the server's programs off PATH. */
function findPostgresProgram(name) {
  const debianVersions = fs.existsSync(DEBIAN_INSTALL_DIRECTORY) ? fs.readdirSync(DEBIAN_INSTALL_DIRECTORY) : []
  const directories = [
    ...process.env.PATH.split(path.delimiter),
    ...debianVersions.sort((a, b) => b - a).map(version => path.join(DEBIAN_INSTALL_DIRECTORY, version, 'bin'))
  ]
  const directory = directories.find(candidate => fs.existsSync(path.join(candidate, 'initdb')))
  if (!directory) throw new Error("PostgreSQL's initdb is not on PATH.")
  return path.join(path.dirname(fs.realpathSync(path.join(directory, 'initdb'))), name)
}

// PostgreSQL refuses to run as root.
function getUnprivilegedUser() {
  if (process.getuid?.() !== 0) return null
  const [uid, gid] = ['-u', '-g'].map(flag => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' })))
  return { uid, gid }
}

/** Starts a PostgreSQL server with default durability in a temporary directory, on a free loopback port. */
async function startPrivatePostgres() {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cordata-postgres-'))
  const user = getUnprivilegedUser()
  if (user) fs.chownSync(dataDirectory, user.uid, user.gid)
  const options = { cwd: dataDirectory, ...user }

  const initArguments = ['--auth=trust', '--username=cordata', '--encoding=UTF8', '--no-locale', '--no-sync']
  await runCommand(findPostgresProgram('initdb'), [...initArguments, dataDirectory], options)

  const port = await findFreePort()
  const url = `postgres://cordata@127.0.0.1:${port}/postgres`
  let child

  async function start() {
    const args = ['-D', dataDirectory, '-h', '127.0.0.1', '-p', String(port), '-k', '']
    child = startProcess(findPostgresProgram('postgres'), args, options)
    await child.waitUntilReady(() => queryDatabase(url, 'SELECT 1').catch(() => false))
  }

  await start()
  return {
    url,
    /** Shuts the server down and deletes its data. */
    async stop() {
      await child.stop(FAST_SHUTDOWN_SIGNAL)
      fs.rmSync(dataDirectory, { recursive: true, force: true })
    },
    /** Ends every server process without a checkpoint; `restart` then runs crash recovery. */
    kill: () => child.stop(IMMEDIATE_SHUTDOWN_SIGNAL),
    restart: () => child.stop(FAST_SHUTDOWN_SIGNAL).then(start),
    getProcessId: () => child.pid,
    getOutput: () => child.getOutput()
  }
}

module.exports = { findPostgresProgram, startPrivatePostgres }
