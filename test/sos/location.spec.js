import { leaveGroup } from '../../src/store/groups'
import { getFreshPosition, selectIsLocating, shareLocation } from '../../src/store/location'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { createSosGroup } from '../support/sos'

const HUT = { lat: 46.5, lon: 12 }
const SADDLE = { lat: 46.6, lon: 12.1 }

/** Anna has a fix at the hut. */
async function setUp() {
  const group = await createSosGroup()
  const { anna, bruno, clock, groupId, readKind } = group
  anna.platform.location.setPosition(HUT)
  await anna.dispatch(getFreshPosition())

  async function shareAndRead() {
    await clock.runUntil(anna.dispatch(shareLocation(groupId)))
    await clock.advance(SECOND_MS)
    return readKind(bruno, 'location')
  }
  return { ...group, gps: anna.platform.location, shareAndRead }
}

it('sends a fix that is less than 2 minutes old without using the GPS', async () => {
  const { clock, gps, shareAndRead } = await setUp()
  gps.setPosition(SADDLE)
  await clock.advance(2 * MINUTE_MS - SECOND_MS)

  expect(await shareAndRead()).toMatchObject([{ position: HUT, isLocationUnavailable: false }])
  expect(gps.fixRequestCount).toBe(1)
})

it('waits for a new fix when the last one is 2 minutes old', async () => {
  const { clock, gps, shareAndRead } = await setUp()
  gps.setPosition(SADDLE)
  gps.setFixDelay(19 * SECOND_MS)
  await clock.advance(2 * MINUTE_MS)

  expect(await shareAndRead()).toMatchObject([{ position: SADDLE, isLocationUnavailable: false }])
})

it('sends "Location unavailable" with the last fix and its time after 20 seconds without a fix', async () => {
  const { clock, gps, shareAndRead } = await setUp()
  const fixTime = clock.now()
  gps.setPosition(null)
  await clock.advance(10 * MINUTE_MS)
  const tapTime = clock.now()

  const [message] = await shareAndRead()

  expect(message).toMatchObject({ body: 'Location unavailable', isLocationUnavailable: true, position: HUT })
  expect(Math.abs(message.position.at - fixTime)).toBeLessThanOrEqual(2 * SECOND_MS)
  expect(Math.round((message.receivedAt - tapTime) / SECOND_MS)).toBe(20)
})

it('sends "Location unavailable" without a position when the permission was never granted', async () => {
  const { anna, bruno, clock, groupId, readKind } = await createSosGroup()
  anna.platform.permissions.setStatus('location', 'denied')

  await anna.dispatch(shareLocation(groupId))
  await clock.advance(SECOND_MS)

  expect(await readKind(bruno, 'location')).toMatchObject([{ isLocationUnavailable: true, position: null }])
})

it('keeps the last fix across a restart', async () => {
  const { anna, clock, gps, shareAndRead } = await setUp()
  await clock.advance(HOUR_MS)
  gps.setPosition(null)
  await anna.restart()

  expect(await shareAndRead()).toMatchObject([{ position: HUT, isLocationUnavailable: true }])
})

it('does not take a fix from before the clock was set back for a current one', async () => {
  const { anna, clock, gps, shareAndRead } = await setUp()
  await clock.advance(30 * MINUTE_MS)
  gps.setPosition(null)
  anna.setClockOffset(-HOUR_MS)

  expect(await shareAndRead()).toMatchObject([{ position: HUT, isLocationUnavailable: true }])
})

describe('while it waits for a fix', () => {
  async function startSharing() {
    const group = await setUp()
    await group.clock.advance(5 * MINUTE_MS)
    group.gps.setPosition(SADDLE)
    group.gps.setFixDelay(10 * SECOND_MS)
    group.anna.dispatch(shareLocation(group.groupId))
    await group.clock.advance(SECOND_MS)
    return group
  }

  it('sends one message for two taps', async () => {
    const { anna, bruno, clock, groupId, readKind } = await startSharing()

    anna.dispatch(shareLocation(groupId))
    await clock.advance(MINUTE_MS)

    expect(await readKind(bruno, 'location')).toHaveLength(1)
  })

  it('finishes after a restart', async () => {
    const { anna, bruno, clock, readKind } = await startSharing()

    await anna.restart()
    await clock.advance(MINUTE_MS)

    expect(await readKind(bruno, 'location')).toMatchObject([{ position: SADDLE, isLocationUnavailable: false }])
  })

  it('does not reveal where the user is when the app restarts hours after the tap', async () => {
    const { anna, bruno, clock, readKind } = await startSharing()
    anna.kill()
    await clock.advance(3 * HOUR_MS)

    await anna.restart()
    await clock.advance(MINUTE_MS)

    expect(await readKind(bruno, 'location')).toMatchObject([{ position: HUT, isLocationUnavailable: true }])
  })

  it('sends nothing to a group that the user has left', async () => {
    const { anna, bruno, clock, groupId, readKind } = await startSharing()

    await clock.runUntil(anna.dispatch(leaveGroup(groupId)))
    await clock.advance(MINUTE_MS)

    expect(await readKind(bruno, 'location')).toEqual([])
    expect(anna.select(selectIsLocating, groupId)).toBe(false)
  })
})

it('does not use the GPS while idle', async () => {
  const { anna, clock } = await createSosGroup()

  await clock.advance(8 * HOUR_MS)

  expect(anna.platform.location.fixRequestCount).toBe(0)
  expect(anna.platform.location.getWatchModes()).toEqual([])
})

it.each([
  ['takes a fix for the distance to an incoming SOS in the foreground', true, 1],
  ['takes no fix for an incoming SOS in the background', false, 0]
])('%s', async (_, isActive, expectedRequestCount) => {
  const { anna, bruno, raiseSos } = await createSosGroup()
  bruno.platform.appState.setActive(isActive)

  await raiseSos(anna)

  expect(bruno.platform.location.fixRequestCount).toBe(expectedRequestCount)
})
