import { fromBinary } from '@bufbuild/protobuf'
import { base64Decode } from '@bufbuild/protobuf/wire'
import { AppOnly, Mesh } from '@meshtastic/protobufs'

import { BROADCAST_ADDRESS, decodeText, encodeMessage, encodeText, PortNum, wrapVariant } from './protobuf'

const TEXT_INTERVAL_MS = 2000
const HANDSHAKE_NONCE = 1

function parseAddChannelUrl(url) {
  const match = /^https:\/\/meshtastic\.org\/e\/\?add=true#([\w-]+)$/.exec(url)
  if (!match) throw new Error(`url is not a Meshtastic add-channel URL: ${url}`)
  return fromBinary(AppOnly.ChannelSetSchema, base64Decode(match[1])).settings.map(({ name, psk, moduleSettings }) => ({
    name,
    psk,
    positionPrecision: moduleSettings?.positionPrecision
  }))
}

/**
 * Extends `tracker` with a client that behaves as the Meshtastic app does. `messages` gets what that app would show:
 * readable text packets, and nothing from other ports.
 */
export function attachCompanionApp(tracker, { clock, random, subscribeToAdvertising }) {
  const messages = []
  let link = null
  let joinedChannelIndex = 0
  let nextTextAt = 0

  function recordPacket({ from, to, id, channel, payloadVariant: { value: data } }) {
    if (data.portnum !== PortNum.TEXT_MESSAGE_APP) return
    const isDirect = to !== BROADCAST_ADDRESS
    messages.push({
      at: clock.now(),
      from,
      packetId: id,
      text: decodeText(data.payload),
      channelName: isDirect ? null : tracker.channels[channel].name,
      isDirect,
      replyId: data.replyId || null,
      isReaction: data.emoji !== 0
    })
  }

  function drainFrames() {
    for (let bytes = link.read(); bytes.length > 0; bytes = link.read()) {
      const { payloadVariant } = fromBinary(Mesh.FromRadioSchema, bytes)
      if (payloadVariant.case === 'packet') recordPacket(payloadVariant.value)
    }
  }

  const write = (variantName, value) => link.write(encodeMessage(Mesh.ToRadioSchema, wrapVariant(variantName, value)))

  function connect() {
    if (!tracker.isAdvertising()) return
    link = tracker.openLink({ onData: drainFrames, onDisconnect: () => {} })
    write('wantConfigId', HANDSHAKE_NONCE)
    drainFrames()
  }

  /** Sends `data` on the channel joined last, unless `header` says otherwise. Returns the packet id. */
  function sendData(data, header) {
    const packet = { id: random.nextId(), to: BROADCAST_ADDRESS, channel: joinedChannelIndex, wantAck: true, ...header }
    const sendAt = Math.max(clock.now(), nextTextAt)
    nextTextAt = sendAt + TEXT_INTERVAL_MS
    clock.setTimeout(() => {
      if (tracker.isConnected()) write('packet', { ...packet, ...wrapVariant('decoded', data) })
    }, sendAt - clock.now())
    return packet.id
  }

  const buildText = (text, fields) => ({ portnum: PortNum.TEXT_MESSAGE_APP, payload: encodeText(text), ...fields })

  function joinChannel(channel) {
    joinedChannelIndex = tracker.channels.indexOf(null)
    tracker.setChannel(joinedChannelIndex, channel)
  }

  subscribeToAdvertising(connect)
  connect()

  return Object.assign(tracker, {
    messages,
    joinChannel,
    /** As the app's "Add" does, this keeps the companion's own region and preset. */
    joinFromUrl: (url) => parseAddChannelUrl(url).forEach(joinChannel),
    sendData,
    sendText: (text) => sendData(buildText(text)),
    sendPublicText: (text) => sendData(buildText(text), { channel: 0 }),
    sendReply: (replyId, text) => sendData(buildText(text, { replyId })),
    sendReaction: (replyId, emoji) => sendData(buildText(emoji, { replyId, emoji: 1 })),
    sendDirectMessage(recipient, text) {
      // A direct message is encrypted with the recipient's public key, which the app has from its node list.
      tracker.addKnownNode({ nodeNumber: recipient.nodeNumber, longName: recipient.owner.longName })
      return sendData(buildText(text), { to: recipient.nodeNumber, channel: 0 })
    }
  })
}
