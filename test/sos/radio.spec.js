import { leaveGroup } from '../../src/store/groups'
import { sendQuickMessage } from '../../src/store/outbox'
import { cancelSos, selectIncomingSosAlerts } from '../../src/store/sos'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { addCompanion } from '../support/groups'
import { createSosGroup } from '../support/sos'

/** Anna has only radio, Bruno has both routes, and Carla has only internet. */
async function createMixedGroup() {
  const group = await createSosGroup({ anna: { tracker: true }, bruno: { tracker: true }, carla: {} })
  group.anna.setInternet(false)
  await group.clock.advance(5 * MINUTE_MS)
  return group
}

async function createRadioPair() {
  const group = await createSosGroup({ anna: { tracker: true }, bruno: { tracker: true } })
  group.anna.setInternet(false)
  group.bruno.setInternet(false)
  await group.clock.advance(5 * MINUTE_MS)
  return group
}

const getReachedIds = (alert) => alert.message.receipts.map(({ memberId }) => memberId).sort()

it('an SOS leaves on both routes', async () => {
  const { anna, bruno, clock, getAlert, raiseSos } = await createSosGroup({
    anna: { tracker: true },
    bruno: { tracker: true }
  })

  await raiseSos(anna)
  await clock.advance(30 * SECOND_MS)

  expect(getAlert(bruno, anna).routes).toEqual(['internet', 'radio'])
})

it('every repeat arrives by radio', async () => {
  const { anna, bruno, clock, raiseSos, readKind } = await createRadioPair()

  await raiseSos(anna)
  await clock.advance(5 * MINUTE_MS + 30 * SECOND_MS)

  expect(await readKind(bruno, 'sos')).toHaveLength(6)
})

describe.each([
  ['from the radio-only member to the one with no tracker', 'anna', 'carla', 'internet'],
  ['from the member with no tracker to the radio-only one', 'carla', 'anna', 'radio']
])('forwarding %s', (_, authorKey, readerKey, expectedRoute) => {
  async function raiseForwardedSos() {
    const group = await createMixedGroup()
    await group.raiseSos(group[authorKey])
    await group.clock.advance(50 * SECOND_MS)
    return { ...group, author: group[authorKey], reader: group[readerKey] }
  }

  it('delivers the first alert', async () => {
    const { author, getMemberId, reader } = await raiseForwardedSos()

    expect(reader.select(selectIncomingSosAlerts)).toMatchObject([
      { memberId: getMemberId(author), routes: [expectedRoute], position: { lat: 46.54321, lon: 12.12345 } }
    ])
  })

  it('returns the receipts', async () => {
    const { author, bruno, clock, getAlert, getMemberId, reader } = await raiseForwardedSos()

    await clock.advance(2 * MINUTE_MS)

    expect(getReachedIds(getAlert(author, author))).toEqual([getMemberId(bruno), getMemberId(reader)].sort())
  })

  it('returns an answer', async () => {
    const { author, clock, getAlert, getMemberId, groupId, reader } = await raiseForwardedSos()

    await reader.dispatch(sendQuickMessage(groupId, 'called_112'))
    await clock.advance(2 * MINUTE_MS)

    expect(getAlert(author, author).replies).toMatchObject([{ senderId: getMemberId(reader), quickKey: 'called_112' }])
  })

  it('delivers the cancel', async () => {
    const { author, clock, getAlert, reader } = await raiseForwardedSos()

    await author.dispatch(cancelSos())
    await clock.advance(MINUTE_MS)

    expect(getAlert(reader, author).isCancelled).toBe(true)
  })
})

it.each([
  ['10 minutes', 10 * MINUTE_MS],
  ['12 hours', 12 * HOUR_MS]
])('a lost cancel arrives when the member is back in range after %s', async (_, absenceMs) => {
  const { anna, bruno, clock, raiseSos, world } = await createRadioPair()
  await raiseSos(anna)
  await clock.advance(30 * SECOND_MS)
  world.mesh.setInRange(bruno.tracker, false)
  await anna.dispatch(cancelSos())
  await clock.advance(absenceMs)
  expect(bruno.select(selectIncomingSosAlerts)).toHaveLength(1)

  world.mesh.setInRange(bruno.tracker, true)
  await clock.advance(HOUR_MS)

  expect(bruno.select(selectIncomingSosAlerts)).toEqual([])
})

it('an older repeat that arrives last does not move the position back', async () => {
  const { anna, bruno, clock, getAlert, raiseSos, readKind, world } = await createSosGroup({
    anna: { tracker: true },
    bruno: { tracker: true }
  })
  bruno.setInternet(false)
  world.mesh.setInRange(bruno.tracker, false)
  await raiseSos(anna)
  await clock.advance(58 * SECOND_MS)
  anna.platform.location.setPosition({ lat: 46.6, lon: 12.1 })
  await clock.advance(2 * SECOND_MS)
  world.mesh.setInRange(bruno.tracker, true)
  await clock.advance(30 * SECOND_MS)

  bruno.setInternet(true)
  await clock.advance(10 * SECOND_MS)

  expect((await readKind(bruno, 'sos')).map(({ counter }) => counter)).toEqual([2, 1])
  expect(getAlert(bruno, anna)).toMatchObject({ counter: 2, position: { lat: 46.6 } })
})

it('an SOS that the duty cycle held back leaves when the tracker can transmit again', async () => {
  const { anna, bruno, clock, getAlert, raiseSos } = await createRadioPair()
  anna.tracker.setDutyCycleExceeded(true)
  await raiseSos(anna)
  await clock.advance(20 * MINUTE_MS)
  expect(getAlert(anna, anna).sentCount).toBe(0)

  anna.tracker.setDutyCycleExceeded(false)
  await clock.advance(2 * MINUTE_MS)

  expect(bruno.select(selectIncomingSosAlerts)).toHaveLength(1)
})

it('a relay by a stranger reaches nobody', async () => {
  const { anna, bruno, clock, getAlert, raiseSos, world } = await createRadioPair()
  world.mesh.addStranger()
  bruno.tracker.powerOff()

  await raiseSos(anna)
  await clock.advance(30 * SECOND_MS)

  expect(getAlert(anna, anna)).toMatchObject({ sentCount: 1, message: { receipts: [] } })
})

it('a companion counts as reached once they reply', async () => {
  const { anna, clock, getAlert, groupId, raiseSos, world } = await createSosGroup({ anna: { tracker: true } })
  const companion = addCompanion({ mesh: world.mesh, groupId }, anna)
  await raiseSos(anna)
  await clock.advance(20 * SECOND_MS)
  expect(getReachedIds(getAlert(anna, anna))).toEqual([])

  companion.sendReply(companion.messages[0].packetId, 'Coming')
  await clock.advance(20 * SECOND_MS)

  expect(getReachedIds(getAlert(anna, anna))).toHaveLength(1)
})

it('leaving the group during an SOS cancels it by radio', async () => {
  const { anna, bruno, clock, getMemberId, groupId, raiseSos } = await createRadioPair()
  await raiseSos(anna)
  await clock.advance(30 * SECOND_MS)
  expect(bruno.select(selectIncomingSosAlerts)).toMatchObject([{ memberId: getMemberId(anna) }])

  await clock.runUntil(anna.dispatch(leaveGroup(groupId)))
  await clock.advance(MINUTE_MS)

  expect(bruno.select(selectIncomingSosAlerts)).toEqual([])
})
