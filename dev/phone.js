import { createRuntime } from '../src/runtime'
import { readMessages } from '../src/store/db/messages'
import { createAppProcess } from './fakes/appProcess'
import { createFakePlatform } from './fakes'

/**
 * A whole app runtime on fakes. `platform` holds the fakes and their controls, and outlives restarts;
 * `runtime` is replaced by each one. `options` are those of `createFakePlatform`, plus `adapters` to use instead.
 */
export function createPhone({ clock, adapters, ...options }) {
  let clockOffsetMs = 0
  let appProcess = null
  const phoneClock = { ...clock, now: () => clock.now() + clockOffsetMs }

  const phone = {
    platform: Object.assign(createFakePlatform({ clock: phoneClock, ...options }), adapters),
    runtime: null,
    dispatch: (action) => phone.runtime.store.dispatch(action),
    select: (selector, ...args) => selector(phone.runtime.store.getState(), ...args),
    setInternet: (hasInternet) => phone.platform.network.setMode(hasInternet ? 'online' : 'offline'),
    setClockOffset: (offsetMs) => (clockOffsetMs = offsetMs),
    isRunning: () => appProcess !== null,

    kill() {
      appProcess?.kill()
      appProcess = null
    },
    /** Kills the app if it runs, and starts it on the stored data. */
    async restart() {
      phone.kill()
      appProcess = createAppProcess(phone.platform)
      phone.runtime = createRuntime(appProcess.platform)
      await phone.runtime.start()
    },

    /** Reads the running app's database, after the transactions that have begun. */
    query: (sql, params) => phone.dispatch((dispatch, getState, { database }) => database.query(sql, params)),
    /** Every stored message of the group in arrival order, with each SOS repeat. */
    readMessages: (groupId) => readMessages(phone.query, 'group_id = ?', [groupId]),
    readBodies: async (groupId) => (await phone.readMessages(groupId)).map(({ body }) => body)
  }
  return phone
}
