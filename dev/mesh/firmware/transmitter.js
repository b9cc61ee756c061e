import { Config } from '@meshtastic/protobufs'

import { Region } from '../protobuf'
import { getAirtimeMs, getDetectionMs, getSlotMs } from './modem'

export const TRANSMIT_QUEUE_LENGTH = 16
export const SendResult = { queued: 0, queueFull: 32, transmitDisabled: 34 }

const MIN_WINDOW_EXPONENT = 3
const MAX_WINDOW_EXPONENT = 8
const RETRY_SLOT_COUNT = 48
const RETRY_PROCESSING_MS = 4500

const scaleWindowExponent = (fraction) =>
  MIN_WINDOW_EXPONENT + Math.floor((MAX_WINDOW_EXPONENT - MIN_WINDOW_EXPONENT) * fraction)

/** At equal priority a relay precedes an own packet. */
const isAhead = (entry, other) =>
  entry.priority === other.priority ? entry.signal && !other.signal : entry.priority > other.priority

/** The priority queue and the contention window in front of the radio (RadioLibInterface.cpp, MeshPacketQueue.cpp). */
export function createTransmitter(device) {
  const { firmware, random, medium, meter, timers, settings } = device
  const queue = []
  let cancelDelay = null
  let isSending = false

  const getOwnWindowSlotCount = () => 2 ** scaleWindowExponent(meter.getChannelPercent() / 100)

  function drawSlotCount({ signal }) {
    if (!signal) return random.nextInteger(getOwnWindowSlotCount())
    const exponent = scaleWindowExponent((signal.snr + 20) / 30)
    if (settings.config.device.role === Config.Config_DeviceConfig_Role.ROUTER) return random.nextInteger(2 * exponent)
    return 2 * MAX_WINDOW_EXPONENT + random.nextInteger(2 ** exponent)
  }

  function restartDelay(busyMs = 0) {
    cancelDelay?.()
    cancelDelay = null
    if (isSending || queue.length === 0) return
    const delayMs = busyMs + drawSlotCount(queue[0]) * getSlotMs(settings.config.lora, firmware)
    cancelDelay = timers.schedule(delayMs, transmitNext)
  }

  function transmitNext() {
    const busyMs = medium.getBusyMs(device.node)
    if (busyMs > 0 || queue.length === 0) return restartDelay(busyMs)
    const { frame } = queue.shift()
    const { lora } = settings.config
    const airtimeMs = getAirtimeMs(lora, frame.byteLength)
    isSending = true
    meter.recordTransmission(airtimeMs)
    medium.transmit(device.node, frame, { airtimeMs, detectionMs: getDetectionMs(lora) })
    timers.schedule(airtimeMs, () => {
      isSending = false
      restartDelay()
    })
  }

  /** `entry` is `{ frame, priority, signal }`; only a relay has a `signal`. Returns a `SendResult`. */
  function enqueue(entry) {
    const { region, txEnabled } = settings.config.lora
    if (region === Region.UNSET || !txEnabled) return SendResult.transmitDisabled
    if (queue.length === TRANSMIT_QUEUE_LENGTH) {
      if (queue.at(-1).priority >= entry.priority) return SendResult.queueFull
      queue.pop()
    }
    const index = queue.findIndex((other) => isAhead(entry, other))
    queue.splice(index === -1 ? queue.length : index, 0, entry)
    if (!cancelDelay) restartDelay()
    return SendResult.queued
  }

  const findIndex = ({ from, id }) => queue.findIndex(({ frame }) => frame.from === from && frame.id === id)

  return {
    enqueue,
    restartDelay,
    findQueuedFrame: (frame) => queue[findIndex(frame)]?.frame,
    cancel(frame) {
      const index = findIndex(frame)
      if (index !== -1) queue.splice(index, 1)
    },
    getFreeCount: () => TRANSMIT_QUEUE_LENGTH - queue.length,
    getRetryDelayMs(frame) {
      const { lora } = settings.config
      const contentionMs = (getOwnWindowSlotCount() + RETRY_SLOT_COUNT) * getSlotMs(lora, firmware)
      return 2 * getAirtimeMs(lora, frame.byteLength) + contentionMs + RETRY_PROCESSING_MS
    }
  }
}
