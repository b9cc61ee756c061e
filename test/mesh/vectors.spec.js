import { create, fromBinary, toBinary } from '@bufbuild/protobuf'
import { Mesh, Portnums } from '@meshtastic/protobufs'

import { createVirtualClock } from '../../dev/fakes/clock'
import { createScriptedBle } from '../../dev/mesh/capture/scriptedBle'
import { createMeshLink } from '../../src/mesh'
import { encodeConfigRequest, encodeHeartbeat } from '../../src/mesh/frames'
import { getChannelId } from '../../src/protocol/meshtastic/channelId'
import { getAddChannelUrl } from '../../src/protocol/meshtastic/channelUrl'
import { getPresetName } from '../../src/protocol/meshtastic/presets'
import { getRegionName } from '../../src/protocol/meshtastic/regions'
import { decodeUtf8, encodeUtf8, fromBase64url, fromHex, toHex } from '../../src/tools/bytes'
import { getCase, getFrames, getHexFrames, VECTOR_CASES } from './vectors'

const NOW = 1781337600_000
const OWN_NODE = 454858155
const OTTAVIO = 3663475175
const ILARIA = 461316292
const FIRST_PACKET_ID = 1369956353
const CHANNEL = {
  name: 'ViaTest4k7q',
  psk: fromHex('7a01653f57a163f4ea4ab68feeac94e74f2c4c0232553c6f020b4f6d0e134fdf')
}
const TEXT_REQUEST = { channel: CHANNEL, port: 'text', payload: encodeUtf8('Sto arrivando'), wantAck: true }

/** Connects a MeshLink to a tracker that plays `handshake` and answers every packet with `replies`. */
async function connectLink({ handshake = getFrames('handshake_configured_2_8'), replies = () => [] } = {}) {
  const clock = createVirtualClock(NOW)
  const ble = createScriptedBle({
    respond(toRadio) {
      if (toRadio.case === 'wantConfigId') return handshake
      return toRadio.case === 'packet' ? replies(toRadio.value) : []
    }
  })
  const random = { nextUint32: 0 }
  const crypto = { getRandomBytes: () => fromHex((random.nextUint32++).toString(16).padStart(8, '0')) }
  const link = createMeshLink({ ble, clock, crypto })
  const packets = []
  link.onPacket((packet) => packets.push(packet))
  await clock.runUntil(link.connect('tracker'))

  async function receive(frames) {
    packets.length = 0
    ble.pushFrames(frames)
    await clock.advance(0)
    return packets
  }
  return { ble, clock, link, packets, random, receive, getLastWrite: () => toHex(ble.writes.at(-1)) }
}

async function receiveCase(name) {
  const { link, receive } = await connectLink()
  return { link, packets: await receive(getFrames(name)) }
}

async function sendText(packetId, replyFrames) {
  const { clock, link } = await connectLink({ replies: () => replyFrames })
  return clock.runUntil(link.send({ ...TEXT_REQUEST, packetId }))
}

async function expectHandshakeState(name) {
  const { link, packets } = await connectLink({ handshake: getFrames(name) })
  const expected = getCase(name).expected_state
  expect(link.getState()).toMatchObject({
    status: 'connected',
    nodeNumber: expected.my_node_num,
    firmwareVersion: expected.firmware_version,
    region: getRegionName(expected.region),
    preset: getPresetName(expected.modem_preset),
    canTransmit: expected.region !== 0,
    battery: 87,
    channels: expected.enabled_channels.map((channel) => ({
      index: channel.index,
      id: getChannelId({ name: channel.name, psk: fromHex(channel.psk) }),
      isPrimary: channel.role === 1,
      positionPrecision: channel.position_precision
    }))
  })
  const otherNodeNumbers = expected.node_numbers.filter((number) => number !== expected.my_node_num)
  expect(expected.node_numbers.filter((number) => link.getNode(number))).toEqual(otherNodeNumbers)
  return { link, packets }
}

function encodeAdminReply({ id }) {
  const data = { portnum: Portnums.PortNum.ROUTING_APP, payload: fromHex('1800'), requestId: id }
  const packet = { from: OWN_NODE, to: OWN_NODE, payloadVariant: { case: 'decoded', value: data } }
  return [
    toBinary(Mesh.FromRadioSchema, create(Mesh.FromRadioSchema, { payloadVariant: { case: 'packet', value: packet } }))
  ]
}

const getUrl = () => getAddChannelUrl({ ...CHANNEL, region: 'EU_868', preset: 'LONG_FAST', positionPrecision: 32 })
const getChannelSetHex = (url) => toHex(fromBase64url(url.split('#')[1]))

const CASE_TESTS = {
  session_control() {
    // The client ends a session by dropping the link, so it never writes the last frame, `disconnect`.
    const frames = [...[0x1234abcd, 69420, 69421].map(encodeConfigRequest), encodeHeartbeat(0)]
    expect(frames.map(toHex)).toEqual(getHexFrames('session_control').slice(0, 4))
  },
  handshake_factory_fresh_2_7: () => expectHandshakeState('handshake_factory_fresh_2_7'),
  handshake_factory_fresh_2_8: () => expectHandshakeState('handshake_factory_fresh_2_8'),
  async handshake_configured_2_8() {
    const { link, packets } = await expectHandshakeState('handshake_configured_2_8')
    expect(packets).toMatchObject([{ port: 'position', channel: null, rssi: null }])
    expect(link.getNode(OTTAVIO)).toMatchObject({ longName: 'Ottavio Brè', position: { at: NOW - 90 * 60_000 } })
  },
  async send_text_broadcast() {
    const { clock, link, getLastWrite } = await connectLink({ replies: () => getFrames('queue_status') })
    await clock.runUntil(link.send({ ...TEXT_REQUEST, packetId: FIRST_PACKET_ID }))
    expect([getLastWrite()]).toEqual(getHexFrames('send_text_broadcast'))
  },
  async send_private_app() {
    const { clock, link, getLastWrite } = await connectLink()
    const payload = fromHex('0102a1b2c3d4e5f60718')
    link.send({ channel: CHANNEL, port: 'private', payload, packetId: FIRST_PACKET_ID + 1, priority: 'background' })
    await clock.advance(0)
    expect([getLastWrite()]).toEqual(getHexFrames('send_private_app'))
  },
  async send_phone_position() {
    const { link, random, getLastWrite } = await connectLink()
    random.nextUint32 = FIRST_PACKET_ID + 2
    await link.setOwnPosition({ lat: 43.4678123, lon: 11.0432456, altitude: 324, accuracy: 5, at: NOW - 20_000 })
    expect([getLastWrite()]).toEqual(getHexFrames('send_phone_position'))
  },
  async admin_setup_sequence() {
    const [configuredMyInfo] = getFrames('handshake_configured_2_8')
    const handshake = [configuredMyInfo, ...getFrames('handshake_factory_fresh_2_7').slice(1)]
    const { ble, clock, link, random } = await connectLink({ handshake, replies: encodeAdminReply })
    random.nextUint32 = 1369956368
    const channels = { add: [CHANNEL], positionChannelId: getChannelId(CHANNEL) }

    link.writeConfig({ region: 'EU_868', preset: 'LONG_FAST', style: 'walking', name: 'Nerina Valdè', channels })
    await clock.advance(0)

    const isPacket = (bytes) => fromBinary(Mesh.ToRadioSchema, bytes).payloadVariant.case === 'packet'
    expect(ble.writes.filter(isPacket).map(toHex)).toEqual(getHexFrames('admin_setup_sequence'))
  },
  async companion_text_accents_emoji() {
    const { packets } = await receiveCase('companion_text_accents_emoji')
    expect(packets).toMatchObject([
      { port: 'text', from: OTTAVIO, isBroadcast: true, channel: CHANNEL, hopCount: 0, snr: 6.25, rssi: -87 }
    ])
    expect(decodeUtf8(packets[0].payload)).toBe('Più su c’è un rifugio, caffè già pronto ☕🥾')
  },
  async companion_reaction() {
    const { packets } = await receiveCase('companion_reaction')
    expect(packets).toMatchObject([{ packetId: 2654435770, replyId: FIRST_PACKET_ID, isReaction: true }])
  },
  async companion_reply() {
    const { packets } = await receiveCase('companion_reply')
    expect(packets).toMatchObject([{ replyId: FIRST_PACKET_ID, isReaction: false, hopCount: 1 }])
  },
  async position_precise() {
    const { packets } = await receiveCase('position_precise')
    const position = { lat: 43.4678123, lon: 11.0432456, altitude: 324, at: NOW - 20_000, precisionBits: 32 }
    expect(packets).toMatchObject([{ port: 'position', channel: CHANNEL, position }])
  },
  async position_without_fix() {
    const { packets } = await receiveCase('position_without_fix')
    expect(packets).toMatchObject([{ position: null }, { position: null, isBroadcast: false }])
  },
  async node_with_position() {
    const { link } = await receiveCase('node_with_position')
    expect(link.getNode(ILARIA)).toMatchObject({
      longName: 'Ilaria Fonteverde',
      shortName: 'IF',
      position: { lat: 43.4678123, lon: 11.0432456, at: NOW - 20_000 },
      snr: 9.5,
      rssi: null,
      hopCount: 0,
      lastHeardAt: NOW - 30_000
    })
  },
  async node_without_position() {
    const { link } = await receiveCase('node_without_position')
    expect(link.getNode(1846188366)).toMatchObject({ position: null, hopCount: null, snr: -14.25 })
  },
  async node_user_broadcast() {
    const { link, receive } = await connectLink({ handshake: getFrames('handshake_factory_fresh_2_7') })
    await receive(getFrames('node_user_broadcast'))
    expect(link.getNode(OTTAVIO)).toMatchObject({ longName: 'Ottavio Brè', shortName: 'OB', lastHeardAt: NOW })
  },
  async telemetry_battery() {
    const { link, receive } = await connectLink()
    const [onBattery, onExternalPower] = getFrames('telemetry_battery')
    await receive([onBattery])
    expect(link.getState()).toMatchObject({ battery: 58, isExternallyPowered: false, airUtilTx: 1.25 })
    await receive([onExternalPower])
    expect(link.getState()).toMatchObject({ battery: null, isExternallyPowered: true })
  },
  async implicit_ack() {
    for (const packetId of [FIRST_PACKET_ID, FIRST_PACKET_ID + 3]) {
      const { acknowledgement } = await sendText(packetId, getFrames('implicit_ack'))
      expect(await acknowledgement).toBe(true)
    }
  },
  async nak_max_retransmit() {
    const { clock, link, receive } = await connectLink({ replies: () => getFrames('queue_status') })
    const { acknowledgement } = await clock.runUntil(link.send({ ...TEXT_REQUEST, packetId: FIRST_PACKET_ID }))
    await receive(getFrames('nak_max_retransmit'))
    expect(await acknowledgement).toBe(false)
  },
  async nak_duty_cycle() {
    const sending = sendText(FIRST_PACKET_ID + 4, getFrames('nak_duty_cycle'))
    await expect(sending).rejects.toMatchObject({ reason: 'dutyCycle' })
  },
  async nak_rate_limit() {
    const sending = sendText(FIRST_PACKET_ID + 5, getFrames('nak_rate_limit'))
    await expect(sending).rejects.toMatchObject({ reason: 'refused' })
  },
  async queue_status() {
    const frames = getFrames('queue_status')
    await expect(sendText(FIRST_PACKET_ID, frames)).resolves.toMatchObject({ packetId: FIRST_PACKET_ID })
    await expect(sendText(FIRST_PACKET_ID + 6, frames)).rejects.toMatchObject({ reason: 'queueFull' })
    await expect(sendText(FIRST_PACKET_ID + 7, frames)).rejects.toMatchObject({ reason: 'refused' })
  },
  channel_url_replace() {
    // The app never offers the replacing form. Its channel set is that form's without the default primary.
    const defaultPrimaryHex = '0a051201013a00'
    expect(defaultPrimaryHex + getChannelSetHex(getUrl())).toBe(getCase('channel_url_replace').hex)
  },
  channel_url_add() {
    expect(getUrl()).toBe(getCase('channel_url_add').url)
  },
  channel_url_add_without_lora() {
    const loraConfigHex = '120a08013803400348016801'
    expect(getChannelSetHex(getUrl())).toBe(getCase('channel_url_add_without_lora').hex + loraConfigHex)
  },
  async encrypted_unknown_channel() {
    const { packets } = await receiveCase('encrypted_unknown_channel')
    expect(packets).toMatchObject([{ port: 'other', channel: null, payload: new Uint8Array(), rssi: -121 }])
  },
  async unknown_fields() {
    const { packets } = await receiveCase('unknown_fields')
    expect(packets).toMatchObject([{ port: 'text', channel: CHANNEL, payload: encodeUtf8('ciao') }])
  }
}

test.each(VECTOR_CASES.map(({ name }) => name))('the client agrees with the vector %s', (name) => CASE_TESTS[name]())
