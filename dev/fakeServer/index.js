import { FakeDatabase } from './database'
import { createFetch } from './httpApi'
import { FakeSocketApi } from './socketApi'

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000
const CLOSE_SERVICE_RESTART = 1012

/**
 * An in-process, in-memory fake of the server API, without rate limits. It does no I/O, and its only
 * timers are those of `clock`: `{ now(), setTimeout(callback, delayMs), clearTimeout(id) }`.
 */
export function createFakeServer({ clock, heartbeatMs = 120_000 }) {
  const statsEvents = []
  const database = new FakeDatabase(clock)
  const socketApi = new FakeSocketApi({ clock, database, heartbeatMs })

  return {
    fetch: createFetch({ database, socketApi, statsEvents }),
    openSocket: (_url, headers) => socketApi.openSocket(headers),

    /** Returns the retained `message` and `receipt` events of a group, in sequence order. */
    listEvents: (groupId) => [...database.getLog(groupId).events],
    listDeviceIds: () => [...database.secretsByDeviceId.keys()],
    listStatsEvents: () => [...statsEvents],
    countSockets: () => socketApi.connections.size,

    /** Runs the retention job: deletes the events stored before `cutoffMs`. */
    expireEvents: (cutoffMs = clock.now() - RETENTION_MS) => database.expireEvents(cutoffMs),
    forgetDevices: () => database.secretsByDeviceId.clear(),

    /** Acts as a server restart; no timer remains afterwards. */
    closeSockets: (code = CLOSE_SERVICE_RESTART) => socketApi.closeSockets(code),

    takeSnapshot: () => database.takeSnapshot(),

    /** Acts as a database restore: restarts the server on the snapshot's devices and logs. */
    restoreSnapshot(snapshot, { rotateEpochs = true } = {}) {
      socketApi.closeSockets(CLOSE_SERVICE_RESTART)
      database.restoreSnapshot(snapshot, rotateEpochs)
    }
  }
}
