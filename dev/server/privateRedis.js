const os = require('node:os')

const { findFreePort, isPortOpen, startProcess } = require('./processes')

/** Starts a Redis server without persistence on a free loopback port. */
async function startPrivateRedis() {
  const port = await findFreePort()
  let child

  async function start() {
    const args = ['--bind', '127.0.0.1', '--port', String(port), '--save', '', '--appendonly', 'no']
    child = startProcess('redis-server', args, { cwd: os.tmpdir() })
    await child.waitUntilReady(() => isPortOpen(port))
  }

  await start()
  return {
    url: `redis://127.0.0.1:${port}/0`,
    stop: () => child.stop(),
    kill: () => child.stop('SIGKILL'),
    restart: () => child.stop().then(start),
    getProcessId: () => child.pid
  }
}

module.exports = { startPrivateRedis }
