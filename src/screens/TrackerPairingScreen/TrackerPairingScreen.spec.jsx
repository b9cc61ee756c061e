import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'
import { switchLocationOff } from '../../../test/support/trackerStates'
import { selectTracker } from '../../store/tracker'
import { MINUTE_MS, SECOND_MS } from '../../tools/durations'

let world
let phone

beforeEach(async () => {
  world = createScreenWorld()
  phone = await world.addPhone({ name: 'Giulia' })
})

async function showNearbyTracker(options) {
  const tracker = world.mesh.addTracker(options)
  await world.show(phone, 'Tracker')
  await world.advance(2 * SECOND_MS)
  return tracker
}

test('a new tracker goes from the scan list through the three questions to ready', async () => {
  const tracker = await showNearbyTracker()

  await world.press(/dBm/)
  await world.press('Next')
  await world.press(/^Cycling/, 'radio')
  await world.press('Next')
  await world.type('Name on the radio', '  Giuli ')
  await world.press('Set up tracker')
  expect(screen.queryByText('Your tracker is ready')).toBeNull()
  await world.advance(MINUTE_MS)

  expect(screen.getByText('Your tracker is ready')).toBeOnTheScreen()
  expect(tracker.owner.longName).toBe('Giuli')
  expect(phone.select(selectTracker).style).toBe('cycling')
})

test('a configured tracker shows its network, and keeping it writes nothing', async () => {
  const tracker = await showNearbyTracker({ isConfigured: true, preset: 'MEDIUM_FAST' })

  await world.press(/dBm/)
  expect(screen.getByText('MediumFast')).toBeOnTheScreen()
  await world.press('Keep current setup')

  expect(screen.getByText('Connected')).toBeOnTheScreen()
  expect(tracker.adminWrites).toEqual([])
})

test('a refused PIN is explained beside the list', async () => {
  await showNearbyTracker()
  phone.platform.ble.refuseNextPin()

  await world.press(/dBm/)

  expect(screen.getByText(/The PIN was not accepted/)).toBeOnTheScreen()
})

test('cancelling a connection returns to the list without an error', async () => {
  const tracker = await showNearbyTracker()
  phone.platform.ble.setInRange(tracker, false)

  await world.press(/dBm/)
  await world.press('Cancel')

  expect(screen.getByText('Switch your tracker on')).toBeOnTheScreen()
  expect(screen.queryByText(/Could not pair/)).toBeNull()
})

test('the scan stops by itself and says that nothing was found', async () => {
  await world.show(phone, 'Tracker')

  await world.advance(MINUTE_MS)

  expect(screen.getByText('No tracker found')).toBeOnTheScreen()
  expect(phone.platform.ble.isScanning()).toBe(false)
})

test('a blocked permission links to the settings and starts no scan', async () => {
  phone.platform.permissions.setStatus('bluetooth', 'blocked')
  await world.show(phone, 'Tracker')

  await world.press('Open settings')

  expect(phone.platform.permissions.settingsOpenCount).toBe(1)
  expect(phone.platform.ble.counters.scanCount).toBe(0)
})

test('the search starts when Bluetooth is switched on', async () => {
  phone.platform.ble.setState('off')
  await showNearbyTracker()
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen()

  await world.run(() => phone.platform.ble.setState('on'))
  await world.advance(2 * SECOND_MS)

  expect(screen.getByText('1 tracker nearby')).toBeOnTheScreen()
})

test('with location off, the search explains it and works again once it is on', async () => {
  const switchLocationOn = switchLocationOff(phone.platform.ble)
  await showNearbyTracker()
  expect(screen.getByText('Location is off')).toBeOnTheScreen()

  switchLocationOn()
  await world.press('Search again')

  expect(screen.getByText('1 tracker nearby')).toBeOnTheScreen()
})
