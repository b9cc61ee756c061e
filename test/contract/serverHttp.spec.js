import { createGroup, createIdentity, createMessage } from '../../dev/server/builders'
import { createClient, createRegisteredClient } from './serverClient'
import { describeBothServers } from './serverTargets'

const ISO_TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/)

describeBothServers('HTTP API', (target) => {
  let client
  let group

  beforeEach(async () => {
    client = await createRegisteredClient(target)
    group = createGroup()
  })

  describe('devices', () => {
    test('a new device is registered with 201', async () => {
      const identity = createIdentity()

      const response = await createClient(target, identity).register()

      expect(response).toEqual({ status: 201, body: { deviceUserId: identity.deviceUserId } })
    })

    test('a repeated registration returns 200', async () => {
      expect(await client.register()).toMatchObject({ status: 200 })
    })

    test('another secret for a registered id returns 409', async () => {
      const otherClient = createClient(target, { ...client.identity, secret: createIdentity().secret })

      expect(await otherClient.register()).toMatchObject({ status: 409, body: { code: 'device_conflict' } })
    })

    test('a deleted device gets 401', async () => {
      expect(await client.sendRequest('DELETE', '/devices/me')).toEqual({ status: 204 })

      expect(await client.listEvents(group)).toMatchObject({ status: 401, body: { code: 'not_authenticated' } })
    })

    test('a wrong secret gets 401', async () => {
      const otherClient = createClient(target, { ...client.identity, secret: createIdentity().secret })

      expect(await otherClient.uploadMessage(group)).toMatchObject({ status: 401 })
    })
  })

  describe('messages', () => {
    test('the first message of a group has sequence 1', async () => {
      const message = createMessage()

      const response = await client.uploadMessage(group, message)

      expect(response).toEqual({ status: 201, body: { id: message.id, sequence: 1, storedAt: ISO_TIMESTAMP } })
    })

    test('a repeat from another device returns 200 with the first result', async () => {
      const message = createMessage()
      const firstResponse = await client.uploadMessage(group, message)
      const otherClient = await createRegisteredClient(target)

      const response = await otherClient.uploadMessage(group, { ...createMessage(), id: message.id })

      expect(response).toEqual({ status: 200, body: firstResponse.body })
    })

    test.each(['uploadMessage', 'listEvents'])("%s with another group's token returns 403", async (method) => {
      const response = await client[method]({ ...group, accessToken: createGroup().accessToken })

      expect(response).toMatchObject({ status: 403, body: { code: 'invalid_group_token' } })
    })

    test('a ciphertext of 16 KiB is stored', async () => {
      expect(await client.uploadMessage(group, createMessage(16 * 1024))).toMatchObject({ status: 201 })
    })

    test.each([
      ['an upper-case id', 'id', 'AAAAAAAA-AAAA-4AAA-8AAA-AAAAAAAAAAAA'],
      ['a padded ciphertext', 'ciphertext', 'AA=='],
      ['a missing ciphertext', 'ciphertext', undefined],
      ['a ciphertext above 16 KiB', 'ciphertext', createMessage(16 * 1024 + 1).ciphertext]
    ])('%s returns 400 with the field', async (_title, field, value) => {
      const response = await client.uploadMessage(group, { ...createMessage(), [field]: value })

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid', field } })
    })

    test('malformed JSON returns 400', async () => {
      expect(await client.uploadMessage(group, '{"id":')).toMatchObject({ status: 400, body: { code: 'parse_error' } })
    })

    test('a body above 32 KiB returns 413', async () => {
      const response = await client.uploadMessage(group, createMessage(32 * 1024))

      expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } })
    })
  })

  describe('events', () => {
    test('a group without events has head 0', async () => {
      const { body } = await client.listEvents(group)

      expect(body).toEqual({ events: [], logEpoch: expect.any(String), lastSequence: 0, headSequence: 0 })
    })

    test('the first message keeps the epoch of the empty log', async () => {
      const { logEpoch } = (await client.listEvents(group)).body

      await client.uploadMessage(group)

      expect((await client.listEvents(group)).body.logEpoch).toBe(logEpoch)
    })

    test('a message event names its type, group and uploader', async () => {
      const message = createMessage()
      const { storedAt } = (await client.uploadMessage(group, message)).body

      const { events } = (await client.listEvents(group)).body

      const senderId = client.identity.deviceUserId
      expect(events).toEqual([{ type: 'message', groupId: group.groupId, sequence: 1, senderId, storedAt, ...message }])
    })

    test('pages of 200 events continue from lastSequence', async () => {
      await Promise.all(Array.from({ length: 205 }, () => client.uploadMessage(group)))

      const firstPage = (await client.listEvents(group)).body
      const secondPage = (await client.listEvents(group, firstPage.lastSequence)).body

      expect(firstPage).toMatchObject({ lastSequence: 200, headSequence: 205 })
      expect(secondPage.events.map((event) => event.sequence)).toEqual([201, 202, 203, 204, 205])
    })

    test('a cursor ahead of the head gets the head', async () => {
      await client.uploadMessage(group)

      expect((await client.listEvents(group, 9)).body).toMatchObject({ events: [], lastSequence: 1, headSequence: 1 })
    })

    test('a negative afterSequence returns 400 with the field', async () => {
      expect(await client.listEvents(group, -1)).toMatchObject({ status: 400, body: { field: 'afterSequence' } })
    })

    test('lastSequence passes over expired events', async () => {
      await client.uploadMessage(group)
      await client.uploadMessage(group)

      await target.expireAllEvents()

      expect((await client.listEvents(group)).body).toMatchObject({ events: [], lastSequence: 2, headSequence: 2 })
    })

    test('a rotation changes the epoch and keeps the events', async () => {
      await client.uploadMessage(group)
      const pageBefore = (await client.listEvents(group)).body

      await target.rotateEpochs()

      const pageAfter = (await client.listEvents(group)).body
      expect(pageAfter.logEpoch).not.toBe(pageBefore.logEpoch)
      expect(pageAfter.events).toEqual(pageBefore.events)
    })
  })

  describe('statistics', () => {
    test('a listed event is accepted from an unregistered device', async () => {
      const body = { events: [{ name: 'app_opened' }] }

      expect(await createClient(target).sendRequest('POST', '/stats', { body })).toEqual({ status: 204 })
    })

    test('an unlisted event returns 400 with the field', async () => {
      const response = await client.sendRequest('POST', '/stats', { body: { events: [{ name: 'my_position' }] } })

      expect(response).toMatchObject({ status: 400, body: { field: 'events.0.name' } })
    })
  })

  test('an unknown path returns 404', async () => {
    expect(await client.sendRequest('GET', '/groups')).toMatchObject({ status: 404, body: { code: 'not_found' } })
  })

  test('the health check returns 200', async () => {
    expect(await client.sendRequest('GET', '/health')).toEqual({ status: 200, body: { status: 'ok' } })
  })
})
