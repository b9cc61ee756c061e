import { Mesh } from '@meshtastic/protobufs'

import { BROADCAST_ADDRESS, encodeMessage, PortNum, Priority, RoutingError } from '../protobuf'
import { encodeFrame } from './frames'
import { getAirtimeMs, getDutyCyclePercent } from './modem'
import { SendResult } from './transmitter'

const BROADCAST_ATTEMPT_COUNT = 3
const DUTY_CYCLE_WAIT_MINUTES = 12

function getPriority({ priority, wantAck, data }) {
  if (priority) return priority
  if (data.portnum === PortNum.ROUTING_APP) return Priority.ACK
  if (data.portnum === PortNum.TEXT_MESSAGE_APP || data.portnum === PortNum.ADMIN_APP) return Priority.HIGH
  if (data.requestId) return Priority.RESPONSE
  return wantAck || data.wantResponse ? Priority.RELIABLE : Priority.DEFAULT
}

export function buildRoutingData(requestId, errorReason) {
  const payload = encodeMessage(Mesh.RoutingSchema, { variant: { case: 'errorReason', value: errorReason } })
  return { portnum: PortNum.ROUTING_APP, payload, requestId }
}

/** The sending half of the router: duty cycle, retransmission, ACKs and NAKs (Router.cpp, ReliableRouter.cpp). */
export function createSender(device) {
  const { clock, firmware, random, faults, meter, timers, settings, transmitter } = device
  const retransmissions = new Map()

  /** Ends the retransmission of `request` and gives the phone a local ACK or NAK for it. */
  function reportOutcome(request, errorReason, relayerFields) {
    retransmissions.delete(request.id)
    const { nodeNumber } = settings
    const data = buildRoutingData(request.id, errorReason)
    const header = { from: nodeNumber, to: nodeNumber, id: random.nextId(), channel: request.channel }
    device.phoneApi.queuePacket({ ...header, ...relayerFields, priority: Priority.ACK, data })
  }

  /** Queues an own or a relayed frame. Returns a `SendResult`, or `DUTY_CYCLE_LIMIT`. */
  function queueFrame(entry) {
    if (faults.isDutyCycleExceeded || meter.getTransmitPercent() > getDutyCyclePercent(settings.config.lora)) {
      const message = `Duty cycle limit exceeded. You can send again in ${DUTY_CYCLE_WAIT_MINUTES} mins`
      device.phoneApi.queueWarning({ replyId: entry.frame.id, message })
      return RoutingError.DUTY_CYCLE_LIMIT
    }
    return transmitter.enqueue(entry)
  }

  function queueOwnFrame(packet, frame) {
    const result = queueFrame({ frame, priority: getPriority(packet) })
    if (result === RoutingError.DUTY_CYCLE_LIMIT) reportOutcome(packet, result)
    return result
  }

  function scheduleRetransmission(record) {
    timers.schedule(record.dueAt - clock.now(), () => {
      if (retransmissions.get(record.packet.id) !== record) return
      if (record.dueAt > clock.now()) return scheduleRetransmission(record)
      if (record.remainingCount === 0) return reportOutcome(record.packet, RoutingError.MAX_RETRANSMIT)
      record.remainingCount -= 1
      record.dueAt = clock.now() + transmitter.getRetryDelayMs(record.frame)
      scheduleRetransmission(record)
      queueOwnFrame(record.packet, record.frame)
    })
  }

  /** No ACK can arrive while the radio is busy with another frame, so its `airtimeMs` extends every retry timer. */
  function postponeRetransmissions(airtimeMs) {
    for (const record of retransmissions.values()) record.dueAt += airtimeMs
  }

  function routePacket(packet) {
    if (packet.to === settings.nodeNumber) return SendResult.queued
    const { frame, error } = encodeFrame(device, packet)
    if (error) {
      reportOutcome({ id: packet.id, channel: 0 }, error)
      return error
    }
    postponeRetransmissions(getAirtimeMs(settings.config.lora, frame.byteLength))
    if (packet.wantAck) {
      const attemptCount = packet.to === BROADCAST_ADDRESS ? BROADCAST_ATTEMPT_COUNT : firmware.directAttemptCount
      const dueAt = clock.now() + transmitter.getRetryDelayMs(frame)
      const record = { packet, frame, dueAt, remainingCount: attemptCount - 1 }
      retransmissions.set(packet.id, record)
      scheduleRetransmission(record)
    }
    return queueOwnFrame(packet, frame)
  }

  /** Sends a packet of this node and reports a QueueStatus for it, also when the phone did not ask for the packet. */
  function send(fields) {
    const defaults = { to: BROADCAST_ADDRESS, channel: 0, hopLimit: settings.config.lora.hopLimit }
    const packet = { ...defaults, ...fields, from: settings.nodeNumber, id: fields.id || random.nextId() }
    const result = routePacket(packet)
    device.phoneApi.queueStatus(packet.id, result)
    return { packet, isQueued: result === SendResult.queued }
  }

  /** An overheard relay of an own frame is the implicit ACK, whoever the relayer is. */
  function handleOwnFrame(frame, signal) {
    const record = retransmissions.get(frame.id)
    if (!record) return
    transmitter.cancel(frame)
    reportOutcome(record.packet, RoutingError.NONE, firmware.isVersion28 ? { signal, relayNode: frame.relayNode } : {})
  }

  return {
    send,
    queueFrame,
    reportOutcome,
    handleOwnFrame,
    postponeRetransmissions,
    stopRetransmission: (packetId) => retransmissions.delete(packetId)
  }
}
