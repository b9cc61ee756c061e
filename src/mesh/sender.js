import { Mesh } from '@meshtastic/protobufs'

import { DEFAULT_HOP_LIMIT } from '../protocol/meshtastic/setup'
import { MINUTE_MS } from '../tools/durations'
import { createMutex } from '../tools/mutex'
import { delay } from '../tools/timer'
import { getAirtimeMs } from './airtime'
import { findSlot } from './channels'
import { createMeshError } from './errors'
import { encodeBroadcast, encodeOwnPosition } from './frames'
import { RESPONSE_TIMEOUT_MS } from './session'

// The firmware's limits of 2 s and 10 s, plus a margin. It drops an early packet and still reports it as queued.
const MIN_INTERVALS_MS = { text: 2200, position: 10_500, private: 0 }

// Above 233 bytes the firmware cannot parse the write and answers nothing.
const MAX_PAYLOAD_BYTE_LENGTH = 231

// Three transmissions, each followed by a wait of twice its airtime and several seconds.
const ACKNOWLEDGEMENT_AIRTIME_FACTOR = 9
const ACKNOWLEDGEMENT_BASE_TIMEOUT_MS = MINUTE_MS

const QUEUE_FULL_CODE = 32
const ERROR_REASONS = {
  [Mesh.Routing_Error.NO_CHANNEL]: 'noChannel',
  [Mesh.Routing_Error.DUTY_CYCLE_LIMIT]: 'dutyCycle',
  [QUEUE_FULL_CODE]: 'queueFull'
}

/** Returns `runExclusive(task)`, which leaves `minIntervalMs` between the end of one task and the start of the next. */
function createPacedQueue(clock, minIntervalMs) {
  const runExclusive = createMutex()
  let lastEndTime = -Infinity
  return (task) =>
    runExclusive(async () => {
      // The upper bound covers a clock that was set back.
      const delayMs = Math.min(minIntervalMs, lastEndTime + minIntervalMs - clock.now())
      if (delayMs > 0) await delay(clock, delayMs)
      try {
        return await task()
      } finally {
        lastEndTime = clock.now()
      }
    })
}

async function writeBroadcast(session, { channel, packetId = session.createPacketId(), hopLimit, ...request }) {
  const { nodeNumber, slots, config } = session.device
  const slot = findSlot(slots, channel)
  if (!slot) throw createMeshError('noChannel', `No slot holds the channel ${channel.name}`)

  const acknowledgementTimeoutMs =
    ACKNOWLEDGEMENT_BASE_TIMEOUT_MS + ACKNOWLEDGEMENT_AIRTIME_FACTOR * getAirtimeMs(config.lora, request.payload.length)
  const queueStatus = session.waitForQueueStatus(packetId)
  const reply = session.waitForReply(packetId, request.wantAck ? acknowledgementTimeoutMs : RESPONSE_TIMEOUT_MS)
  if (request.wantAck) session.trackRetransmissions(slot.index, reply)
  await session.write(
    encodeBroadcast({
      ...request,
      nodeNumber,
      packetId,
      channelIndex: slot.index,
      // The firmware replaces a hop limit of 0 with its own only under `want_ack`.
      hopLimit: hopLimit ?? (config.lora?.hopLimit || DEFAULT_HOP_LIMIT)
    })
  )

  // `reply` is first, so that a NAK which arrived with the queue status overrides it.
  const { failure, errorCode } = await Promise.race([reply, queueStatus])
  if (failure === 'timeout') await session.checkLiveness()
  if (failure) throw createMeshError(failure, `No queue status for packet ${packetId}: ${failure}`)
  if (errorCode !== 0) {
    throw createMeshError(ERROR_REASONS[errorCode] ?? 'refused', `Packet ${packetId} refused with code ${errorCode}`)
  }
  return { packetId, acknowledgement: request.wantAck ? reply.then(isAcknowledgement) : Promise.resolve(false) }
}

const isAcknowledgement = ({ errorCode }) => errorCode === 0

/** Writes packets within the firmware's rate limits. `getConnectedSession` throws when no tracker is connected. */
export function createSender(clock, getConnectedSession) {
  const queues = Object.fromEntries(
    Object.entries(MIN_INTERVALS_MS).map(([port, intervalMs]) => [port, createPacedQueue(clock, intervalMs)])
  )

  async function send({ wantAck = false, priority = 'message', ...request }) {
    const byteLength = request.payload.length
    if (byteLength > MAX_PAYLOAD_BYTE_LENGTH) {
      throw createMeshError('refused', `payload has ${byteLength} bytes; the maximum is ${MAX_PAYLOAD_BYTE_LENGTH}`)
    }
    return queues[request.port](() => writeBroadcast(getConnectedSession(), { ...request, wantAck, priority }))
  }

  function setOwnPosition(position) {
    return queues.position(() => {
      const session = getConnectedSession()
      const { nodeNumber } = session.device
      return session.write(encodeOwnPosition({ nodeNumber, packetId: session.createPacketId(), position }))
    })
  }

  return { send, setOwnPosition }
}
