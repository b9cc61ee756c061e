import { create, fromBinary, toBinary } from '@bufbuild/protobuf'
import { Admin, Mesh, Portnums, Telemetry } from '@meshtastic/protobufs'

import { toEpochSeconds } from '../tools/durations'

const { PortNum } = Portnums
const { MeshPacket_Priority: Priority } = Mesh

export const BROADCAST_ADDRESS = 0xffffffff
export const UNITS_PER_DEGREE = 1e7

export const PORT_NUMBERS = { text: PortNum.TEXT_MESSAGE_APP, private: PortNum.PRIVATE_APP }

// With UNSET the firmware picks the priority from the port and `want_ack`.
const PRIORITIES = { alert: Priority.ALERT, message: Priority.UNSET, background: Priority.BACKGROUND }

const PAYLOAD_SCHEMAS = {
  [PortNum.POSITION_APP]: Mesh.PositionSchema,
  [PortNum.NODEINFO_APP]: Mesh.UserSchema,
  [PortNum.ROUTING_APP]: Mesh.RoutingSchema,
  [PortNum.ADMIN_APP]: Admin.AdminMessageSchema,
  [PortNum.TELEMETRY_APP]: Telemetry.TelemetrySchema
}

const encodeMessage = (schema, fields) => toBinary(schema, create(schema, fields))

const encodeToRadio = (variant, value) =>
  encodeMessage(Mesh.ToRadioSchema, { payloadVariant: { case: variant, value } })

const encodePacket = ({ data, ...header }) =>
  encodeToRadio('packet', { ...header, payloadVariant: { case: 'decoded', value: data } })

export const encodeConfigRequest = (nonce) => encodeToRadio('wantConfigId', nonce)

export const encodeHeartbeat = (nonce) => encodeToRadio('heartbeat', { nonce })

export function encodeBroadcast({ nodeNumber, packetId, channelIndex, port, payload, hopLimit, wantAck, priority }) {
  return encodePacket({
    // Before firmware 2.8.3, the NAK for a rate limit is addressed to `from`; with 0 it never reaches the phone.
    from: nodeNumber,
    to: BROADCAST_ADDRESS,
    id: packetId,
    channel: channelIndex,
    hopLimit,
    wantAck,
    priority: PRIORITIES[priority],
    data: { portnum: PORT_NUMBERS[port], payload }
  })
}

/** `command` is the `payloadVariant` of an AdminMessage. */
export function encodeAdminRequest({ nodeNumber, packetId, command }) {
  const payload = encodeMessage(Admin.AdminMessageSchema, { payloadVariant: command })
  return encodePacket({
    to: nodeNumber,
    id: packetId,
    data: { portnum: PortNum.ADMIN_APP, payload, wantResponse: true }
  })
}

export function encodeOwnPosition({ nodeNumber, packetId, position }) {
  const payload = encodeMessage(Mesh.PositionSchema, {
    latitudeI: Math.round(position.lat * UNITS_PER_DEGREE),
    longitudeI: Math.round(position.lon * UNITS_PER_DEGREE),
    altitude: position.altitude === null ? undefined : Math.round(position.altitude),
    time: toEpochSeconds(position.at),
    locationSource: Mesh.Position_LocSource.LOC_EXTERNAL
  })
  return encodePacket({
    to: nodeNumber,
    id: packetId,
    priority: Priority.BACKGROUND,
    data: { portnum: PortNum.POSITION_APP, payload }
  })
}

/**
 * Decodes one FromRadio into its `variant` and `value`, and throws when it is malformed. A decrypted packet also
 * has `data`, and on a port with a protobuf payload, that payload as `content`.
 */
export function decodeFrame(bytes) {
  const { case: variant, value } = fromBinary(Mesh.FromRadioSchema, bytes).payloadVariant
  if (variant !== 'packet' || value.payloadVariant.case !== 'decoded') return { variant, value }

  const data = value.payloadVariant.value
  const schema = PAYLOAD_SCHEMAS[data.portnum]
  return { variant, value, data, content: schema && fromBinary(schema, data.payload) }
}
