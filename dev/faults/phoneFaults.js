import { selectAppStatus } from '../../src/store/app'

import { killAtWrite } from './killAtWrite'

const MAX_WRITE_NUMBER = 8

async function withNetworkMode(mode, { phone, pause }) {
  phone.platform.network.setMode(mode)
  await pause()
  phone.platform.network.setMode('online')
}

async function killAtRandomWrite({ phone, pause, random }, options) {
  const disarm = killAtWrite(phone, 1 + random.nextInteger(MAX_WRITE_NUMBER), options)
  await pause()
  disarm()
  if (!phone.isRunning()) await phone.restart()
}

/** Each fault takes `{ phone, random, pause }` and resolves when the phone is healthy again. */
export const PHONE_FAULTS = {
  droppedSocket: ({ phone }) => phone.platform.network.dropSockets(),
  halfOpenSocket: ({ phone }) => phone.platform.network.halfOpenSockets(),
  offline: (context) => withNetworkMode('offline', context),
  unresponsiveNetwork: (context) => withNetworkMode('unresponsive', context),
  killBeforeWrite: (context) => killAtRandomWrite(context, { isWriteKept: false }),
  killAfterWrite: (context) => killAtRandomWrite(context, { isWriteKept: true }),

  async fullDisk({ phone, pause }) {
    phone.platform.disk.isFull = true
    await pause()
    phone.platform.disk.isFull = false
  },

  async unreadableKeychain({ phone, pause }) {
    phone.platform.secureStorage.setReadable(false)
    await phone.restart()
    await pause()
    phone.platform.secureStorage.setReadable(true)
    await phone.runtime.start()
  }
}

export const isPhoneReady = (phone) => phone.isRunning() && phone.select(selectAppStatus) === 'ready'
