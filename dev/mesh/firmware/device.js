import { Region } from '../protobuf'
import { createAdmin } from './admin'
import { createAirtimeMeter } from './airtimeMeter'
import { getChannelName, getPrimaryChannel, listChannelCiphers } from './channels'
import { getTuning } from './modem'
import { createModules } from './modules'
import { createPhoneApi } from './phoneApi'
import { createReceiver } from './receiver'
import { createSender } from './sender'
import { createTransmitter } from './transmitter'

function createTimerGroup(clock) {
  const timerIds = new Set()

  function cancel(timerId) {
    if (timerIds.delete(timerId)) clock.clearTimeout(timerId)
  }

  return {
    /** Returns a function that cancels the timer. */
    schedule(delayMs, callback) {
      const timerId = clock.setTimeout(() => {
        timerIds.delete(timerId)
        callback()
      }, delayMs)
      timerIds.add(timerId)
      return () => cancel(timerId)
    },
    cancelAll: () => timerIds.forEach(cancel)
  }
}

/**
 * Starts the firmware. The result holds everything that is in RAM, and is discarded at power-off. `board` has what
 * outlives it: `{ node, clock, random, medium, firmware, hardware, faults, log, nodes, settings }` and the callbacks
 * `saveSettings`, `scheduleReboot` and `dropLink`.
 */
export function bootDevice(board) {
  const { clock, hardware, settings } = board
  let clockOffsetMs = null

  const device = {
    ...board,
    timers: createTimerGroup(clock),
    meter: createAirtimeMeter(board),

    /** Returns 0 until the GPS or the phone has set the time. */
    getTimeSeconds() {
      const offsetMs = hardware.hasGps && hardware.position ? 0 : clockOffsetMs
      return offsetMs === null ? 0 : Math.floor((clock.now() + offsetMs) / 1000)
    },
    setTimeSeconds(seconds) {
      clockOffsetMs = seconds * 1000 - clock.now()
    },

    /** Derives the ciphers, the tuning and the position schedule. Call after every change to `settings`. */
    applySettings() {
      const { lora } = settings.config
      const tuning = getTuning(lora, getChannelName(settings, getPrimaryChannel(settings)))
      device.ciphers = listChannelCiphers(settings)
      device.radio = { tuning, receive: lora.region === Region.UNSET ? () => {} : device.receiver.receive }
      device.modules.schedulePositionBroadcast()
    }
  }
  device.transmitter = createTransmitter(device)
  device.sender = createSender(device)
  device.receiver = createReceiver(device)
  device.phoneApi = createPhoneApi(device)
  device.admin = createAdmin(device)
  device.modules = createModules(device)
  device.applySettings()
  return device
}
