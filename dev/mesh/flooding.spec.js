import { RoutingError } from './protobuf'
import { createTestMesh } from './specSupport'

const FLOOD_MS = 28_000

describe('flooding', () => {
  test('a text with hop limit 3 reaches four hops and no further', async () => {
    const { clock, addChain } = createTestMesh()
    const [sender, ...receivers] = addChain(6)
    sender.sendText('ciao')
    await clock.advance(FLOOD_MS)
    expect(receivers.map((client) => client.readTexts())).toEqual([['ciao'], ['ciao'], ['ciao'], ['ciao'], []])
  })

  test.each([
    { wantAck: false, expectedCount: 1 },
    { wantAck: true, expectedCount: 2 }
  ])('hop limit 0 with wantAck $wantAck takes $expectedCount transmissions', async ({ wantAck, expectedCount }) => {
    const { clock, addChain, listTransmissions } = createTestMesh()
    addChain(2)[0].sendPrivate({ hopLimit: 0, wantAck })
    await clock.advance(FLOOD_MS)
    expect(listTransmissions('private')).toHaveLength(expectedCount)
  })

  test('an overheard relay cancels the queued ones', async () => {
    const { clock, addClient, listTransmissions } = createTestMesh()
    const [sender] = Array.from({ length: 5 }, () => addClient())
    sender.sendText('ciao')
    await clock.advance(FLOOD_MS)
    expect(listTransmissions('text')).toHaveLength(2)
  })

  test('the relay of a stranger without the key is an implicit ACK', async () => {
    const { clock, mesh, addClient } = createTestMesh()
    const sender = addClient()
    mesh.addStranger()
    const packetId = sender.sendText('ciao', { wantAck: true })
    await clock.advance(FLOOD_MS)
    expect(sender.readOutcomes(packetId)).toEqual([RoutingError.NONE])
  })

  test('a broadcast that nobody relays is sent three times and then refused', async () => {
    const { clock, addClient, listTransmissions } = createTestMesh()
    const sender = addClient()
    const packetId = sender.sendText('ciao', { wantAck: true })
    await clock.advance(FLOOD_MS)
    expect(listTransmissions('text')).toHaveLength(3)
    expect(sender.readOutcomes(packetId)).toEqual([RoutingError.MAX_RETRANSMIT])
  })

  test.each([
    { firmwareVersion: '2.7.26', expectedCount: 1 },
    { firmwareVersion: '2.8.4', expectedCount: 0 }
  ])('$firmwareVersion gives the phone $expectedCount unreadable packets', async (testCase) => {
    const { clock, addClient } = createTestMesh()
    const outsider = addClient({ firmwareVersion: testCase.firmwareVersion, channels: [] })
    addClient().sendText('ciao')
    await clock.advance(FLOOD_MS)
    const packets = outsider.readFrames('packet').filter(({ payloadVariant }) => payloadVariant.case === 'encrypted')
    expect(packets).toHaveLength(testCase.expectedCount)
  })
})

describe('a text id that another sender has used', () => {
  async function sendSameIdTwice(options, sendSecondCopy) {
    const { clock, mesh, addClient } = createTestMesh()
    const [author, forwarder, receiver] = [addClient(), addClient(), addClient(options)]
    mesh.setInRange(forwarder.tracker, false)
    author.sendText('ciao', { id: 42 })
    await clock.advance(FLOOD_MS)
    mesh.setInRange(forwarder.tracker, true)
    mesh.setInRange(author.tracker, false)
    sendSecondCopy(forwarder, { id: 42, wantAck: true })
    await clock.advance(FLOOD_MS)
    return { forwarder, receiver }
  }
  const sendText = (client, header) => client.sendText('ciao', header)

  test.each([
    { firmwareVersion: '2.7.17', expectedCount: 2 },
    { firmwareVersion: '2.7.18', expectedCount: 1 },
    { firmwareVersion: '2.8.4', expectedCount: 1 }
  ])('is delivered $expectedCount times on $firmwareVersion', async ({ firmwareVersion, expectedCount }) => {
    const { receiver } = await sendSameIdTwice({ firmwareVersion }, sendText)
    expect(receiver.readTexts()).toHaveLength(expectedCount)
  })

  test('is still relayed by a direct neighbour of its sender', async () => {
    const { forwarder } = await sendSameIdTwice({}, sendText)
    expect(forwarder.readOutcomes(42)).toEqual([RoutingError.NONE])
  })

  test('is dropped on the private port too', async () => {
    const { receiver } = await sendSameIdTwice({}, (client, header) => client.sendPrivate(header))
    expect(receiver.readFrames('packet').filter(({ id }) => id === 42)).toHaveLength(1)
  })
})
