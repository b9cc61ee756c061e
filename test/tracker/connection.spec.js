import { createWorld } from '../../dev/world'
import {
  pairTracker,
  selectIsRadioReady,
  selectTracker,
  selectTrackerStatus,
  unpairTracker
} from '../../src/store/tracker'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { createSetUpPhone } from './support'

test('the app does not touch Bluetooth before the user pairs', async () => {
  const world = createWorld()
  const ble = { onStateChange: jest.fn(), scan: jest.fn(), connect: jest.fn(), disconnect: jest.fn(), reset() {} }

  await world.addPhone({ name: 'Giulia', adapters: { ble } })
  await world.clock.advance(MINUTE_MS)

  expect([ble.onStateChange, ble.scan, ble.connect, ble.disconnect].flatMap(({ mock }) => mock.calls)).toEqual([])
})

test('a refused PIN pairs nothing, and the next attempt works', async () => {
  const world = createWorld()
  const phone = await world.addPhone({ name: 'Giulia' })
  const pair = () => world.clock.runUntil(phone.dispatch(pairTracker(tracker.bleId)))
  const tracker = world.mesh.addTracker()
  phone.platform.ble.refuseNextPin()

  await expect(pair()).rejects.toMatchObject({ reason: 'pairingFailed' })
  expect(phone.select(selectTracker)).toBeNull()

  await pair()
  expect(phone.select(selectTrackerStatus)).toBe('connected')
})

test.each([
  ['the tracker is out of range', 'searching', ({ ble, tracker }, isPresent) => ble.setInRange(tracker, isPresent)],
  ['Bluetooth is off', 'bluetoothOff', ({ ble }, isPresent) => ble.setState(isPresent ? 'on' : 'off')]
])('while %s there is no radio, and it returns within seconds', async (_, expectedStatus, setPresence) => {
  const fixture = await createSetUpPhone()
  const { clock, phone } = fixture

  setPresence(fixture, false)
  await clock.advance(HOUR_MS)
  expect(phone.select(selectTrackerStatus)).toBe(expectedStatus)
  expect(phone.select(selectIsRadioReady)).toBe(false)

  setPresence(fixture, true)
  await clock.advance(5 * SECOND_MS)
  expect(phone.select(selectIsRadioReady)).toBe(true)
})

test('a revoked permission is reported, and granting it reconnects on return to the app', async () => {
  const { clock, phone } = await createSetUpPhone()
  const { appState, permissions } = phone.platform
  permissions.setStatus('bluetooth', 'denied')
  await phone.restart()
  await clock.advance(HOUR_MS)
  expect(phone.select(selectTrackerStatus)).toBe('unauthorized')

  appState.setActive(false)
  permissions.setStatus('bluetooth', 'granted')
  appState.setActive(true)
  await clock.advance(SECOND_MS)

  expect(phone.select(selectTrackerStatus)).toBe('connected')
})

test('an app started without its tracker shows the last known state and connects when it appears', async () => {
  const { clock, phone, tracker } = await createSetUpPhone()
  tracker.powerOff()
  await phone.restart()
  await clock.advance(HOUR_MS)
  expect(phone.select(selectTracker)).toMatchObject({ region: 'EU_868', battery: 87 })

  tracker.powerOn()
  await clock.advance(20 * SECOND_MS)

  expect(phone.select(selectIsRadioReady)).toBe(true)
})

test('the battery level follows the telemetry', async () => {
  const { clock, phone, tracker } = await createSetUpPhone()
  tracker.setBattery(19)
  await clock.advance(2 * MINUTE_MS)

  expect(phone.select(selectTracker).battery).toBe(19)
})

test('a tracker unpaired while away is not reconnected, and is reported to keep its channels', async () => {
  const { clock, tracker, run } = await createSetUpPhone()
  tracker.powerOff()

  expect(await run(unpairTracker())).toEqual({ areChannelsCleared: false })
  tracker.powerOn()
  await clock.advance(HOUR_MS)

  expect(tracker.isConnected()).toBe(false)
})
