import { Mesh } from '@meshtastic/protobufs'

import { BROADCAST_ADDRESS, encodeMessage, PortNum, RoutingError } from '../protobuf'
import { getPositionPrecision } from './channels'
import { reducePositionPayload } from './positionCodec'

const HEADER_BYTE_LENGTH = 16
const MAX_FRAME_BYTE_LENGTH = 255
const PKI_OVERHEAD_BYTE_LENGTH = 12
const PKI_PORTS = [PortNum.TEXT_MESSAGE_APP, PortNum.ADMIN_APP, PortNum.PRIVATE_APP]
const PKI_CIPHER = { name: null, hash: 0, cipherId: 'pki' }

// A packet is the firmware's decoded view: `{ from, to, id, channel, hopLimit, wantAck, priority, data }`.
// A frame is what goes on the air: the channel index and the priority are gone, and `data` counts as encrypted.

/** Returns `{ frame }`, or `{ error }` with a `Routing.Error`. */
export function encodeFrame(device, packet) {
  const { from, to, id, hopLimit } = packet
  const isBroadcast = to === BROADCAST_ADDRESS
  const isPki = !isBroadcast && PKI_PORTS.includes(packet.data.portnum)
  if (isPki && !device.nodes.get(to)?.user) return { error: RoutingError.PKI_SEND_FAIL_PUBLIC_KEY }
  const cipher = isPki ? PKI_CIPHER : device.ciphers[packet.channel]
  if (!cipher) return { error: RoutingError.NO_CHANNEL }

  const data = { ...packet.data, bitfield: packet.data.wantResponse ? 2 : 0 }
  if (data.portnum === PortNum.POSITION_APP) {
    data.payload = reducePositionPayload(data.payload, getPositionPrecision(device.settings.channels[packet.channel]))
  }
  const overheadByteLength = HEADER_BYTE_LENGTH + (isPki ? PKI_OVERHEAD_BYTE_LENGTH : 0)
  const byteLength = overheadByteLength + encodeMessage(Mesh.DataSchema, data).length
  if (byteLength > MAX_FRAME_BYTE_LENGTH) return { error: RoutingError.TOO_LARGE }

  const header = { from, to, id, hopLimit, hopStart: hopLimit, wantAck: packet.wantAck && !isBroadcast }
  const channel = { channelName: cipher.name, channelHash: cipher.hash, cipherId: cipher.cipherId }
  return { frame: { ...header, ...channel, relayNode: from & 0xff, byteLength, data } }
}

/** Returns the packet in `frame`. Without the key it has `encrypted` for `data`, and the hash for `channel`. */
export function decodeFrame(device, frame, signal) {
  const { from, to, id, hopLimit, hopStart, wantAck, relayNode, data } = frame
  const header = { from, to, id, hopLimit, hopStart, wantAck, relayNode, signal }
  if (frame.cipherId === PKI_CIPHER.cipherId && to === device.settings.nodeNumber) {
    return { ...header, channel: 0, pkiEncrypted: true, data }
  }
  const channel = device.ciphers.findIndex((cipher) => cipher?.cipherId === frame.cipherId)
  if (channel !== -1) return { ...header, channel, data }
  return { ...header, channel: frame.channelHash, encrypted: new Uint8Array(frame.byteLength - HEADER_BYTE_LENGTH) }
}
