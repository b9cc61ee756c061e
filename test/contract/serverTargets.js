import WebSocket from 'ws'

import { createFakeServer } from '../../dev/fakeServer'
import { queryDatabase, startServer } from '../../dev/server'

async function startFakeTarget({ heartbeatMs }) {
  const server = createFakeServer({ clock: { now: Date.now, setTimeout, clearTimeout }, heartbeatMs })
  return {
    origin: 'https://fake.invalid',
    fetch: server.fetch,
    openSocket: server.openSocket,
    expireAllEvents: async () => server.expireEvents(Infinity),
    rotateEpochs: async () => server.restoreSnapshot(server.takeSnapshot()),
    stop: async () => server.closeSockets()
  }
}

async function startRealTarget({ heartbeatMs }) {
  const server = await startServer({ env: { SOCKET_HEARTBEAT_SECONDS: String(heartbeatMs / 1000) } })
  return {
    origin: server.origin,
    fetch,
    openSocket: (url, headers) => new WebSocket(url, { headers }),
    async expireAllEvents() {
      for (const table of ['relay_message', 'relay_receipt']) {
        await queryDatabase(server.databaseUrl, `UPDATE ${table} SET stored_at = stored_at - interval '31 days'`)
      }
      await server.runManageCommand('expire_events')
    },
    rotateEpochs: () => server.runManageCommand('rotate_log_epochs'),
    stop: server.stop
  }
}

/** Declares the same tests for the fake and the real server; `target` is filled before they run. */
export function describeBothServers(title, declareTests, { heartbeatMs = 120_000 } = {}) {
  describe.each([
    ['fake', startFakeTarget],
    ['real', startRealTarget]
  ])(`${title} (%s server)`, (_name, startTarget) => {
    const target = {}
    beforeAll(async () => {
      Object.assign(target, await startTarget({ heartbeatMs }))
    })
    afterAll(() => target.stop?.())
    declareTests(target)
  })
}
