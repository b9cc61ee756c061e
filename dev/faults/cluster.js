import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'

import { createNodeTransport } from '../nodeTransport'
import { runCommand, startPrivatePostgres, startPrivateRedis, startServer } from '../server'

/**
 * Two real server processes on a private PostgreSQL and a private Redis, all on loopback. Returns the `transport`
 * for `createWorld`, the `faults` for `runScenario`, the count of each HTTP status answered, and `stop`.
 */
export async function startCluster() {
  const stopFunctions = []

  async function stop() {
    for (const stopService of stopFunctions.splice(0).reverse()) await stopService()
  }

  async function register(starting) {
    const service = await starting
    stopFunctions.push(service.stop)
    return service
  }

  try {
    const postgres = await register(startPrivatePostgres())
    const redis = await register(startPrivateRedis())
    const first = await register(startServer({ postgresUrl: postgres.url, redisUrl: redis.url }))
    const second = await register(startServer({ databaseUrl: first.databaseUrl, redisUrl: redis.url }))
    const servers = [first, second]
    return { ...createLoadBalancer(servers), faults: createFaults({ servers, postgres, redis }), stop }
  } catch (error) {
    await stop()
    throw error
  }
}

/** Sends each request and socket to the next server in turn, with no health check, so phones also meet a dead one. */
function createLoadBalancer(servers) {
  const transport = createNodeTransport(servers[0].origin)
  const statusCounts = {}
  let connectionCount = 0

  const routeUrl = (url) => url.replace(`:${servers[0].port}/`, `:${servers[connectionCount++ % servers.length].port}/`)

  async function fetch(request) {
    const { method, headers, signal } = request
    const body = request.body && (await request.text())
    const response = await transport.fetch(new Request(routeUrl(request.url), { method, headers, signal, body }))
    statusCounts[response.status] = (statusCounts[response.status] ?? 0) + 1
    return response
  }

  return {
    transport: { ...transport, fetch, openSocket: (url, headers) => transport.openSocket(routeUrl(url), headers) },
    statusCounts
  }
}

function createFaults({ servers, postgres, redis }) {
  const callOnEach = (services, method) => Promise.all(services.map((service) => service[method]()))

  // Each fault waits first, so that it interrupts phones that have reconnected since the previous one.
  async function crash(services, pause) {
    await pause()
    await callOnEach(services, 'kill')
    await pause()
    await callOnEach(services, 'restart')
  }

  async function restoreDatabase({ pause }) {
    const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'cordata-backup-'))
    const backupPath = path.join(directory, 'backup.dump')
    const databaseArguments = ['--dbname', servers[0].databaseUrl]
    try {
      await runCommand('pg_dump', [...databaseArguments, '--format=custom', '--file', backupPath])
      await pause()
      await pause()
      await callOnEach(servers, 'kill')
      await runCommand('pg_restore', [...databaseArguments, '--clean', backupPath])
      await servers[0].runManageCommand('rotate_log_epochs')
      await callOnEach(servers, 'restart')
    } finally {
      await fs.rm(directory, { recursive: true })
    }
  }

  return {
    serverKill: ({ random, pause }) => crash([servers[random.nextInteger(servers.length)]], pause),
    redisKill: ({ pause }) => crash([redis], pause),
    postgresCrash: ({ pause }) => crash([postgres], pause),
    bothServersKill: ({ pause }) => crash(servers, pause),
    postgresRestart: ({ pause }) => pause().then(postgres.restart),
    databaseRestore: restoreDatabase
  }
}
