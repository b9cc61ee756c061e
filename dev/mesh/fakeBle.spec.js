import { createFakeBle } from './fakeBle'
import { createTestMesh } from './specSupport'

function createPhone() {
  const { clock, mesh } = createTestMesh()
  const tracker = mesh.addTracker()
  const ble = createFakeBle({ mesh })
  const onDisconnect = jest.fn()
  const connect = (isPending = false) => ble.connect(tracker.bleId, { isPending, onData: () => {}, onDisconnect })
  return { clock, tracker, ble, connect, onDisconnect }
}

describe('fake Bluetooth adapter', () => {
  test('a scan does not find a connected tracker', async () => {
    const { clock, ble, connect } = createPhone()
    const onDevice = jest.fn()
    await connect()
    ble.scan(onDevice)
    await clock.advance(1000)
    expect(onDevice).not.toHaveBeenCalled()
  })

  test('a direct attempt on an absent tracker times out', async () => {
    const { clock, tracker, connect } = createPhone()
    tracker.powerOff()
    await expect(clock.runUntil(connect())).rejects.toMatchObject({ reason: 'disconnected' })
  })

  test('a pending attempt completes when the tracker comes into range', async () => {
    const { clock, tracker, ble, connect } = createPhone()
    ble.setInRange(tracker, false)
    const attempt = connect(true)
    await clock.advance(600_000)
    ble.setInRange(tracker, true)
    await attempt
    expect(tracker.isConnected()).toBe(true)
  })

  test('turning Bluetooth off ends the connection', async () => {
    const { ble, connect, onDisconnect } = createPhone()
    const connection = await connect()
    ble.setState('off')
    await expect(connection.read()).rejects.toMatchObject({ reason: 'disconnected' })
    expect(onDisconnect).toHaveBeenCalledTimes(1)
  })

  test('a refused PIN fails one attempt', async () => {
    const { tracker, ble, connect } = createPhone()
    ble.refuseNextPin()
    await expect(connect()).rejects.toMatchObject({ reason: 'pairingFailed' })
    await connect()
    expect(tracker.isConnected()).toBe(true)
  })

  test('a process kill frees the tracker without a callback', async () => {
    const { clock, tracker, ble, connect, onDisconnect } = createPhone()
    await connect()
    ble.reset()
    await clock.advance(1000)
    expect(tracker.isAdvertising()).toBe(true)
    expect(onDisconnect).not.toHaveBeenCalled()
  })
})
