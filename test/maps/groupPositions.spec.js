import { createWorld } from '../../dev/world'
import { shareLocation } from '../../src/store/location'
import { selectMembers } from '../../src/store/members'
import { sendLocationMessage } from '../../src/store/outbox'
import { unpairTracker } from '../../src/store/tracker'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'

const HUT = { lat: 46.49962, lon: 12.04058 }
const SADDLE = { lat: 46.5039, lon: 12.04617 }

const matchPosition = ({ lat, lon }) => ({ lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) })

async function createGroupOfTwo({ annaTracker, brunoTracker = Boolean(annaTracker) } = {}) {
  const world = createWorld()
  const anna = await world.addPhone({ name: 'Anna', tracker: annaTracker })
  const bruno = await world.addPhone({ name: 'Bruno', tracker: brunoTracker })
  anna.platform.location.setPosition(HUT)
  const groupId = await world.createGroup('Alta Via 1', [anna, bruno])
  const getPositionOfAnna = () => bruno.select(selectMembers, groupId)[0].lastPosition
  return { world, anna, bruno, groupId, getPositionOfAnna }
}

describe('a shared location', () => {
  it("becomes the member's position", async () => {
    const { world, anna, groupId, getPositionOfAnna } = await createGroupOfTwo()

    await anna.dispatch(shareLocation(groupId))
    await world.clock.advance(SECOND_MS)

    expect(getPositionOfAnna()).toMatchObject({ ...HUT, route: 'internet' })
  })

  it('is still known after a restart without internet', async () => {
    const { world, anna, bruno, groupId, getPositionOfAnna } = await createGroupOfTwo()
    await anna.dispatch(shareLocation(groupId))
    await world.clock.advance(SECOND_MS)

    bruno.setInternet(false)
    await bruno.restart()

    expect(getPositionOfAnna()).toMatchObject(HUT)
  })

  it('does not replace a newer position when its fix is old', async () => {
    const { world, anna, groupId, getPositionOfAnna } = await createGroupOfTwo()
    await anna.dispatch(shareLocation(groupId))

    const oldFix = { ...SADDLE, altitude: null, accuracy: 5, at: world.clock.now() - HOUR_MS }
    await anna.dispatch(sendLocationMessage(groupId, oldFix))
    await world.clock.advance(SECOND_MS)

    expect(getPositionOfAnna()).toMatchObject(HUT)
  })
})

describe('a tracker with GPS', () => {
  it("reports its owner's position by radio", async () => {
    const { world, anna, getPositionOfAnna } = await createGroupOfTwo({ annaTracker: true })

    anna.tracker.setPosition(SADDLE)
    await world.clock.advance(HOUR_MS)

    expect(getPositionOfAnna()).toMatchObject({ ...matchPosition(SADDLE), route: 'radio' })
  })

  it("never uses the phone's GPS", async () => {
    const { world, anna } = await createGroupOfTwo({ annaTracker: true })

    await world.clock.advance(HOUR_MS)

    expect(anna.platform.location.fixRequestCount).toBe(0)
  })
})

describe('a tracker without GPS', () => {
  const annaTracker = { hasGps: false }

  it("reports the phone's position by radio", async () => {
    const { world, anna, getPositionOfAnna } = await createGroupOfTwo({ annaTracker })

    anna.platform.location.setPosition(SADDLE)
    await world.clock.advance(HOUR_MS)

    expect(getPositionOfAnna()).toMatchObject({ ...matchPosition(SADDLE), route: 'radio' })
  })

  it('gets a position once the phone has a fix again', async () => {
    const { world, anna, getPositionOfAnna } = await createGroupOfTwo({ annaTracker })
    anna.platform.location.setPosition(null)
    await world.clock.advance(HOUR_MS)

    anna.platform.location.setPosition(SADDLE)
    await world.clock.advance(HOUR_MS)

    expect(getPositionOfAnna()).toMatchObject(matchPosition(SADDLE))
  })

  it.each([
    ['switched off', (anna) => anna.tracker.powerOff()],
    ['unpaired', (anna) => anna.dispatch(unpairTracker())]
  ])("does not use the phone's GPS once it is %s", async (_, disconnect) => {
    const { world, anna } = await createGroupOfTwo({ annaTracker })
    await disconnect(anna)
    await world.clock.advance(MINUTE_MS)
    const { fixRequestCount } = anna.platform.location

    await world.clock.advance(HOUR_MS)

    expect(anna.platform.location.fixRequestCount).toBe(fixRequestCount)
  })
})
