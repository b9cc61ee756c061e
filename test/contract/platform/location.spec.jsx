import { createFakeAppState } from '../../../dev/fakes/appState'
import { createVirtualClock } from '../../../dev/fakes/clock'
import { createFakeLocation } from '../../../dev/fakes/location'
import { createFakePermissions } from '../../../dev/fakes/permissions'
import { MINUTE_MS, SECOND_MS } from '../../../src/tools/durations'
import { getGeoidHeightMeters } from '../../../src/tools/geoid'
import { loadOnSystem } from './loadOnSystem'

const TIMEOUT_MS = 20 * SECOND_MS
const HUT = { lat: 46.49962, lon: 12.04058, altitude: 2413, accuracy: 6 }

let clock, permissions, appState

beforeEach(() => {
  clock = createVirtualClock()
  permissions = createFakePermissions()
  appState = createFakeAppState()
})

/** The adapter and its library on a receiver that, as on iOS, reports every second. It has the fake's controls. */
function createAdapter(os) {
  const receiver = { options: null, position: null, isEnabled: true, clockErrorMs: 0, stopCount: 0 }
  const { DeviceEventEmitter } = loadOnSystem(os, {
    RNFusedLocation: {
      startObserving: (options) => (receiver.options = options),
      stopObserving: () => Object.assign(receiver, { options: null, stopCount: receiver.stopCount + 1 })
    }
  })

  function report() {
    clock.setTimeout(report, SECOND_MS)
    if (!receiver.options) return
    const reportError = (code, message) => DeviceEventEmitter.emit('geolocationError', { code, message })
    if (permissions.getStatus('location') !== 'granted') return reportError(1, 'Location permission denied')
    if (!receiver.isEnabled) return reportError(2, 'Location service is turned off')
    if (!receiver.position) return os === 'ios' && reportError(2, 'Unable to retrieve location')

    const { lat, lon, accuracy } = receiver.position
    // Android measures from the ellipsoid, and iOS from sea level.
    const offset = os === 'android' ? getGeoidHeightMeters(receiver.position) : 0
    const altitude = receiver.position.altitude && receiver.position.altitude + offset
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords: { latitude: lat, longitude: lon, altitude: altitude ?? 0, altitudeAccuracy: altitude ? 5 : 0, accuracy },
      timestamp: clock.now() + receiver.clockErrorMs
    })
  }
  report()

  return {
    ...require('../../../src/platform/location').createLocation({ clock, appState, permissions }),
    receiver,
    setPosition: (position) => (receiver.position = position),
    setEnabled: (isEnabled) => (receiver.isEnabled = isEnabled)
  }
}

const getFix = (location) => clock.runUntil(location.getFix({ timeoutMs: TIMEOUT_MS }))

describe.each([
  ['adapter on Android', () => createAdapter('android')],
  ['adapter on iOS', () => createAdapter('ios')],
  ['fake', () => createFakeLocation({ clock, permissions })]
])('the location %s', (_, createLocation) => {
  let location

  beforeEach(() => {
    location = createLocation()
    location.setPosition(HUT)
  })

  it('returns a fix with its time', async () => {
    expect(await getFix(location)).toEqual({ ...HUT, altitude: expect.closeTo(HUT.altitude), at: clock.now() })
  })

  it('reports an unknown altitude as null', async () => {
    location.setPosition({ ...HUT, altitude: null })

    expect((await getFix(location)).altitude).toBeNull()
  })

  it('waits for the whole timeout when there is no fix', async () => {
    const startTime = clock.now()
    location.setPosition(null)

    await expect(getFix(location)).rejects.toMatchObject({ reason: 'timeout' })
    expect(clock.now() - startTime).toBe(TIMEOUT_MS)
  })

  it('names a missing permission', async () => {
    permissions.setStatus('location', 'denied')

    await expect(getFix(location)).rejects.toMatchObject({ reason: 'denied' })
  })

  it('names location services that are switched off', async () => {
    location.setEnabled(false)

    await expect(getFix(location)).rejects.toMatchObject({ reason: 'unavailable' })
  })

  it('gives a motionless SOS watcher about one fix every 15 s', async () => {
    const onFix = jest.fn()
    location.watch({ mode: 'sos' }, onFix)

    await clock.advance(MINUTE_MS)

    expect(onFix).toHaveBeenCalledTimes(5)
  })

  it('tells a watcher about a missing permission', async () => {
    const onError = jest.fn()
    permissions.setStatus('location', 'denied')
    location.watch({ mode: 'map' }, () => {}, onError)

    await clock.advance(SECOND_MS)

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'denied' }))
  })

  it('stops one watcher and keeps the other', async () => {
    const [onMapFix, onSosFix] = [jest.fn(), jest.fn()]
    const stopMapWatch = location.watch({ mode: 'map' }, onMapFix)
    location.watch({ mode: 'sos' }, onSosFix)

    stopMapWatch()
    await clock.advance(MINUTE_MS)

    expect(onMapFix).not.toHaveBeenCalled()
    expect(onSosFix).toHaveBeenCalled()
  })
})

describe('the location adapter', () => {
  it('raises the native settings when an SOS joins a coarse watch', () => {
    const location = createAdapter('ios')
    location.watch({ mode: 'listening' }, () => {})

    location.watch({ mode: 'sos' }, () => {})

    expect(location.receiver.options).toMatchObject({ accuracy: { ios: 'best' }, distanceFilter: 0 })
  })

  it('lowers them again without stopping the watch, which a hidden iOS app could not restart', async () => {
    const location = createAdapter('ios')
    location.watch({ mode: 'listening' }, () => {})

    location.watch({ mode: 'map' }, () => {})()
    await clock.advance(MINUTE_MS)

    expect(location.receiver).toMatchObject({ options: { accuracy: { ios: 'threeKilometers' } }, stopCount: 0 })
  })

  it('switches the receiver off after a single fix', async () => {
    const location = createAdapter('android')
    location.setPosition(HUT)

    await getFix(location)
    await clock.advance(SECOND_MS)

    expect(location.receiver.options).toBeNull()
  })

  it('waits for an accurate fix after a coarse one', async () => {
    const location = createAdapter('ios')
    location.setPosition({ ...HUT, accuracy: 1400 })
    clock.setTimeout(() => location.setPosition(HUT), 5 * SECOND_MS)

    expect((await getFix(location)).accuracy).toBe(HUT.accuracy)
  })

  it('returns the coarse fix when no better one arrives', async () => {
    const location = createAdapter('ios')
    location.setPosition({ ...HUT, accuracy: 1400 })

    expect((await getFix(location)).accuracy).toBe(1400)
  })

  it('does not take a cached iOS position for a new fix', async () => {
    const location = createAdapter('ios')
    Object.assign(location.receiver, { position: HUT, clockErrorMs: -10 * MINUTE_MS })

    await expect(getFix(location)).rejects.toMatchObject({ reason: 'timeout' })
  })

  it("dates an Android fix by the phone's clock when GPS time differs", async () => {
    const location = createAdapter('android')
    Object.assign(location.receiver, { position: HUT, clockErrorMs: -10 * MINUTE_MS })

    expect((await getFix(location)).at).toBe(clock.now())
  })

  it('starts a refused watch again when the user returns from the settings', () => {
    const location = createAdapter('android')
    location.watch({ mode: 'sos' }, () => {})
    location.receiver.options = null

    appState.setActive(false)
    appState.setActive(true)

    expect(location.receiver.options).not.toBeNull()
  })
})
