import { fromBinary } from '@bufbuild/protobuf'
import { Admin, Mesh } from '@meshtastic/protobufs'

import { createVirtualClock } from '../fakes/clock'
import { createFakeMesh } from './fakeMesh'
import { BROADCAST_ADDRESS, decodeText, encodeMessage, encodeText, PortNum, wrapVariant } from './protobuf'

export const GROUP_CHANNEL = { name: 'ViaAlta', psk: new Uint8Array(32).fill(7) }

/** A minimal client for the simulator's own specs, so that they do not depend on the app's. It reads on request. */
export function openClient(tracker) {
  const link = tracker.openLink({ onData: () => {}, onDisconnect: () => {} })
  const frames = []
  let nextPacketId = (tracker.nodeNumber >>> 1) + tracker.writes.length

  const write = (type, value) => link.write(encodeMessage(Mesh.ToRadioSchema, wrapVariant(type, value)))

  function readFrames(type) {
    for (let bytes = link.read(); bytes.length > 0; bytes = link.read()) {
      frames.push(fromBinary(Mesh.FromRadioSchema, bytes).payloadVariant)
    }
    return type ? frames.filter((frame) => frame.case === type).map(({ value }) => value) : frames
  }

  const readPackets = (portnum) =>
    readFrames('packet')
      .map(({ payloadVariant, ...header }) => ({ ...header, data: payloadVariant.value }))
      .filter(({ data }) => data.portnum === portnum)

  function sendData(data, header) {
    const packet = { id: nextPacketId++, from: tracker.nodeNumber, to: BROADCAST_ADDRESS, channel: 1, hopLimit: 3 }
    write('packet', { ...packet, ...header, ...wrapVariant('decoded', data) })
    return header?.id ?? packet.id
  }

  write('wantConfigId', 7)
  readFrames()

  return {
    tracker,
    write,
    readFrames,
    readPackets,
    sendData,
    close: link.close,
    sendText: (text, header) => sendData({ portnum: PortNum.TEXT_MESSAGE_APP, payload: encodeText(text) }, header),
    sendPrivate: (header, byteLength = 10) =>
      sendData({ portnum: PortNum.PRIVATE_APP, payload: new Uint8Array(byteLength) }, header),
    sendAdmin(type, value, header) {
      const payload = encodeMessage(Admin.AdminMessageSchema, wrapVariant(type, value))
      const data = { portnum: PortNum.ADMIN_APP, payload, wantResponse: true }
      return sendData(data, { to: tracker.nodeNumber, channel: 0, ...header })
    },
    readTexts: () => readPackets(PortNum.TEXT_MESSAGE_APP).map(({ data }) => decodeText(data.payload)),
    readStatus: (packetId) => readFrames('queueStatus').find(({ meshPacketId }) => meshPacketId === packetId)?.res,
    readOutcomes: (packetId) =>
      readPackets(PortNum.ROUTING_APP)
        .filter(({ data }) => data.requestId === packetId)
        .map(({ data }) => fromBinary(Mesh.RoutingSchema, data.payload).variant.value)
  }
}

export function createTestMesh(seed = 1) {
  const clock = createVirtualClock()
  const mesh = createFakeMesh({ clock, seed })
  const addClient = (options) =>
    openClient(mesh.addTracker({ isConfigured: true, channels: [GROUP_CHANNEL], ...options }))

  /** Returns `count` clients, of which each hears only its neighbours. */
  function addChain(count, options) {
    const clients = Array.from({ length: count }, () => addClient(options))
    clients.forEach((client, index) => {
      for (const other of clients.slice(index + 2)) mesh.setLink(client.tracker, other.tracker, null)
    })
    return clients
  }

  const listTransmissions = (port) => mesh.transmissions.filter((transmission) => transmission.port === port)
  return { clock, mesh, addClient, addChain, listTransmissions }
}
