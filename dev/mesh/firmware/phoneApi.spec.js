import { fromBinary } from '@bufbuild/protobuf'
import { Mesh, Telemetry } from '@meshtastic/protobufs'

import { PortNum, RoutingError } from '../protobuf'
import { createTestMesh, GROUP_CHANNEL, openClient } from '../specSupport'

const POSITION = { lat: 46.5432101, lon: 12.1234501, altitude: 2100 }

const decodePosition = ({ payload }) => fromBinary(Mesh.PositionSchema, payload)

describe('handshake', () => {
  test('sends the frames in the order of the firmware', () => {
    const types = createTestMesh()
      .addClient()
      .readFrames()
      .map((frame) => frame.case)
    expect([...new Set(types)].join(' ')).toBe(
      'myInfo deviceuiConfig nodeInfo metadata channel config moduleConfig fileInfo configCompleteId'
    )
  })

  test('2.8 replays a cached position as a packet without RSSI', () => {
    const tracker = createTestMesh().mesh.addTracker({ firmwareVersion: '2.8.4' })
    tracker.addKnownNode({ nodeNumber: 5, longName: 'Rifugio', position: POSITION })
    const client = openClient(tracker)
    expect(client.readFrames('nodeInfo').at(-1).position).toBeUndefined()
    expect(client.readPackets(PortNum.POSITION_APP)).toMatchObject([{ from: 5, rxRssi: 0 }])
  })
})

describe('sending', () => {
  test('a second text within 2 s gets a successful QueueStatus and then a NAK', () => {
    const client = createTestMesh().addClient()
    client.sendText('first')
    const packetId = client.sendText('second')
    expect(client.readStatus(packetId)).toBe(0)
    expect(client.readOutcomes(packetId)).toEqual([RoutingError.RATE_LIMIT_EXCEEDED])
  })

  test('2.7 loses the rate limit NAK of a packet without `from`', () => {
    const client = createTestMesh().addClient()
    client.sendText('first')
    expect(client.readOutcomes(client.sendText('second', { from: 0 }))).toEqual([])
  })

  test('a refused id cannot be used again, even after a reconnect', async () => {
    const { clock, addClient, listTransmissions } = createTestMesh()
    const client = addClient()
    client.tracker.setDutyCycleExceeded(true)
    client.sendText('ciao', { id: 42 })
    client.tracker.setDutyCycleExceeded(false)
    client.close()
    openClient(client.tracker).sendText('ciao', { id: 42 })
    await clock.advance(20_000)
    expect(listTransmissions('text')).toEqual([])
  })

  test.each([
    { byteLength: 231, expectedStatus: 0 },
    { byteLength: 232, expectedStatus: RoutingError.TOO_LARGE },
    { byteLength: 234, expectedStatus: undefined }
  ])('a private payload of $byteLength bytes has the status $expectedStatus', ({ byteLength, expectedStatus }) => {
    const client = createTestMesh().addClient()
    expect(client.readStatus(client.sendPrivate({}, byteLength))).toBe(expectedStatus)
  })

  test('a tracker without a region does not transmit', () => {
    const client = createTestMesh().addClient({ isConfigured: false })
    expect(client.readStatus(client.sendText('ciao'))).toBe(34)
  })

  test('the duty cycle stops a tracker after 360 s of airtime in an hour', async () => {
    const { clock, mesh, addClient } = createTestMesh()
    const client = addClient()
    while (client.readStatus(client.sendPrivate({}, 200)) !== RoutingError.DUTY_CYCLE_LIMIT) await clock.advance(5000)
    const totalMs = mesh.transmissions.reduce((sum, { airtimeMs }) => sum + airtimeMs, 0)
    expect(Math.floor(totalMs / 10_000)).toBe(36)
  })
})

describe('to-phone queue', () => {
  async function overflowQueue(sendLastPacket) {
    const { clock, addClient } = createTestMesh()
    const [sender, receiver] = [addClient(), addClient({ firmwareVersion: '2.8.4' })]
    for (let index = 0; index < 20; index++) {
      sender.sendPrivate({ hopLimit: 0 })
      await clock.advance(1000)
    }
    const packetId = sendLastPacket(sender)
    await clock.advance(5000)
    return receiver.readFrames('packet').some(({ id }) => id === packetId)
  }

  test('a full queue drops a private packet', async () => {
    expect(await overflowQueue((client) => client.sendPrivate())).toBe(false)
  })

  test('a full queue makes room for a text', async () => {
    expect(await overflowQueue((client) => client.sendText('ciao'))).toBe(true)
  })
})

describe('automatic packets', () => {
  test('telemetry reports the battery and the airtime of the last hour', async () => {
    const { clock, addClient } = createTestMesh()
    const client = addClient({ battery: 58 })
    client.tracker.setExtraAirtimePercent(6)
    await clock.advance(60_000)
    const [{ data }] = client.readPackets(PortNum.TELEMETRY_APP)
    const metrics = fromBinary(Telemetry.TelemetrySchema, data.payload).variant.value
    expect(metrics).toMatchObject({ batteryLevel: 58, airUtilTx: 6 })
  })

  test.each([
    { firmwareVersion: '2.7.26', channelName: 'LongFast', precisionBits: 13 },
    { firmwareVersion: '2.8.4', channelName: GROUP_CHANNEL.name, precisionBits: 32 }
  ])('$firmwareVersion with a factory primary sends positions on $channelName', async (testCase) => {
    const { clock, addClient, listTransmissions } = createTestMesh()
    const channels = [{ ...GROUP_CHANNEL, positionPrecision: 32 }]
    addClient({ firmwareVersion: testCase.firmwareVersion, channels, position: POSITION })
    await clock.advance(20_000)
    const [transmission] = listTransmissions('position')
    expect(transmission.channelName).toBe(testCase.channelName)
    expect(decodePosition(transmission).precisionBits).toBe(testCase.precisionBits)
  })

  test.each([
    { northDegrees: 0.0001, expectedCount: 1 },
    { northDegrees: 0.002, expectedCount: 2 }
  ])('a move of $northDegrees° makes $expectedCount broadcasts in 6 minutes', async (testCase) => {
    const { clock, addClient, listTransmissions } = createTestMesh()
    const { tracker } = addClient({ position: POSITION })
    await clock.advance(20_000)
    tracker.setPosition({ ...POSITION, lat: POSITION.lat + testCase.northDegrees })
    await clock.advance(340_000)
    expect(listTransmissions('position')).toHaveLength(testCase.expectedCount)
  })

  test('a tracker asks an unknown sender for its name', async () => {
    const { clock, addClient } = createTestMesh()
    const receiver = addClient()
    addClient({ name: 'Nerina' }).sendText('ciao')
    await clock.advance(25_000)
    const [{ data }] = receiver.readPackets(PortNum.NODEINFO_APP)
    expect(fromBinary(Mesh.UserSchema, data.payload).longName).toBe('Nerina')
  })
})
