import { createWorld } from '../../dev/world'
import { createGroup, leaveGroup } from '../../src/store/groups'
import { selectMembers } from '../../src/store/members'
import { selectIsSharingPosition, startPositionSharing, stopPositionSharing } from '../../src/store/positionSharing'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'

const HUT = { lat: 46.49962, lon: 12.04058 }
const SADDLE = { lat: 46.5039, lon: 12.04617 }

let world, anna, bruno, groupId

const getPositionOfAnna = () => bruno.select(selectMembers, groupId)[0].lastPosition

async function startSharing() {
  await anna.dispatch(startPositionSharing(groupId, HOUR_MS))
  await world.clock.advance(SECOND_MS)
}

async function walkToSaddle() {
  anna.platform.location.setPosition(SADDLE)
  await world.clock.advance(3 * MINUTE_MS)
}

beforeEach(async () => {
  world = createWorld()
  anna = await world.addPhone({ name: 'Anna' })
  bruno = await world.addPhone({ name: 'Bruno' })
  groupId = await world.createGroup('Alta Via 1', [anna, bruno])
  anna.platform.location.setPosition(HUT)
})

describe('without a sharing session', () => {
  it('reports no position', async () => {
    await world.clock.advance(HOUR_MS)

    expect(getPositionOfAnna()).toBeNull()
  })

  it('leaves the GPS off', async () => {
    await world.clock.advance(HOUR_MS)

    expect(anna.platform.location.getWatchModes()).toEqual([])
    expect(anna.platform.location.fixRequestCount).toBe(0)
  })
})

describe('a sharing session', () => {
  it('reports the first fix at once', async () => {
    await startSharing()

    expect(getPositionOfAnna()).toMatchObject({ ...HUT, route: 'internet' })
  })

  it('follows the member', async () => {
    await startSharing()

    await walkToSaddle()

    expect(getPositionOfAnna()).toMatchObject(SADDLE)
  })

  it('reports once every two minutes', async () => {
    const initialEventCount = world.server.listEvents(groupId).length
    await startSharing()

    await world.clock.advance(2 * HOUR_MS)

    expect(world.server.listEvents(groupId).length - initialEventCount).toBe(30)
  })

  it('adds nothing to the chat', async () => {
    await startSharing()

    expect(await bruno.readMessages(groupId)).toEqual([])
  })

  it('reports to no other group', async () => {
    const otherGroupId = await anna.dispatch(createGroup('Family'))
    await world.clock.advance(SECOND_MS)
    const initialEvents = world.server.listEvents(otherGroupId)

    await startSharing()

    expect(world.server.listEvents(otherGroupId)).toEqual(initialEvents)
  })

  it('continues after a restart', async () => {
    await startSharing()

    await anna.restart()
    await walkToSaddle()

    expect(getPositionOfAnna()).toMatchObject(SADDLE)
  })

  it('reports the latest fix as soon as internet is back', async () => {
    await startSharing()
    anna.setInternet(false)
    await walkToSaddle()

    anna.setInternet(true)
    await world.clock.advance(SECOND_MS)

    expect(getPositionOfAnna()).toMatchObject(SADDLE)
  })

  it('does not start when it cannot be stored', async () => {
    anna.platform.disk.isFull = true

    await expect(startSharing()).rejects.toThrow('disk is full')

    expect(anna.select(selectIsSharingPosition)).toBe(false)
  })
})

describe.each([
  ['its duration has passed', () => world.clock.advance(HOUR_MS)],
  ['the user stops it', () => anna.dispatch(stopPositionSharing(groupId))],
  ['the user leaves the group', () => world.clock.runUntil(anna.dispatch(leaveGroup(groupId)))],
  ['the clock is set back by a day', () => anna.setClockOffset(-24 * HOUR_MS)],
  [
    'it expired while the app was not running',
    async () => {
      anna.kill()
      await world.clock.advance(2 * HOUR_MS)
      await anna.restart()
    }
  ]
])('after a session ends because %s', (_, endSession) => {
  beforeEach(async () => {
    await startSharing()
    await endSession()
  })

  it('reports no further position', async () => {
    const initialEvents = world.server.listEvents(groupId)

    await walkToSaddle()

    expect(world.server.listEvents(groupId)).toEqual(initialEvents)
  })

  it('stops the GPS', async () => {
    await walkToSaddle()

    expect(anna.platform.location.getWatchModes()).toEqual([])
  })
})
