import { leaveGroup } from '../../src/store/groups'
import { selectMembers } from '../../src/store/members'
import { sendText } from '../../src/store/outbox'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/tools/durations'
import {
  addCompanion,
  BOTH_ROUTES,
  createGroupWorld,
  OFFLINE,
  ONLINE,
  RADIO_ONLY,
  readLastMessage,
  readLastReach
} from '../support/groups'

test('a text that waited 25 hours for the tracker reaches the radio-only member', async () => {
  const { clock, phones, groupId } = await createGroupWorld([BOTH_ROUTES, RADIO_ONLY])
  const [anna, bruno] = phones
  anna.tracker.powerOff()
  await anna.dispatch(sendText(groupId, 'Yesterday'))
  await clock.advance(MINUTE_MS)
  phones.forEach((phone) => phone.setClockOffset(DAY_MS + HOUR_MS))

  anna.tracker.powerOn()
  await clock.advance(15 * MINUTE_MS)

  expect(await bruno.readBodies(groupId)).toEqual(['Yesterday'])
})

test("a member who missed a companion's text gets it from another member", async () => {
  const groupWorld = await createGroupWorld([RADIO_ONLY, RADIO_ONLY])
  const { clock, mesh, phones, groupId } = groupWorld
  const hans = addCompanion(groupWorld, phones[0])
  mesh.setInRange(phones[1].tracker, false)
  hans.sendText('Bridge closed')
  await clock.advance(5 * MINUTE_MS)

  mesh.setInRange(phones[1].tracker, true)
  await clock.advance(5 * MINUTE_MS)

  expect(await phones[1].readBodies(groupId)).toEqual(['Bridge closed'])
  expect(hans.messages).toEqual([])
})

test('a member who missed a profile learns of the new tracker', async () => {
  const { world, clock, mesh, phones, groupId } = await createGroupWorld([RADIO_ONLY, OFFLINE])
  const [anna, bruno] = phones
  mesh.addStranger({ name: 'Repeater' })
  mesh.setInRange(anna.tracker, false)
  await world.addTracker(bruno)
  await clock.advance(5 * MINUTE_MS)

  mesh.setInRange(anna.tracker, true)
  await clock.advance(40 * MINUTE_MS)

  expect(anna.select(selectMembers, groupId)).toMatchObject([
    { displayName: 'Bruno', nodeNumber: bruno.tracker.nodeNumber }
  ])
})

test('a phone that catches up does not expect a later joiner to have earlier messages', async () => {
  const { world, clock, phones, groupId } = await createGroupWorld([ONLINE, RADIO_ONLY])
  const [anna, bruno] = phones
  await anna.dispatch(sendText(groupId, 'Before Carla'))
  await clock.advance(MINUTE_MS)
  await world.invite(groupId, anna, await world.addPhone({ name: 'Carla' }))
  await clock.advance(MINUTE_MS)

  bruno.setInternet(true)
  await clock.advance(MINUTE_MS)

  expect(await readLastReach(bruno, groupId)).toBe('1/1')
})

test('a departure that no node hears does not count as telling the group', async () => {
  const { clock, mesh, phones, groupId } = await createGroupWorld([RADIO_ONLY, RADIO_ONLY])
  mesh.setInRange(phones[0].tracker, false)

  expect(await clock.runUntil(phones[0].dispatch(leaveGroup(groupId)))).toEqual({ isGroupInformed: false })
})

test('a failed message becomes sent when a member proves to have it', async () => {
  const { clock, mesh, phones, groupId } = await createGroupWorld([RADIO_ONLY, RADIO_ONLY])
  const [anna] = phones
  mesh.setLossRule((transmission, receiver) => receiver === anna.tracker)
  await anna.dispatch(sendText(groupId, 'Unconfirmed'))
  await clock.advance(MINUTE_MS)
  anna.setClockOffset(DAY_MS)
  await clock.runUntil(async () => (await readLastMessage(anna, groupId)).state === 'failed', 2 * HOUR_MS)

  mesh.setLossRule(null)
  await clock.advance(40 * MINUTE_MS)

  expect((await readLastMessage(anna, groupId)).state).toBe('sent')
})
