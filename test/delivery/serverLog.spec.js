import { encryptText } from '../../src/protocol/envelope'
import { createRandomUuid } from '../../src/protocol/identifiers'
import { leaveGroup } from '../../src/store/groups'
import { selectMembers } from '../../src/store/members'
import { selectChatSummary } from '../../src/store/messages'
import { sendText } from '../../src/store/outbox'
import { selectIncomingSosAlerts, startSos } from '../../src/store/sos'
import { MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { delay } from '../../src/tools/timer'
import { createGroupWorld, OFFLINE, ONLINE, readLastMessage, readLastReach } from '../support/groups'

const postEnvelope = (phone, groupId, createCiphertext) =>
  phone.dispatch((dispatch, getState, { api, keyring, platform: { crypto } }) => {
    const id = createRandomUuid(crypto)
    const encrypt = (text) =>
      encryptText(crypto, { key: keyring.getGroupKeys(groupId).key, text, additionalData: `${groupId}:${id}` })
    return api.postMessage(groupId, { id, ciphertext: createCiphertext(encrypt) })
  })

test.each([
  ['does not decrypt', () => 'A'.repeat(80)],
  ['is not JSON', (encrypt) => encrypt('{"b":')],
  ['is nested 5,000 levels deep', (encrypt) => encrypt(`{"v":1,"z":${'['.repeat(5000)}${']'.repeat(5000)}}`)],
  ['has an unknown kind', (encrypt) => encrypt('{"v":1,"k":"constructor","t":1}')],
  ['carries a message of another id', (encrypt) => encrypt('{"b":"x","v":1,"i":"AAAAAQAAAAE","t":1,"k":"t"}')]
])('an envelope that %s is skipped, and the next one arrives', async (_, createCiphertext) => {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, ONLINE])
  const [anna, bruno] = phones

  await postEnvelope(anna, groupId, createCiphertext)
  await anna.dispatch(sendText(groupId, 'Valid'))
  await clock.advance(SECOND_MS)

  expect(await bruno.readBodies(groupId)).toEqual(['Valid'])
})

test('a message published while the socket was half-open arrives', async () => {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, ONLINE])
  const [anna, bruno] = phones
  bruno.platform.network.halfOpenSockets()

  await anna.dispatch(sendText(groupId, 'Lost frame'))
  await clock.advance(MINUTE_MS)

  expect(await bruno.readBodies(groupId)).toEqual(['Lost frame'])
})

test('a sender who was offline learns whom the message reached', async () => {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, OFFLINE, OFFLINE])
  const [anna, bruno] = phones
  await anna.dispatch(sendText(groupId, 'Ciao'))
  await clock.advance(SECOND_MS)
  anna.setInternet(false)
  bruno.setInternet(true)
  await clock.advance(MINUTE_MS)

  anna.setInternet(true)
  await clock.advance(MINUTE_MS)

  expect(await readLastReach(anna, groupId)).toBe('1/2')
})

test('a message that arrives more than 5 minutes late has its delay', async () => {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, OFFLINE])
  const [anna, bruno] = phones
  await anna.dispatch(sendText(groupId, 'Late'))
  await clock.advance(20 * MINUTE_MS)

  bruno.setInternet(true)
  await clock.advance(SECOND_MS)

  expect(Math.round((await readLastMessage(bruno, groupId)).delayMs / MINUTE_MS)).toBe(20)
})

describe('a member who joins later', () => {
  async function joinLater() {
    const { world, clock, phones, groupId } = await createGroupWorld([ONLINE, ONLINE])
    await phones[0].dispatch(sendText(groupId, 'Before Carla'))
    await clock.advance(MINUTE_MS)
    const carla = await world.addPhone({ name: 'Carla' })
    await world.invite(groupId, phones[0], carla)
    await clock.advance(MINUTE_MS)
    return { anna: phones[0], carla, groupId }
  }

  test('sees the history, with nothing unread and no notification', async () => {
    const { carla, groupId } = await joinLater()

    expect(carla.select(selectChatSummary, groupId)).toMatchObject({
      lastMessage: { body: 'Before Carla' },
      unreadCount: 0
    })
    expect(carla.platform.notifications.history).toEqual([])
  })

  test('does not change the reached count of an earlier message', async () => {
    const { anna, groupId } = await joinLater()

    expect(await readLastReach(anna, groupId)).toBe('1/1')
  })

  test('learns the names of the others', async () => {
    const { carla, groupId } = await joinLater()

    expect(
      carla
        .select(selectMembers, groupId)
        .map(({ displayName }) => displayName)
        .sort()
    ).toEqual(['Anna', 'Bruno'])
  })
})

test('a member who has left no longer counts', async () => {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, ONLINE, ONLINE])
  const [anna, , carla] = phones
  await clock.runUntil(carla.dispatch(leaveGroup(groupId)))

  await anna.dispatch(sendText(groupId, 'Two of us now'))
  await clock.advance(SECOND_MS)

  expect(await readLastReach(anna, groupId)).toBe('1/1')
})

describe('on a link that needs 100 seconds for a page', () => {
  async function reconnectSlowly() {
    const { clock, phones, groupId } = await createGroupWorld([ONLINE, OFFLINE])
    const [anna, bruno] = phones
    await anna.dispatch(sendText(groupId, 'Backlog'))
    const { fetch } = bruno.platform.network
    bruno.platform.network.fetch = async (request) => {
      await delay(clock, 100 * SECOND_MS)
      return fetch(request)
    }
    bruno.setInternet(true)
    await clock.advance(20 * SECOND_MS)
    return { clock, anna, bruno, groupId }
  }

  test('the backlog arrives', async () => {
    const { clock, bruno, groupId } = await reconnectSlowly()

    await clock.advance(5 * MINUTE_MS)

    expect(await bruno.readBodies(groupId)).toEqual(['Backlog'])
  })

  test('a new SOS shows before the backlog', async () => {
    const { clock, anna, bruno, groupId } = await reconnectSlowly()

    await anna.dispatch(startSos(groupId))
    await clock.advance(SECOND_MS)

    expect(bruno.select(selectIncomingSosAlerts)).toHaveLength(1)
  })
})

test.each([
  [10, 1],
  [120, 0]
])('joining %d minutes after the last alert of an SOS raises %d alarms', async (minutes, expectedAlarmCount) => {
  const { world, clock, phones, groupId } = await createGroupWorld([ONLINE])
  const [anna] = phones
  await anna.dispatch(startSos(groupId))
  await clock.advance(SECOND_MS)
  anna.setInternet(false)
  await clock.advance(minutes * MINUTE_MS)
  const carla = await world.addPhone({ name: 'Carla' })

  await world.invite(groupId, anna, carla)
  await clock.advance(SECOND_MS)

  expect(carla.select(selectIncomingSosAlerts)).toHaveLength(1)
  expect(carla.platform.notifications.history).toHaveLength(expectedAlarmCount)
})
