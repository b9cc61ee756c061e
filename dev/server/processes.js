const { spawn } = require('node:child_process')
const { once } = require('node:events')
const net = require('node:net')
const { setTimeout: sleep } = require('node:timers/promises')

const START_TIMEOUT_MS = 90_000
const STOP_TIMEOUT_MS = 15_000
const MAX_OUTPUT_LENGTH = 100_000

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()
  await new Promise(resolve => server.close(resolve))
  return port
}

/** Resolves to whether a TCP connection to the address succeeds. */
function isPortOpen(port, host = '127.0.0.1') {
  return new Promise(resolve => {
    const socket = net.connect({ port, host })
    socket.once('error', () => resolve(false))
    socket.once('connect', () => {
      socket.destroy()
      resolve(true)
    })
  })
}

/** Starts a child process and keeps the end of its output for error messages. */
function startProcess(command, args, options = {}) {
  const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options })
  let output = ''
  let hasExited = false

  function appendOutput(chunk) {
    output = (output + chunk).slice(-MAX_OUTPUT_LENGTH)
  }
  child.stdout?.on('data', appendOutput)
  child.stderr?.on('data', appendOutput)
  child.on('error', error => appendOutput(error.message))

  function killChild() {
    child.kill('SIGKILL')
  }
  process.once('exit', killChild)

  const exitCode = new Promise(resolve => {
    child.once('close', code => {
      hasExited = true
      process.off('exit', killChild)
      resolve(code)
    })
  })

  /** Sends `signal`, then SIGKILL after a timeout, and waits for the exit. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal)
    const timer = setTimeout(killChild, STOP_TIMEOUT_MS)
    await exitCode
    clearTimeout(timer)
  }

  /** Polls `isReady`; stops the process and throws when it exits or times out first. */
  async function waitUntilReady(isReady) {
    const deadline = performance.now() + START_TIMEOUT_MS
    while (!(await isReady())) {
      if (hasExited || performance.now() > deadline) {
        await stop()
        throw new Error(`${command} did not become ready:\n${output}`)
      }
      await sleep(100)
    }
  }

  return { pid: child.pid, exitCode, stop, waitUntilReady, getOutput: () => output }
}

/** Runs a command to its end and returns its output; throws when it fails. */
async function runCommand(command, args, options) {
  const child = startProcess(command, args, options)
  const exitCode = await child.exitCode
  if (exitCode !== 0) {
    throw new Error(`${[command, ...args].join(' ')} exited with ${exitCode}:\n${child.getOutput()}`)
  }
  return child.getOutput()
}

module.exports = { findFreePort, isPortOpen, runCommand, startProcess }
