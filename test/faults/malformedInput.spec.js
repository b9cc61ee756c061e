// Seeded fuzzing of a whole runtime. After each batch of input, the phone must still receive and log no error.
import fc from 'fast-check'

import { encryptEnvelope } from '../../src/protocol/envelope'
import { createRandomUuid, deriveMessageId, encodeRadioMessageId } from '../../src/protocol/identifiers'
import { decodePayload, isMessagePayload } from '../../src/protocol/payload'
import { encodeFrame, MAX_FRAME_BYTE_LENGTH } from '../../src/protocol/radioFrames'
import { selectGroup } from '../../src/store/groups'
import { HOUR_MS, SECOND_MS } from '../../src/tools/durations'

import { createPair } from './support'

const PRIVATE_PORT_NUMBER = 256
const UINT32_MAX = 2 ** 32 - 1

const sample = (arbitrary, count) => fc.sample(arbitrary, { seed: 1, numRuns: count })
const getContext = (phone) => phone.dispatch((dispatch, getState, context) => context)

const uint32 = fc.oneof(fc.constantFrom(0, 1, 2, UINT32_MAX), fc.nat(UINT32_MAX))
const mostly = (arbitrary) =>
  fc.oneof({ arbitrary, weight: 9 }, { arbitrary: fc.jsonValue({ maxDepth: 1 }), weight: 1 })

function createPayloadArbitrary(memberId) {
  const text = mostly(fc.string({ unit: 'binary' }))
  const number = mostly(fc.oneof(uint32, fc.double({ min: -200, max: 200 })))
  return fc.record({
    v: fc.constant(1),
    k: fc.constantFrom(...'tqlscrpdg?', 'constructor'),
    i: mostly(fc.tuple(memberId, uint32).map(([id, counter]) => encodeRadioMessageId(id, counter))),
    m: mostly(memberId),
    ...Object.fromEntries(['b', 'n', 'q', 'rg', 'ps'].map((name) => [name, text])),
    ...Object.fromEntries(['t', 'x', 'j', 'nd'].map((name) => [name, mostly(uint32)])),
    ...Object.fromEntries(['la', 'lo', 'f', 'al', 'ac'].map((name) => [name, number]))
  })
}

let warn

beforeEach(() => {
  warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
})

afterEach(() => warn.mockRestore())

async function expectAnnaToReceive({ anna, bruno, groupId, send }) {
  await send(bruno, 'Still there?')
  expect(warn.mock.calls.slice(0, 3)).toEqual([])
  expect(await anna.readBodies(groupId)).toContain('Still there?')
}

describe('a phone keeps working after', () => {
  it('correctly encrypted payloads with arbitrary fields', async () => {
    const pair = await createPair()
    const { bruno, groupId } = pair
    const { api, keyring, platform } = getContext(bruno)
    const { key } = keyring.getGroupKeys(groupId)

    for (const payload of sample(createPayloadArbitrary(fc.constantFrom('00000000', 'ffffffff', '0badf00d')), 300)) {
      const validPayload = decodePayload(JSON.stringify(payload))
      const isMessage = validPayload && isMessagePayload(validPayload)
      const id = isMessage ? deriveMessageId(groupId, validPayload) : createRandomUuid(platform.crypto)
      await api.postMessage(groupId, encryptEnvelope(platform.crypto, { key, groupId, id, payload }))
    }

    await expectAnnaToReceive(pair)
  })

  it('envelopes that do not decrypt', async () => {
    const pair = await createPair()
    const { api, platform } = getContext(pair.bruno)

    for (const bytes of sample(fc.uint8Array({ minLength: 29, maxLength: 300 }), 100)) {
      const ciphertext = Buffer.from(bytes).toString('base64url')
      await api.postMessage(pair.groupId, { id: createRandomUuid(platform.crypto), ciphertext })
    }

    await expectAnnaToReceive(pair)
  })

  it('socket frames with arbitrary fields', async () => {
    const pair = await createPair()
    const { world, anna, groupId, settle } = pair
    const openSocket = jest.spyOn(world.server, 'openSocket')
    anna.platform.network.dropSockets()
    await settle()
    const socket = openSocket.mock.results.at(-1).value
    const junk = fc.jsonValue({ maxDepth: 2 })
    const frame = fc.record(
      {
        type: fc.constantFrom('message', 'receipt', 'joined', 'pong', 'message:ack', 'error', 'unknown'),
        groupId: mostly(fc.constant(groupId)),
        // A well-formed event at the next sequence is the server's word, so the sequences here are not plausible.
        sequence: fc.constantFrom(-1, 0, 1.5, 1e9, '7', null),
        ...Object.fromEntries(['id', 'ciphertext', 'storedAt', 'receipts', 'groups'].map((name) => [name, junk]))
      },
      { requiredKeys: ['type'] }
    )

    for (const data of sample(
      fc.oneof(
        fc.string(),
        fc.json(),
        frame.map((value) => JSON.stringify(value))
      ),
      300
    )) {
      socket.onmessage({ data })
      await world.clock.advance(0)
    }

    await expectAnnaToReceive(pair)
  })

  it('private-port frames with extreme values and corrupted bytes', async () => {
    const pair = await createPair({ tracker: true })
    const { world, anna, bruno, groupId, send } = pair
    await send(anna, 'Lunch?')
    const companion = world.mesh.addCompanion()
    const { psk } = getContext(anna).keyring.getGroupKeys(groupId)
    companion.joinChannel({ name: anna.select(selectGroup, groupId).radioChannelName, psk })

    const id = fc.constantFrom('0badf00d', ...[anna, bruno].map((phone) => phone.select(selectGroup, groupId).memberId))
    const record = fc.record({
      type: fc.constantFrom('holdings', 'receipts', 'receiptRequest', 'summaryRequest', 'profileRequest'),
      authorId: id,
      memberId: id,
      counter: uint32,
      ranges: fc.array(
        fc.tuple(uint32, uint32).map((ends) => ends.sort((a, b) => a - b)),
        { maxLength: 3 }
      )
    })
    const corruption = fc.option(fc.tuple(fc.nat(), fc.nat(255)), { freq: 2 })

    for (const [senderId, records, change] of sample(
      fc.tuple(id, fc.array(record, { maxLength: 4 }), corruption),
      200
    )) {
      const payload = encodeFrame(senderId, records).slice(0, MAX_FRAME_BYTE_LENGTH)
      if (change) payload[change[0] % payload.length] = change[1]
      companion.sendData({ portnum: PRIVATE_PORT_NUMBER, payload })
      await world.clock.advance(30 * SECOND_MS)
    }
    await world.clock.advance(HOUR_MS)

    expect(
      world.mesh.transmissions.filter(({ from, port }) => from === companion.nodeNumber && port === 'private')
    ).not.toEqual([])
    await expectAnnaToReceive(pair)
  })
})
