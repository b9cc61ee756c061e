import { Mesh } from '@meshtastic/protobufs'

import { BROADCAST_ADDRESS, decodeMessage, PortNum, RoutingError } from '../protobuf'
import { buildHandshake, encodeFromRadio, encodeMyInfo, encodePacket } from './handshake'
import { SendResult, TRANSMIT_QUEUE_LENGTH } from './transmitter'

const MAX_PAYLOAD_BYTE_LENGTH = 233
const RECENT_PACKET_ID_COUNT = 20
const STATUS_QUEUE_LENGTH = 2
const WARNING_QUEUE_LENGTH = 2
const NODE_INFO_HEARTBEAT_NONCE = 1

const RATE_LIMITS_MS = {
  [PortNum.TEXT_MESSAGE_APP]: 2000,
  [PortNum.POSITION_APP]: 10_000,
  [PortNum.WAYPOINT_APP]: 10_000,
  [PortNum.ALERT_APP]: 10_000,
  [PortNum.TELEMETRY_APP]: 10_000,
  [PortNum.TRACEROUTE_APP]: 30_000
}

function pushBounded(queue, item, maxLength) {
  if (queue.push(item) > maxLength) queue.shift()
}

/** The client protocol: handshake, to-phone queues, duplicate ids and rate limits (PhoneAPI.cpp, MeshService.cpp). */
export function createPhoneApi(device) {
  const { clock, firmware, settings, transmitter } = device
  const statusFrames = []
  const warningFrames = []
  const packets = []
  const recentPacketIds = []
  let session = null

  function notify() {
    if (session?.isConfigured) session.onData()
  }

  function queueStatus(meshPacketId, res) {
    const status = { res, meshPacketId, free: transmitter.getFreeCount(), maxlen: TRANSMIT_QUEUE_LENGTH }
    pushBounded(statusFrames, encodeFromRadio('queueStatus', status), STATUS_QUEUE_LENGTH)
    notify()
  }

  function queueWarning(fields) {
    const warning = { ...fields, level: Mesh.LogRecord_Level.WARNING, time: device.getTimeSeconds() }
    pushBounded(warningFrames, encodeFromRadio('clientNotification', warning), WARNING_QUEUE_LENGTH)
    notify()
  }

  /** A full queue drops the new packet, unless it is a text (or, on 2.8, an ACK), which evicts the oldest. */
  function queuePacket(packet) {
    const portnum = packet.data?.portnum
    const canEvict = portnum === PortNum.TEXT_MESSAGE_APP || (firmware.isVersion28 && portnum === PortNum.ROUTING_APP)
    if (packets.length < firmware.toPhoneQueueLength || canEvict) {
      pushBounded(packets, { ...packet, rxTime: device.getTimeSeconds() }, firmware.toPhoneQueueLength)
    }
    notify()
  }

  /** Queues encoded `bytes` ahead of the packets, for the connected phone only. */
  function queueFrame(bytes) {
    session?.frames.push(bytes)
    notify()
  }

  function refuseForRateLimit(packet) {
    queueStatus(packet.id, SendResult.queued)
    const isNakAddressedToPhone =
      packet.data.portnum === PortNum.TEXT_MESSAGE_APP && packet.from === settings.nodeNumber
    if (firmware.reportsEveryRateLimit || isNakAddressedToPhone) {
      device.sender.reportOutcome(packet, RoutingError.RATE_LIMIT_EXCEEDED)
    }
  }

  function handlePacket({ from, to, id, channel, hopLimit, wantAck, priority, payloadVariant }) {
    const data = payloadVariant.value
    if (payloadVariant.case !== 'decoded' || data.payload.length > MAX_PAYLOAD_BYTE_LENGTH) return
    if (recentPacketIds.includes(id)) return
    if (id !== 0) pushBounded(recentPacketIds, id, RECENT_PACKET_ID_COUNT)

    const fields = { from, to, id, channel, hopLimit, wantAck, priority, data }
    const lastSentAt = session.lastSentTimes.get(data.portnum) ?? -Infinity
    if (clock.now() - lastSentAt < (RATE_LIMITS_MS[data.portnum] ?? 0)) return refuseForRateLimit(fields)
    session.lastSentTimes.set(data.portnum, clock.now())

    if (wantAck && hopLimit === 0) fields.hopLimit = settings.config.lora.hopLimit
    const { packet } = device.sender.send(fields)
    if (to === BROADCAST_ADDRESS) device.receiver.rememberTextId(packet)
    if (to === settings.nodeNumber && data.portnum === PortNum.ADMIN_APP) device.admin.handlePacket(packet)
    else if (to === settings.nodeNumber || to === BROADCAST_ADDRESS) device.modules.handlePhonePacket(packet)
  }

  function write(bytes) {
    const { case: variantName, value } = decodeMessage(Mesh.ToRadioSchema, bytes)?.payloadVariant ?? {}
    device.log.writes.push({ at: clock.now(), type: variantName ?? 'malformed', value })
    if (variantName === 'wantConfigId') {
      Object.assign(session, { isConfigured: true, frames: buildHandshake(device, value) })
    } else if (variantName === 'disconnect') {
      open(session.onData)
    } else if (variantName === 'heartbeat') {
      if (value.nonce === NODE_INFO_HEARTBEAT_NONCE) device.modules.broadcastNodeInfo()
      else queueStatus(0, SendResult.queued)
    } else if (variantName === 'packet') {
      handlePacket(value)
    }
  }

  function read() {
    if (!session.isConfigured) return new Uint8Array()
    const frame = session.frames.shift() ?? statusFrames.shift() ?? warningFrames.shift()
    return frame ?? (packets.length > 0 ? encodePacket(packets.shift()) : new Uint8Array())
  }

  function open(onData) {
    session = { onData, isConfigured: false, frames: [], lastSentTimes: new Map() }
  }

  return {
    open,
    close() {
      session = null
    },
    write,
    read,
    queueStatus,
    queueWarning,
    queuePacket,
    queueFrame,
    resendMyInfo: () => queueFrame(encodeMyInfo(device)),
    getQueuedPacketCount: () => packets.length
  }
}
