import { createVirtualClock } from '../../../dev/fakes/clock'
import { createFakeBle, createFakeMesh } from '../../../dev/mesh'
import { loadOnSystem } from './loadOnSystem'

const DEVICE_ID = 'C3:A1:7B:2E:00:01'

const createNativeError = (codes) => new Error(JSON.stringify(codes))

/** The adapter on ble-plx's real JavaScript, over a fake for its native module. */
function createAdapter(os, overrides = {}) {
  const nativeModule = {
    createClient: jest.fn(),
    state: async () => 'PoweredOn',
    isDeviceConnected: async () => false,
    connectToDevice: jest.fn(async (id) => ({ id })),
    cancelDeviceConnection: jest.fn(async (id) => ({ id })),
    discoverAllServicesAndCharacteristicsForDevice: async (id) => ({ id }),
    servicesForDevice: async () => [],
    readCharacteristicForDevice: jest.fn(async () => ({ value: '' })),
    writeCharacteristicForDevice: jest.fn(async () => ({})),
    monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
    cancelTransaction: async () => {},
    DisconnectionEvent: 'DisconnectionEvent',
    ReadEvent: 'ReadEvent',
    RestoreStateEvent: 'RestoreStateEvent',
    StateChangeEvent: 'StateChangeEvent',
    ...overrides
  }
  const { DeviceEventEmitter } = loadOnSystem(os, { BlePlx: nativeModule })
  const ble = require('../../../src/platform/ble').createBleTransport()
  const listeners = { onData: jest.fn(), onDisconnect: jest.fn() }
  const clock = createVirtualClock()

  return {
    ble,
    nativeModule,
    listeners,
    clock,
    id: DEVICE_ID,
    connect: (isPending = false) => ble.connect(DEVICE_ID, { isPending, ...listeners }),
    dropLink: () => DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: DEVICE_ID }]),
    notify() {
      const [, , , transactionId] = nativeModule.monitorCharacteristicForDevice.mock.lastCall
      DeviceEventEmitter.emit('ReadEvent', [null, {}, transactionId])
    }
  }
}

function createFake() {
  const clock = createVirtualClock()
  const mesh = createFakeMesh({ clock, seed: 1 })
  const tracker = mesh.addTracker()
  const ble = createFakeBle({ mesh })
  const listeners = { onData: jest.fn(), onDisconnect: jest.fn() }
  const connect = () => clock.runUntil(ble.connect(tracker.bleId, { isPending: false, ...listeners }))
  return { ble, listeners, clock, id: tracker.bleId, connect, dropLink: () => tracker.dropLink() }
}

describe.each([
  ['the Android adapter', () => createAdapter('android')],
  ['the iOS adapter', () => createAdapter('ios')],
  ['the fake', createFake]
])('%s', (_, createSubject) => {
  test('reports the current Bluetooth state', async () => {
    const { ble, clock } = createSubject()
    const listener = jest.fn()
    ble.onStateChange(listener)
    await clock.advance(0)

    expect(listener.mock.calls).toEqual([['on']])
  })

  test('reads no bytes when nothing is left', async () => {
    const connection = await createSubject().connect()
    expect(await connection.read()).toHaveLength(0)
  })

  test('reports a lost link once', async () => {
    const { clock, connect, dropLink, listeners } = createSubject()
    await connect()
    dropLink()
    dropLink()
    await clock.advance(0)

    expect(listeners.onDisconnect).toHaveBeenCalledTimes(1)
  })

  test('does not report a disconnection that the app asked for', async () => {
    const { ble, clock, connect, dropLink, id, listeners } = createSubject()
    await connect()
    await ble.disconnect(id)
    dropLink()
    await clock.advance(0)

    expect(listeners.onDisconnect).not.toHaveBeenCalled()
  })
})

test('the native client, which shows the prompt, is created at the first use, with state restoration', () => {
  const { ble, nativeModule } = createAdapter('ios')
  expect(nativeModule.createClient).not.toHaveBeenCalled()

  ble.onStateChange(() => {})

  expect(nativeModule.createClient.mock.calls).toEqual([['cordata.tracker']])
})

test('a pending connect has no timeout', async () => {
  const { connect, nativeModule } = createAdapter('android')
  await connect(true)

  expect(nativeModule.connectToDevice).toHaveBeenCalledWith(DEVICE_ID, { autoConnect: true, requestMTU: 512 })
})

test('a frame is written to ToRadio in padded base64, with response', async () => {
  const { connect, nativeModule } = createAdapter('android')
  await (await connect()).write(Uint8Array.of(0x3a, 0))

  const [, , characteristic, value, withResponse] = nativeModule.writeCharacteristicForDevice.mock.lastCall
  expect([characteristic, value, withResponse]).toEqual(['f75c76d2-129e-4dad-a1dd-7866124401e7', 'OgA=', true])
})

test('a FromNum notification calls onData', async () => {
  const { connect, listeners, notify } = createAdapter('ios')
  await connect()
  notify()

  expect(listeners.onData).toHaveBeenCalledTimes(1)
})

test.each([
  ['pairingFailed', { errorCode: 402, attErrorCode: 5 }],
  ['pairingFailed', { errorCode: 402, androidErrorCode: 0x89 }],
  ['staleBond', { errorCode: 402, iosErrorCode: 14 }],
  ['bluetoothOff', { errorCode: 102 }],
  ['disconnected', { errorCode: 201 }]
])('the reason is %s when the first read fails with %o, and the link is closed', async (reason, codes) => {
  const readCharacteristicForDevice = () => Promise.reject(createNativeError(codes))
  const { connect, nativeModule } = createAdapter('ios', { readCharacteristicForDevice })

  await expect(connect()).rejects.toMatchObject({ reason })
  expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID)
})
