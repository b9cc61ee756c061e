import { Portnums } from '@meshtastic/protobufs'

import { SECOND_MS } from '../tools/durations'
import { createMutex } from '../tools/mutex'
import { getRandomUint32 } from '../tools/random'
import { delay } from '../tools/timer'
import { applyDeviceFrame, createDevice } from './device'
import { createMeshError } from './errors'
import { createFramePipe } from './framePipe'
import { decodeFrame, encodeConfigRequest, encodeHeartbeat } from './frames'
import { toPacketEvent } from './packets'
import { createResponseTable } from './responseTable'

const { PortNum } = Portnums

export const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS

const HANDSHAKE_TIMEOUT_MS = 90 * SECOND_MS
const HANDSHAKE_POLL_INTERVAL_MS = 250
const CONFIG_ONLY_NONCE = 69420
// Keeps a random nonce away from the firmware's special values, 69420 and 69421.
const MIN_RANDOM_NONCE = 2 ** 31
const HEARTBEAT_PACKET_ID = 0
// Nonce 1 would make the tracker broadcast its NodeInfo.
const FIRST_HEARTBEAT_NONCE = 2

/** One BLE connection to a tracker, from the connect attempt until it closes. A session is never reopened. */
export function createSession({ ble, clock, crypto }, { bleId, nodeDirectory, onChange, onPacket, onDiagnostic }) {
  const device = createDevice()
  const { waitForResponse, resolveResponse, close: closeResponses } = createResponseTable(clock)
  const retransmissionsBySlot = new Map()
  const runLivenessCheck = createMutex()
  let heartbeatNonce = FIRST_HEARTBEAT_NONCE
  let status = 'connecting'
  let pipe = null
  let handshakeNonce = null
  let disconnection = null

  function setStatus(newStatus) {
    status = newStatus
    onChange()
  }

  function close(error) {
    if (status === 'disconnected') return disconnection
    disconnection = ble.disconnect(bleId)
    pipe?.close()
    closeResponses()
    if (error) onDiagnostic({ type: 'connectionError', message: error.message })
    setStatus('disconnected')
    return disconnection
  }

  function handleResponse({ value: packet, data, content }) {
    const isRouting = data.portnum === PortNum.ROUTING_APP
    const errorCode = isRouting && content.variant.case === 'errorReason' ? content.variant.value : 0
    if (isRouting) onDiagnostic({ type: 'routing', from: packet.from, packetId: data.requestId, errorCode })
    resolveResponse(`reply:${data.requestId}`, { errorCode, adminResponse: isRouting ? null : content.payloadVariant })
  }

  function handlePacket(frame) {
    const { value: packet, data, content } = frame
    const portNumber = data?.portnum
    const isResponse = [PortNum.ROUTING_APP, PortNum.ADMIN_APP].includes(portNumber) && data.requestId !== 0
    // The sender of a response is not checked: on firmware 2.8 the own node number changes during setup.
    if (isResponse) handleResponse(frame)

    if (packet.from === device.nodeNumber || packet.from === 0) {
      if (portNumber === PortNum.TELEMETRY_APP && content.variant.case === 'deviceMetrics') {
        device.metrics = content.variant.value
        onChange()
      }
    } else if (!isResponse) {
      const event = toPacketEvent(frame, { slots: device.slots, now: clock.now() })
      nodeDirectory.applyPacket(event, portNumber === PortNum.NODEINFO_APP ? content : null)
      onPacket(event)
    }
  }

  function handleFrame(frame) {
    const { variant, value } = frame
    if (applyDeviceFrame(device, frame)) {
      if (status === 'connected') onChange()
    } else if (variant === 'packet') {
      handlePacket(frame)
    } else if (variant === 'nodeInfo') {
      nodeDirectory.applyNodeInfo(value)
    } else if (variant === 'queueStatus') {
      onDiagnostic({ type: 'queueStatus', packetId: value.meshPacketId, errorCode: value.res, freeCount: value.free })
      resolveResponse(`queue:${value.meshPacketId}`, { errorCode: value.res })
    } else if (variant === 'clientNotification') {
      onDiagnostic({ type: 'notification', packetId: value.replyId ?? null, message: value.message })
    } else if (variant === 'configCompleteId' && value === handshakeNonce && status === 'handshaking') {
      // Set here, not after an await, because the packets that the tracker held follow in the same drain.
      setStatus('connected')
      resolveResponse('handshake', {})
    } else if (variant === undefined) {
      onDiagnostic({ type: 'unknownFrame' })
    }
  }

  function handleBytes(bytes) {
    let frame
    try {
      frame = decodeFrame(bytes)
    } catch (error) {
      onDiagnostic({ type: 'malformedFrame', message: error.message })
      return
    }
    handleFrame(frame)
  }

  async function runHandshake(nonce) {
    if (status === 'disconnected') throw createMeshError('disconnected', 'The connection closed before the handshake')
    handshakeNonce = nonce
    setStatus('handshaking')
    const completion = waitForResponse('handshake', HANDSHAKE_TIMEOUT_MS)
    await pipe.write(encodeConfigRequest(nonce))
    // Handshake frames are not announced, and a busy tracker answers a read with nothing.
    while (status === 'handshaking' && !(await Promise.race([completion, delay(clock, HANDSHAKE_POLL_INTERVAL_MS)]))) {
      await pipe.drain()
    }
    const { failure } = await completion
    if (failure) throw createMeshError(failure, `No config_complete_id for nonce ${nonce}: ${failure}`)
  }

  async function closeOnFailure(task) {
    try {
      await task()
    } catch (error) {
      await close()
      throw error
    }
  }

  const open = ({ isPending }) =>
    closeOnFailure(async () => {
      const connection = await ble.connect(bleId, {
        isPending,
        onData: () => pipe?.drain(),
        onDisconnect: () => close()
      })
      pipe = createFramePipe(connection, { onFrame: handleBytes, onError: close })
      await runHandshake(MIN_RANDOM_NONCE + (getRandomUint32(crypto) % MIN_RANDOM_NONCE))
    })

  // The firmware discards a write that equals the previous one, so every heartbeat has a new nonce.
  const writeHeartbeat = () => pipe.write(encodeHeartbeat(heartbeatNonce++))

  /** Closes the session when the firmware has stopped answering although the BLE link is up. */
  const checkLiveness = () =>
    runLivenessCheck(() =>
      closeOnFailure(async () => {
        const response = waitForResponse(`queue:${HEARTBEAT_PACKET_ID}`, RESPONSE_TIMEOUT_MS)
        await writeHeartbeat()
        const { failure } = await response
        if (failure) throw createMeshError('disconnected', `No response to a heartbeat: ${failure}`)
      })
    )

  const refreshConfig = () =>
    closeOnFailure(async () => {
      // Separates this request from the previous one, which has the same bytes.
      await writeHeartbeat()
      await runHandshake(CONFIG_ONLY_NONCE)
    })

  /** `reply` settles when the firmware has stopped retransmitting a packet on the slot `index`. */
  function trackRetransmissions(index, reply) {
    const previous = retransmissionsBySlot.get(index)
    retransmissionsBySlot.set(
      index,
      reply.then(() => previous)
    )
  }

  return {
    bleId,
    device,
    open,
    close,
    checkLiveness,
    refreshConfig,
    trackRetransmissions,
    waitForRetransmissions: async (index) => retransmissionsBySlot.get(index),
    getStatus: () => status,
    notifyChange: onChange,
    write: (bytes) => pipe.write(bytes),
    createPacketId: () => getRandomUint32(crypto) || 1,
    waitForQueueStatus: (packetId) => waitForResponse(`queue:${packetId}`, RESPONSE_TIMEOUT_MS),
    waitForReply: (packetId, timeoutMs) => waitForResponse(`reply:${packetId}`, timeoutMs),
    waitForDisconnection: async (timeoutMs) => (await waitForResponse('close', timeoutMs)).failure === 'disconnected'
  }
}
