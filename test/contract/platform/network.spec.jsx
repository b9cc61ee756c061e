import { createFakeNetwork } from '../../../dev/fakes/network'
import { loadOnSystem } from './loadOnSystem'

const SOCKET_URL = 'wss://cordata.example/ws'
const HEADERS = { Authorization: 'Device id:secret' }

const drainMicrotasks = () => new Promise((resolve) => setImmediate(resolve))

let transport

beforeEach(() => {
  transport = { fetch: jest.fn(async () => 'response'), openSocket: jest.fn(() => ({ close() {} })) }
})

/** The adapter on NetInfo's real JavaScript, with the globals of React Native leading to `transport`. */
function createAdapter(onActivity = () => {}) {
  const createState = (isConnected, strength) => ({
    type: isConnected ? 'cellular' : 'none',
    isConnected,
    details: { strength }
  })
  const { DeviceEventEmitter } = loadOnSystem('ios', {
    RNCNetInfo: { configure() {}, getCurrentState: async () => createState(true) }
  })
  globalThis.fetch = transport.fetch
  globalThis.WebSocket = class extends EventTarget {
    constructor(url, protocols, { headers }) {
      super()
      transport.openSocket(url, headers)
    }
  }
  const emitState = (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state)

  return {
    ...require('../../../src/platform/network').createNetwork({ onActivity }),
    setMode: (mode) => emitState(createState(mode === 'online')),
    setSignalStrength: (strength) => emitState(createState(true, strength))
  }
}

async function subscribe(network) {
  const listener = jest.fn()
  const unsubscribe = network.onChange(listener)
  await drainMicrotasks()
  return { listener, unsubscribe }
}

describe.each([
  ['adapter', () => createAdapter()],
  ['fake', () => createFakeNetwork({ transport })]
])('the network %s', (_, createNetwork) => {
  it('returns the response to a request', async () => {
    expect(await createNetwork().fetch({})).toBe('response')
  })

  it('opens a socket with its headers', () => {
    createNetwork().openSocket(SOCKET_URL, HEADERS)

    expect(transport.openSocket).toHaveBeenCalledWith(SOCKET_URL, HEADERS)
  })

  it('reports the loss and the return of the connection', async () => {
    const network = createNetwork()
    const { listener } = await subscribe(network)

    network.setMode('offline')
    network.setMode('online')

    expect(listener.mock.calls).toEqual([[false], [true]])
  })

  it('reports nothing after unsubscribing', async () => {
    const network = createNetwork()
    const { listener, unsubscribe } = await subscribe(network)

    unsubscribe()
    network.setMode('offline')

    expect(listener).not.toHaveBeenCalled()
  })
})

describe('the network adapter', () => {
  it('sends no reachability probe', async () => {
    await subscribe(createAdapter())

    await jest.advanceTimersByTimeAsync(120_000)

    expect(transport.fetch).not.toHaveBeenCalled()
  })

  it('ignores a change of signal strength', async () => {
    const network = createAdapter()
    const { listener } = await subscribe(network)

    network.setSignalStrength(40)

    expect(listener).not.toHaveBeenCalled()
  })

  it('reports a closed socket as activity', () => {
    const onActivity = jest.fn()

    createAdapter(onActivity).openSocket(SOCKET_URL, HEADERS).dispatchEvent(new Event('close'))

    expect(onActivity).toHaveBeenCalledTimes(1)
  })

  it('reports an incoming frame as activity', () => {
    const onActivity = jest.fn()

    createAdapter(onActivity).openSocket(SOCKET_URL, HEADERS).dispatchEvent(new Event('message'))

    expect(onActivity).toHaveBeenCalledTimes(1)
  })
})
