import { create, fromBinary, toBinary } from '@bufbuild/protobuf'
import { Config, Mesh, Portnums } from '@meshtastic/protobufs'

export const BROADCAST_ADDRESS = 0xffffffff
export const PortNum = Portnums.PortNum
export const Priority = Mesh.MeshPacket_Priority
export const RoutingError = Mesh.Routing_Error
export const Region = Config.Config_LoRaConfig_RegionCode
export const Preset = Config.Config_LoRaConfig_ModemPreset

export const encodeMessage = (schema, fields) => toBinary(schema, create(schema, fields))

/** Returns null for malformed `bytes`, which the firmware discards without a reply. */
export function decodeMessage(schema, bytes) {
  try {
    return fromBinary(schema, bytes)
  } catch {
    return null
  }
}

/** Returns the fields of a message whose `payload_variant` is `variantName`. */
export const wrapVariant = (variantName, value) => ({ payloadVariant: { case: variantName, value } })

export const encodeText = (text) => new TextEncoder().encode(text)
export const decodeText = (bytes) => new TextDecoder().decode(bytes)
