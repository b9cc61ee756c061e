import { createGroup, createMessage, createReceipt } from '../../dev/server/builders'
import { createClient, createRegisteredClient } from './serverClient'
import { describeBothServers } from './serverTargets'

const PING = { type: 'ping' }

describeBothServers('socket', (target) => {
  let client
  let otherClient
  let group

  beforeEach(async () => {
    client = await createRegisteredClient(target)
    otherClient = await createRegisteredClient(target)
    group = createGroup()
  })

  function createReceiptFrame(...receipts) {
    return { type: 'receipt', groupId: group.groupId, receipts }
  }

  test('an unregistered device is accepted, then closed with 4401', async () => {
    const socket = await createClient(target).openSocket()

    expect(await socket.closeCode).toBe(4401)
  })

  describe('join', () => {
    test('joined has the epoch and head of the log', async () => {
      await client.uploadMessage(group)
      const { logEpoch } = (await client.listEvents(group)).body
      const socket = await client.openSocket()

      const frame = await socket.exchangeFrame({ type: 'join', groups: [group] })

      expect(frame).toEqual({ type: 'joined', groups: [{ groupId: group.groupId, logEpoch, headSequence: 1 }] })
    })

    test('joined omits a group whose token is wrong', async () => {
      const socket = await client.openSocket()
      const groups = [{ ...createGroup(), accessToken: group.accessToken }, group]

      const frame = await socket.exchangeFrame({ type: 'join', groups })

      expect(frame.groups).toMatchObject([{ groupId: group.groupId }])
    })

    test('a wrong token subscribes to nothing', async () => {
      const socket = await client.openJoinedSocket({ ...group, accessToken: createGroup().accessToken })

      await otherClient.uploadMessage(group)

      expect(await socket.exchangeFrame(PING)).toEqual({ type: 'pong', groups: [] })
    })

    test('the 101st group is refused', async () => {
      const socket = await client.openJoinedSocket(...Array.from({ length: 100 }, createGroup))

      const frame = await socket.exchangeFrame({ type: 'join', groups: [group] })

      expect(frame).toMatchObject({ type: 'error', code: 'invalid', field: 'groups' })
    })

    test('a group that was left delivers nothing', async () => {
      const socket = await client.openJoinedSocket(group)
      socket.sendFrame({ type: 'leave', groupIds: [group.groupId] })
      await socket.exchangeFrame(PING)

      await otherClient.uploadMessage(group)

      expect(await socket.exchangeFrame(PING)).toEqual({ type: 'pong', groups: [] })
    })

    test('pong has the current head', async () => {
      const socket = await client.openJoinedSocket(group)
      await otherClient.uploadMessage(group)
      await socket.receiveFrame()

      const frame = await socket.exchangeFrame(PING)

      expect(frame).toMatchObject({ type: 'pong', groups: [{ groupId: group.groupId, headSequence: 1 }] })
    })
  })

  describe('messages', () => {
    test('a member receives the event that the log holds', async () => {
      const socket = await client.openJoinedSocket(group)

      await otherClient.uploadMessage(group)

      expect([await socket.receiveFrame()]).toEqual((await client.listEvents(group)).body.events)
    })

    test('the uploader receives the message, then its acknowledgement', async () => {
      const socket = await client.openJoinedSocket(group)
      const message = createMessage()

      await client.uploadMessage(group, message)

      expect(await socket.receiveFrame()).toMatchObject({ type: 'message', id: message.id })
      const expectedAck = { type: 'message:ack', groupId: group.groupId, id: message.id, sequence: 1 }
      expect(await socket.receiveFrame()).toEqual(expectedAck)
    })

    test('a repeat by the uploader is published again', async () => {
      const message = createMessage()
      await otherClient.uploadMessage(group, message)
      const socket = await client.openJoinedSocket(group)

      await otherClient.uploadMessage(group, message)

      expect(await socket.receiveFrame()).toMatchObject({ type: 'message', id: message.id, sequence: 1 })
    })

    test('a repeat by another device is only acknowledged', async () => {
      const message = createMessage()
      await otherClient.uploadMessage(group, message)
      const socket = await client.openJoinedSocket(group)

      await client.uploadMessage(group, message)

      expect(await socket.receiveFrame()).toMatchObject({ type: 'message:ack', id: message.id, sequence: 1 })
    })
  })

  describe('receipts', () => {
    test('a receipt for an unknown message returns to its sender as an event', async () => {
      const socket = await client.openJoinedSocket(group)
      const receiptFrame = createReceiptFrame(createReceipt({ via: 'radio' }))

      const frame = await socket.exchangeFrame(receiptFrame)

      expect(frame).toEqual({ ...receiptFrame, sequence: 1, storedAt: expect.any(String) })
    })

    test('another member receives the event that the log holds', async () => {
      const socket = await client.openJoinedSocket(group)
      const otherSocket = await otherClient.openJoinedSocket(group)

      otherSocket.sendFrame(createReceiptFrame(createReceipt()))

      expect([await socket.receiveFrame()]).toEqual((await client.listEvents(group)).body.events)
    })

    test('a stored receipt is not appended again, whatever its route', async () => {
      const socket = await client.openJoinedSocket(group)
      const [storedReceipt, newReceipt] = [createReceipt(), createReceipt()]
      await socket.exchangeFrame(createReceiptFrame(storedReceipt))

      const frame = await socket.exchangeFrame(createReceiptFrame({ ...storedReceipt, via: 'radio' }, newReceipt))

      expect(frame).toMatchObject({ sequence: 2, receipts: [newReceipt] })
    })

    test('a receipt that one frame repeats is stored once', async () => {
      const socket = await client.openJoinedSocket(group)
      const receipt = createReceipt()

      expect((await socket.exchangeFrame(createReceiptFrame(receipt, receipt))).receipts).toEqual([receipt])
    })

    test('no event has more than 200 receipts', async () => {
      const socket = await client.openJoinedSocket(group)

      socket.sendFrame(createReceiptFrame(...Array.from({ length: 200 }, () => createReceipt())))
      socket.sendFrame(createReceiptFrame(createReceipt()))

      expect((await socket.receiveFrame()).receipts).toHaveLength(200)
      expect((await socket.receiveFrame()).receipts).toHaveLength(1)
    })

    test('a receipt for a group that the socket has not joined is refused', async () => {
      const socket = await client.openSocket()

      const frame = await socket.exchangeFrame(createReceiptFrame(createReceipt()))

      expect(frame).toMatchObject({ type: 'error', code: 'not_joined', field: 'groupId' })
    })

    test.each([
      ['receipts.1.via', [createReceipt(), createReceipt({ via: 'pigeon' })]],
      ['receipts.0.memberId', [createReceipt({ memberId: 'ABCDEF01' })]],
      ['receipts', Array.from({ length: 201 }, () => createReceipt())]
    ])('an invalid %s is refused by name', async (field, receipts) => {
      const socket = await client.openJoinedSocket(group)

      const frame = await socket.exchangeFrame(createReceiptFrame(...receipts))

      expect(frame).toMatchObject({ type: 'error', code: 'invalid', field })
    })
  })

  describe('invalid frames', () => {
    test('malformed JSON gets an error and the socket stays usable', async () => {
      const socket = await client.openSocket()

      expect(await socket.exchangeFrame('{')).toMatchObject({ type: 'error', code: 'parse_error' })
      expect(await socket.exchangeFrame(PING)).toMatchObject({ type: 'pong' })
    })

    test('an unknown type is refused by name', async () => {
      const socket = await client.openSocket()

      expect(await socket.exchangeFrame({ type: 'typing' })).toMatchObject({ type: 'error', field: 'type' })
    })

    test('a frame above 64 KiB closes the socket with 1009', async () => {
      const socket = await client.openSocket()

      socket.sendFrame({ ...PING, padding: 'x'.repeat(64 * 1024) })

      expect(await socket.closeCode).toBe(1009)
    })
  })
})

describeBothServers(
  'heartbeat',
  (target) => {
    test('a silent socket receives pong frames', async () => {
      const socket = await (await createRegisteredClient(target)).openSocket()

      expect(await socket.receiveFrame()).toEqual({ type: 'pong', groups: [] })
      expect(await socket.receiveFrame()).toEqual({ type: 'pong', groups: [] })
    })
  },
  { heartbeatMs: 100 }
)
