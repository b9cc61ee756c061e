import fc from 'fast-check'

import { createVirtualClock } from '../../dev/fakes/clock'
import { createFakeCrypto } from '../../dev/fakes/crypto'
import { createFakeBle, createFakeMesh } from '../../dev/mesh'
import { getChannelId } from '../protocol/meshtastic/channelId'
import { decodeUtf8, encodeUtf8 } from '../tools/bytes'
import { MINUTE_MS, SECOND_MS } from '../tools/durations'
import { createMeshLink } from '.'

const CHANNEL = { name: 'ViaTest', psk: new Uint8Array(32).fill(7) }
const SETTINGS = { region: 'EU_868', preset: 'LONG_FAST', style: 'walking', name: 'Giulia', channels: {} }

async function createFixture({ wrapConnection = (connection) => connection, ...trackerOptions } = {}) {
  const clock = createVirtualClock()
  const mesh = createFakeMesh({ clock, seed: 1 })
  const tracker = mesh.addTracker({ isConfigured: true, channels: [CHANNEL], ...trackerOptions })
  const companion = mesh.addCompanion({ name: 'Hans' })
  companion.joinChannel(CHANNEL)
  const fakeBle = createFakeBle({ mesh })
  const ble = { ...fakeBle, connect: async (...args) => wrapConnection(await fakeBle.connect(...args)) }
  const link = createMeshLink({ ble, clock, crypto: createFakeCrypto({ seed: 1 }) })
  const texts = []
  link.onPacket((packet) => packet.port === 'text' && texts.push({ ...packet, text: decodeUtf8(packet.payload) }))
  await clock.runUntil(link.connect(tracker.bleId))

  const sendText = (text, options) =>
    link.send({ channel: CHANNEL, port: 'text', payload: encodeUtf8(text), wantAck: true, ...options })
  return { clock, mesh, tracker, companion, link, texts, sendText }
}

describe.each(['2.7.26', '2.8.4'])('firmware %s', (firmwareVersion) => {
  test('three texts sent at once all arrive, in order', async () => {
    const { clock, companion, sendText } = await createFixture({ firmwareVersion })
    await clock.runUntil(Promise.all(['one', 'two', 'three'].map((text) => sendText(text))))
    await clock.advance(MINUTE_MS)

    expect(companion.messages.map(({ text }) => text)).toEqual(['one', 'two', 'three'])
  })

  test.each([true, false])('the acknowledgement is %s when a relay being in range is', async (isInRange) => {
    const { clock, mesh, companion, sendText } = await createFixture({ firmwareVersion })
    mesh.setInRange(companion, isInRange)
    const { acknowledgement } = await clock.runUntil(sendText('ciao'))

    expect(await clock.runUntil(acknowledgement)).toBe(isInRange)
  })

  test('a text that the tracker held arrives with its channel after the handshake', async () => {
    const { clock, tracker, companion, link, texts } = await createFixture({ firmwareVersion })
    await link.disconnect()
    companion.sendText('While you were away')
    await clock.advance(MINUTE_MS)

    await clock.runUntil(link.connect(tracker.bleId))

    expect(texts).toMatchObject([{ text: 'While you were away', channel: CHANNEL }])
  })
})

test('losing the link settles a pending acknowledgement as false', async () => {
  const { clock, tracker, sendText } = await createFixture()
  const { acknowledgement } = await clock.runUntil(sendText('ciao'))
  tracker.dropLink()

  expect(await clock.runUntil(acknowledgement, 0)).toBe(false)
})

test('a packet without a hop limit uses that of the tracker, also without want_ack', async () => {
  const { clock, tracker, sendText } = await createFixture({ config: { lora: { hopLimit: 5 } } })
  await clock.runUntil(sendText('ciao', { wantAck: false }))

  expect(tracker.writes.at(-1).value.hopLimit).toBe(5)
})

test.each([
  ['noChannel', { channel: { ...CHANNEL, psk: new Uint8Array(32) } }],
  ['refused', { payload: new Uint8Array(232) }]
])('a send that must fail with %s writes nothing', async (reason, options) => {
  const { clock, tracker, sendText } = await createFixture()

  await expect(clock.runUntil(sendText('ciao', options))).rejects.toMatchObject({ reason })
  expect(tracker.writes.map(({ type }) => type)).toEqual(['wantConfigId'])
})

test('a slot gets another channel only after the firmware has stopped retransmitting on it', async () => {
  const { clock, mesh, tracker, companion, link, sendText } = await createFixture()
  const otherChannel = { name: 'Other', psk: new Uint8Array(32).fill(8) }
  mesh.setInRange(companion, false)
  const { acknowledgement } = await clock.runUntil(sendText('Not for the other group'))

  const replacement = link.writeChannels({ removeIds: [getChannelId(CHANNEL)], add: [otherChannel] })
  await clock.advance(10 * SECOND_MS)
  expect(tracker.channels[1]).toMatchObject(CHANNEL)

  await clock.runUntil(Promise.all([acknowledgement, replacement]))
  expect(tracker.channels[1]).toMatchObject(otherChannel)
})

test('a direct message is not a broadcast', async () => {
  const { clock, tracker, companion, texts } = await createFixture()
  companion.sendDirectMessage(tracker, 'Only for you')
  await clock.advance(MINUTE_MS)

  expect(texts).toMatchObject([{ text: 'Only for you', isBroadcast: false }])
})

test('no malformed frame stops the text that follows it', async () => {
  const { clock, tracker, companion, texts } = await createFixture()

  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ minLength: 1, maxLength: 64 }), async (bytes) => {
      texts.length = 0
      tracker.injectFrame(bytes)
      companion.sendText('Still here')
      await clock.advance(MINUTE_MS)
      expect(texts.map(({ text }) => text)).toEqual(['Still here'])
    }),
    { seed: 1, numRuns: 40 }
  )
})

test('firmware that stops answering is disconnected', async () => {
  let isHung = false
  const wrapConnection = ({ read, write }) => ({ read, write: async (bytes) => isHung || write(bytes) })
  const { clock, link, sendText } = await createFixture({ wrapConnection })
  isHung = true

  await expect(clock.runUntil(sendText('ciao'))).rejects.toMatchObject({ reason: 'disconnected' })
  expect(link.getState().status).toBe('disconnected')
})

test('a handshake survives an empty read in its middle', async () => {
  let readCount = 0
  const wrapConnection = ({ read, write }) => ({
    write,
    read: async () => (++readCount === 5 ? new Uint8Array() : read())
  })
  const { link } = await createFixture({ wrapConnection })

  expect(link.getState()).toMatchObject({ status: 'connected', region: 'EU_868' })
})

test('a commit lost with the link is sent again, so the settings are saved', async () => {
  let losesNextWrite = false
  const wrapConnection = ({ read, write }) => ({
    read,
    async write(bytes) {
      if (!losesNextWrite) return write(bytes)
      losesNextWrite = false
      throw Object.assign(new Error('Link lost'), { reason: 'disconnected' })
    }
  })
  const { clock, tracker, link } = await createFixture({ wrapConnection })

  await clock.runUntil(link.writeConfig(SETTINGS, (step) => (losesNextWrite = step === 'restart')))
  tracker.reboot()
  await clock.advance(MINUTE_MS)

  expect(tracker.owner.longName).toBe('Giulia')
})

test('a setup can follow one that was refused, although the firmware discards a repeated write', async () => {
  const { clock, link } = await createFixture({ isLicensed: true })
  const runSetup = () => clock.runUntil(link.writeConfig(SETTINGS))

  await expect(runSetup()).rejects.toMatchObject({ reason: 'licensed' })
  await expect(runSetup()).rejects.toMatchObject({ reason: 'licensed' })
})

test('two packets without a queue status do not disconnect firmware that answers heartbeats', async () => {
  const { clock, link, sendText } = await createFixture()
  await clock.runUntil(Promise.all([sendText('one', { packetId: 1 }), sendText('two', { packetId: 2 })]))
  await clock.advance(MINUTE_MS)

  // The firmware drops a repeated packet id without a reply.
  const repeats = [sendText('one', { packetId: 1 }), sendText('two', { packetId: 2, port: 'private' })]
  const results = await clock.runUntil(Promise.allSettled(repeats))

  expect(results).toMatchObject([{ reason: { reason: 'timeout' } }, { reason: { reason: 'timeout' } }])
  expect(link.getState().status).toBe('connected')
})

test.each([
  ['LONG_FAST', [559, 846, 1174, 1911]],
  ['MEDIUM_FAST', [160, 252, 345, 570]]
])('the airtime on %s follows the LoRa formula', async (preset, expectedAirtimes) => {
  const { link } = await createFixture({ preset })
  expect([20, 60, 100, 200].map(link.getAirtimeMs)).toEqual(expectedAirtimes)
})
