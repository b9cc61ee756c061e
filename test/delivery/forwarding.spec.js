import { createWorld } from '../../dev/world'
import { selectRadioWaitReason } from '../../src/store/connectivity'
import { leaveGroup } from '../../src/store/groups'
import { selectMembers } from '../../src/store/members'
import { sendText } from '../../src/store/outbox'
import { startSos } from '../../src/store/sos'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { BOTH_ROUTES, createGroupWorld, ONLINE, RADIO_ONLY, readLastMessage, readLastReach } from '../support/groups'

const listNames = (phone, groupId) =>
  phone
    .select(selectMembers, groupId)
    .map(({ displayName }) => displayName)
    .sort()

test('two phones that never had internet create, join and chat by name', async () => {
  const world = createWorld()
  const anna = await world.addPhone({ name: 'Anna', tracker: true, hasInternet: false })
  const bruno = await world.addPhone({ name: 'Bruno', tracker: true, hasInternet: false })
  const groupId = await world.createGroup('Trailhead', [anna, bruno])

  await anna.dispatch(sendText(groupId, 'Ready?'))
  await world.clock.advance(2 * MINUTE_MS)

  expect([listNames(anna, groupId), listNames(bruno, groupId)]).toEqual([['Bruno'], ['Anna']])
  expect(await readLastReach(anna, groupId)).toBe('1/1')
})

test('a radio text reaches the member without a tracker, and the receipt travels back', async () => {
  const { clock, phones, groupId } = await createGroupWorld([RADIO_ONLY, BOTH_ROUTES, ONLINE])
  const [anna, , carla] = phones

  await anna.dispatch(sendText(groupId, 'From the valley'))
  await clock.advance(MINUTE_MS)

  expect(await carla.readBodies(groupId)).toEqual(['From the valley'])
  expect(await readLastReach(anna, groupId)).toBe('2/2')
})

test('an internet text reaches the radio-only member, and the receipt travels back', async () => {
  const { clock, phones, groupId } = await createGroupWorld([RADIO_ONLY, BOTH_ROUTES, ONLINE])
  const [anna, , carla] = phones

  await carla.dispatch(sendText(groupId, 'From town'))
  await clock.advance(2 * MINUTE_MS)

  expect(await anna.readBodies(groupId)).toEqual(['From town'])
  expect(await readLastReach(carla, groupId)).toBe('2/2')
})

test('members who share only a forwarder learn the name of each other', async () => {
  const { world, clock, phones, groupId } = await createGroupWorld([BOTH_ROUTES, ONLINE])
  const dario = await world.addPhone({ name: 'Dario', tracker: true, hasInternet: false })

  await world.invite(groupId, phones[0], dario)
  await clock.advance(40 * MINUTE_MS)

  expect(listNames(dario, groupId)).toEqual(['Anna', 'Bruno'])
  expect(listNames(phones[1], groupId)).toEqual(['Anna', 'Dario'])
})

test('a departure by radio reaches the member without a tracker', async () => {
  const { clock, phones, groupId } = await createGroupWorld([RADIO_ONLY, BOTH_ROUTES, ONLINE])
  const [anna, , carla] = phones

  await clock.runUntil(anna.dispatch(leaveGroup(groupId)))
  await clock.advance(MINUTE_MS)

  expect(listNames(carla, groupId)).toEqual(['Bruno'])
})

test("a receipt returns through a stranger's repeater", async () => {
  const { clock, mesh, phones, groupId } = await createGroupWorld([RADIO_ONLY, RADIO_ONLY])
  const [anna, bruno] = phones
  mesh.addStranger({ name: 'Repeater' })
  mesh.setLink(anna.tracker, bruno.tracker, null)

  await anna.dispatch(sendText(groupId, 'Over the ridge'))
  await clock.advance(MINUTE_MS)

  expect(await readLastReach(anna, groupId)).toBe('1/1')
})

test('a member carries a message to another whom its author never hears', async () => {
  const { clock, mesh, phones, groupId } = await createGroupWorld([RADIO_ONLY, RADIO_ONLY, RADIO_ONLY])
  const [anna, , carla] = phones
  mesh.setInRange(carla.tracker, false)
  await anna.dispatch(sendText(groupId, 'Carried'))
  await clock.advance(2 * HOUR_MS)

  mesh.setInRange(anna.tracker, false)
  mesh.setInRange(carla.tracker, true)
  await clock.advance(15 * MINUTE_MS)

  expect(await carla.readBodies(groupId)).toEqual(['Carried'])
})

test('a text that no node hears stays queued', async () => {
  const { clock, mesh, phones, groupId } = await createGroupWorld([RADIO_ONLY, RADIO_ONLY])
  const [anna] = phones
  mesh.setInRange(anna.tracker, false)

  await anna.dispatch(sendText(groupId, 'Alone'))
  await clock.advance(10 * MINUTE_MS)

  expect(await readLastMessage(anna, groupId)).toMatchObject({ state: 'queued', routes: [], receipts: [] })
})

describe('with the airtime budget spent', () => {
  async function spendBudget(phoneOptions) {
    const groupWorld = await createGroupWorld(phoneOptions)
    const [anna, bruno] = groupWorld.phones
    anna.tracker.setExtraAirtimePercent(6)
    await groupWorld.clock.advance(2 * MINUTE_MS)
    return { ...groupWorld, anna, bruno }
  }

  test('a text waits, says why, and leaves when the budget returns', async () => {
    const { clock, anna, bruno, groupId } = await spendBudget([RADIO_ONLY, RADIO_ONLY])
    await anna.dispatch(sendText(groupId, 'Later'))
    await clock.advance(5 * MINUTE_MS)
    expect([await bruno.readBodies(groupId), anna.select(selectRadioWaitReason)]).toEqual([[], 'airtimeBudget'])

    anna.tracker.setExtraAirtimePercent(0)
    await clock.advance(2 * MINUTE_MS)

    expect(await bruno.readBodies(groupId)).toEqual(['Later'])
  })

  test('an SOS leaves at once', async () => {
    const { clock, anna, bruno, groupId } = await spendBudget([RADIO_ONLY, RADIO_ONLY])

    await anna.dispatch(startSos(groupId))
    await clock.advance(5 * SECOND_MS)

    expect((await readLastMessage(bruno, groupId)).kind).toBe('sos')
  })

  test('the radio copy is dropped once every member has a receipt', async () => {
    const { clock, mesh, anna, groupId } = await spendBudget([BOTH_ROUTES, BOTH_ROUTES])
    await anna.dispatch(sendText(groupId, 'By internet'))
    await clock.advance(MINUTE_MS)

    anna.tracker.setExtraAirtimePercent(0)
    await clock.advance(5 * MINUTE_MS)

    expect(mesh.transmissions.filter(({ port }) => port === 'text')).toEqual([])
  })
})

test("a forwarded SOS does not wait for the backoff of the forwarder's failed upload", async () => {
  const { clock, phones, groupId } = await createGroupWorld([RADIO_ONLY, BOTH_ROUTES, ONLINE])
  const [anna, bruno, carla] = phones
  const { fetch } = bruno.platform.network
  bruno.platform.network.fetch = async () => Response.json({}, { status: 503, headers: { 'Retry-After': '600' } })
  await bruno.dispatch(sendText(groupId, 'Refused'))
  await clock.advance(MINUTE_MS)
  bruno.platform.network.fetch = fetch

  await anna.dispatch(startSos(groupId))
  await clock.advance(10 * SECOND_MS)

  expect((await carla.readMessages(groupId)).map(({ kind }) => kind)).toContain('sos')
})
