import { createMeshLink } from '../../../src/mesh'
import { decodeUtf8, toHex } from '../../../src/tools/bytes'
import { createVirtualClock } from '../../fakes/clock'
import { createScriptedBle, encodeConfigComplete, isConfigComplete } from './scriptedBle'

// Channel links and invites carry their keys in the fragment.
const redactLinks = (text) => text.replace(/(:\/\/\S*#)\S+/g, '$1[redacted]')

/** Payloads of other ports are left out: an admin message can hold keys. */
function describePacket({ channel, payload, ...packet }) {
  return {
    ...packet,
    channelName: channel?.name ?? null,
    payloadByteLength: payload.length,
    ...(packet.port === 'text' && { text: redactLinks(decodeUtf8(payload)) }),
    ...(packet.port === 'private' && { payloadHex: toHex(payload) })
  }
}

/** Feeds `frames` (`{ lineNumber, bytes }`) through MeshLink and returns its events, without any key. */
export async function replayCapture(frames, now) {
  const lineNumbers = new Map(frames.map(({ bytes, lineNumber }) => [bytes, lineNumber]))
  const recordedFrames = [...lineNumbers.keys()]
  // A capture that starts after the handshake gets an empty one.
  const script = recordedFrames.some(isConfigComplete) ? recordedFrames : [encodeConfigComplete(0), ...recordedFrames]

  const events = []
  let line
  const record = (event) => line !== undefined && events.push({ line, ...event })

  const clock = createVirtualClock(now)
  const ble = createScriptedBle({ respond: () => script, onRead: (bytes) => (line = lineNumbers.get(bytes)) })
  const meshLink = createMeshLink({ ble, clock, crypto: { getRandomBytes: (length) => new Uint8Array(length) } })
  meshLink.onStateChange((state) => record({ type: 'state', ...state }))
  meshLink.onNode((node) => record({ type: 'node', ...node }))
  meshLink.onPacket((packet) => record({ type: 'packet', ...describePacket(packet) }))
  meshLink.onDiagnostic(record)

  await clock.runUntil(meshLink.connect('capture'))
  return events
}
