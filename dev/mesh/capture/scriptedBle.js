import { create, fromBinary, toBinary } from '@bufbuild/protobuf'
import { Mesh } from '@meshtastic/protobufs'

export const encodeConfigComplete = (nonce) =>
  toBinary(
    Mesh.FromRadioSchema,
    create(Mesh.FromRadioSchema, { payloadVariant: { case: 'configCompleteId', value: nonce } })
  )

export function isConfigComplete(bytes) {
  try {
    return fromBinary(Mesh.FromRadioSchema, bytes).payloadVariant.case === 'configCompleteId'
  } catch {
    return false
  }
}

/**
 * A `ble` adapter that plays recorded FromRadio frames. `respond(toRadio)` returns the frames that follow a write;
 * a recorded config_complete_id is given the client's nonce. `onRead` receives each frame as the client reads it.
 */
export function createScriptedBle({ respond, onRead = () => {} }) {
  const unreadFrames = []
  const writes = []
  let nonce = 0
  let listeners = null

  const connection = {
    async write(bytes) {
      writes.push(bytes)
      const toRadio = fromBinary(Mesh.ToRadioSchema, bytes).payloadVariant
      if (toRadio.case === 'wantConfigId') nonce = toRadio.value
      unreadFrames.push(...respond(toRadio))
    },
    async read() {
      const bytes = unreadFrames.shift()
      if (!bytes) return new Uint8Array()
      onRead(bytes)
      return isConfigComplete(bytes) ? encodeConfigComplete(nonce) : bytes
    }
  }

  return {
    writes,
    async connect(id, options) {
      listeners = options
      return connection
    },
    async disconnect() {},
    pushFrames(frames) {
      unreadFrames.push(...frames)
      listeners.onData()
    }
  }
}
