import { createWorld } from '../../dev/world'
import { selectHasInternet } from '../../src/store/connectivity'
import { cancelMessage, retryMessage, sendText } from '../../src/store/outbox'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { createGroupWorld, OFFLINE, ONLINE, RADIO_ONLY, readLastMessage, readLastReach } from '../support/groups'

const readState = async (phone, groupId) => (await readLastMessage(phone, groupId)).state

async function createQueuedMessage() {
  const groupWorld = await createGroupWorld([OFFLINE, ONLINE])
  const [anna, bruno] = groupWorld.phones
  const { id } = await anna.dispatch(sendText(groupWorld.groupId, 'Queued'))
  return { ...groupWorld, anna, bruno, id }
}

/** Makes the server answer the phone's uploads with `createResponse(request)`, when that returns a response. */
function interceptUploads(phone, createResponse) {
  const { fetch } = phone.platform.network
  phone.platform.network.fetch = async (request) =>
    (request.url.endsWith('/messages') && (await createResponse(request.clone()))) || fetch(request)
}

test('onboarding, creating and joining work with no connection, and the chat syncs later', async () => {
  const world = createWorld()
  const anna = await world.addPhone({ name: 'Anna', hasInternet: false })
  const bruno = await world.addPhone({ name: 'Bruno', hasInternet: false })
  const groupId = await world.createGroup('Trailhead', [anna, bruno])
  await anna.dispatch(sendText(groupId, 'Ready?'))

  anna.setInternet(true)
  await world.clock.advance(MINUTE_MS)
  bruno.setInternet(true)
  await world.clock.advance(MINUTE_MS)

  expect(await readLastReach(anna, groupId)).toBe('1/1')
})

test('a queued message survives a restart', async () => {
  const { clock, anna, bruno, groupId } = await createQueuedMessage()

  await anna.restart()
  anna.setInternet(true)
  await clock.advance(MINUTE_MS)

  expect(await bruno.readBodies(groupId)).toEqual(['Queued'])
})

test('a message fails after 24 hours queued, and not before', async () => {
  const { clock, anna, groupId } = await createQueuedMessage()

  await clock.advance(DAY_MS - SECOND_MS)
  expect(await readState(anna, groupId)).toBe('queued')
  await clock.advance(SECOND_MS)

  expect(await readState(anna, groupId)).toBe('failed')
})

test('a failed message is sent only when the user retries it', async () => {
  const { clock, anna, bruno, groupId, id } = await createQueuedMessage()
  await clock.advance(DAY_MS)
  anna.setInternet(true)
  await clock.advance(MINUTE_MS)
  expect(await bruno.readBodies(groupId)).toEqual([])

  await anna.dispatch(retryMessage(id))
  await clock.advance(SECOND_MS)

  expect(await bruno.readBodies(groupId)).toEqual(['Queued'])
})

test('a cancelled message is never sent, also after a restart', async () => {
  const { clock, anna, bruno, groupId, id } = await createQueuedMessage()

  await anna.dispatch(cancelMessage(id))
  await anna.restart()
  anna.setInternet(true)
  await clock.advance(MINUTE_MS)

  expect(await anna.readBodies(groupId)).toEqual([])
  expect(await bruno.readBodies(groupId)).toEqual([])
})

test('a message whose upload went unanswered cannot be cancelled', async () => {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, ONLINE])
  const [anna] = phones
  anna.platform.network.setMode('unresponsive')
  const { id } = await anna.dispatch(sendText(groupId, 'Maybe stored'))
  await clock.advance(MINUTE_MS)

  expect(await anna.dispatch(cancelMessage(id))).toBe(false)
})

test('one bar of signal that carries no data stops counting as internet', async () => {
  const { clock, phones } = await createGroupWorld([ONLINE])
  const [anna] = phones

  anna.platform.network.setMode('unresponsive')
  await clock.advance(35 * SECOND_MS)

  expect(anna.select(selectHasInternet)).toBe(false)
})

test('an upload that times out after 10 seconds is retried', async () => {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, ONLINE])
  const [anna] = phones
  let attemptCount = 0
  interceptUploads(anna, () => (attemptCount += 1) === 1 && new Promise(() => {}))

  await anna.dispatch(sendText(groupId, 'Slow'))
  await clock.advance(10 * SECOND_MS)
  expect(await readState(anna, groupId)).toBe('queued')
  await clock.advance(SECOND_MS)

  expect(await readState(anna, groupId)).toBe('sent')
})

test("a captive portal's 200 response does not mark a message as sent", async () => {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, ONLINE])
  const [anna] = phones
  interceptUploads(anna, () => Response.json({ login: 'required' }))

  await anna.dispatch(sendText(groupId, 'Hut wifi'))
  await clock.advance(MINUTE_MS)

  expect(await readState(anna, groupId)).toBe('queued')
})

test('a refused message stays queued without blocking the next one', async () => {
  const { clock, anna, groupId, id } = await createQueuedMessage()
  await anna.dispatch(sendText(groupId, 'Next'))
  interceptUploads(anna, async (request) => (await request.json()).id === id && Response.json({}, { status: 400 }))

  anna.setInternet(true)
  await clock.advance(MINUTE_MS)

  expect((await anna.readMessages(groupId)).map(({ state }) => state)).toEqual(['queued', 'sent'])
})

test('a phone that the server has forgotten registers again', async () => {
  const { clock, server, phones, groupId } = await createGroupWorld([ONLINE, ONLINE])
  const [anna] = phones
  server.forgetDevices()

  await anna.dispatch(sendText(groupId, 'Still here'))
  await clock.advance(MINUTE_MS)

  expect(await readLastReach(anna, groupId)).toBe('1/1')
})

test('a message sent by radio never fails, and is uploaded days later for the member without a tracker', async () => {
  const { clock, phones, groupId } = await createGroupWorld([RADIO_ONLY, RADIO_ONLY, OFFLINE])
  const [anna, , carla] = phones
  await anna.dispatch(sendText(groupId, 'Radio first'))
  await clock.advance(MINUTE_MS)
  anna.setClockOffset(2 * DAY_MS)
  await clock.advance(HOUR_MS)

  anna.setInternet(true)
  carla.setInternet(true)
  await clock.advance(MINUTE_MS)

  expect(await carla.readBodies(groupId)).toEqual(['Radio first'])
})
