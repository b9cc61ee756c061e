import { createWorld } from '../../dev/world'
import { deleteAllData } from '../../src/store/app'
import { leaveGroup } from '../../src/store/groups'
import { startPositionSharing } from '../../src/store/positionSharing'
import { setLanguage } from '../../src/store/profile'
import { setListeningEnabled } from '../../src/store/readiness'
import { cancelSos, startSos } from '../../src/store/sos'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'

let world, phone, groupId

const getServices = () => phone.platform.backgroundService.running

async function setUpPhone(os) {
  world = createWorld()
  phone = await world.addPhone({ name: 'Anna', os })
  groupId = await world.createGroup('Alta Via 1', [phone])
}

async function dispatch(action) {
  await world.clock.runUntil(Promise.resolve(phone.dispatch(action)))
  await world.clock.advance(SECOND_MS)
}

async function restartHidden() {
  phone.platform.appState.setActive(false)
  await phone.restart()
}

describe("Android's listening service", () => {
  beforeEach(() => setUpPhone('android'))

  it('runs by default, without location', () => {
    expect(getServices().listening).toMatchObject({ title: 'Listening for your groups', usesLocation: false })
  })

  it('stops when the last group is left', async () => {
    await dispatch(leaveGroup(groupId))

    expect(getServices().listening).toBeNull()
  })

  it('stops when it is switched off', async () => {
    await dispatch(setListeningEnabled(false))

    expect(getServices().listening).toBeNull()
  })

  it('runs until an SOS cancel is sent, even when switched off', async () => {
    await dispatch(setListeningEnabled(false))
    await dispatch(startSos(groupId))
    phone.setInternet(false)
    await dispatch(cancelSos())
    expect(getServices().listening).not.toBeNull()

    phone.setInternet(true)
    await world.clock.advance(SECOND_MS)

    expect(getServices().listening).toBeNull()
  })

  it('stays off after a restart', async () => {
    await dispatch(setListeningEnabled(false))

    await phone.restart()

    expect(getServices().listening).toBeNull()
  })

  it('runs with location while the position is shared, even when switched off', async () => {
    await dispatch(setListeningEnabled(false))

    await dispatch(startPositionSharing(groupId, HOUR_MS))

    expect(getServices().listening).toMatchObject({ body: 'You are sharing your position.', usesLocation: true })
  })

  it('runs with location for a tracker without GPS', async () => {
    await world.addTracker(phone, { hasGps: false })

    expect(getServices().listening.usesLocation).toBe(true)
  })

  it('replaces a socket that has silently died when it wakes the phone', async () => {
    const { appState, backgroundService, network } = phone.platform
    appState.setActive(false)
    await world.clock.advance(MINUTE_MS)
    const { socketCount } = network.traffic
    network.halfOpenSockets()

    backgroundService.wakeUp()
    await world.clock.advance(15 * SECOND_MS)

    expect(network.traffic.socketCount).toBe(socketCount + 1)
  })

  it("follows the app's language", async () => {
    await dispatch(setLanguage('it'))

    expect(getServices().listening.title).toBe('In ascolto dei tuoi gruppi')
  })
})

describe("Android's SOS service", () => {
  beforeEach(async () => {
    await setUpPhone('android')
    await dispatch(startSos(groupId))
  })

  it('keeps its location access when the phone is locked', () => {
    phone.platform.appState.setActive(false)

    expect(getServices().sos).toMatchObject({ title: 'Your SOS is active', usesLocation: true })
  })

  it('stops with the cancel', async () => {
    await dispatch(cancelSos())

    expect(getServices().sos).toBeNull()
  })

  it('resumes without location after a reboot, and asks for a tap', async () => {
    await restartHidden()

    expect(getServices().sos).toMatchObject({ body: expect.stringContaining('Tap'), usesLocation: false })
  })

  it('regains location when the user opens the app after a reboot', async () => {
    await restartHidden()

    phone.platform.appState.setActive(true)

    expect(getServices().sos.usesLocation).toBe(true)
  })

  it('starts when the user opens the app after the system has refused it', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
    phone.platform.backgroundService.setStartRefused(true)
    await restartHidden()
    expect(getServices().sos).toBeNull()

    phone.platform.backgroundService.setStartRefused(false)
    phone.platform.appState.setActive(true)

    expect(getServices().sos).not.toBeNull()
    warn.mockRestore()
  })

  it('ends, with the listening service, on "delete all local data"', async () => {
    await dispatch(deleteAllData())

    expect(getServices()).toEqual({ sos: null, listening: null })
  })
})

describe('on iOS', () => {
  beforeEach(() => setUpPhone('ios'))

  it('uses no location by default', () => {
    expect(phone.platform.location.getWatchModes()).toEqual([])
  })

  it('keeps a coarse location watch while listening', async () => {
    await dispatch(setListeningEnabled(true))

    expect(phone.platform.location.getWatchModes()).toEqual(['listening'])
  })

  it('asks for the location permission when listening is switched on', async () => {
    phone.platform.permissions.setStatus('location', 'denied')

    await dispatch(setListeningEnabled(true))

    expect(phone.platform.permissions.requestedNames).toEqual(['location'])
  })

  it.each([
    ['the switch', () => setListeningEnabled(false)],
    ['"delete all local data"', deleteAllData]
  ])('ends the watch on %s', async (_, createAction) => {
    await dispatch(setListeningEnabled(true))

    await dispatch(createAction())

    expect(phone.platform.location.getWatchModes()).toEqual([])
  })

  it('stays awake during an SOS through a location watch, with no service', async () => {
    await dispatch(startSos(groupId))

    expect(phone.platform.location.getWatchModes()).toEqual(['sos'])
    expect(getServices()).toEqual({ sos: null, listening: null })
  })
})
