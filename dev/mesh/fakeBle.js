import { createEmitter } from '../../src/tools/emitter'

const CONNECT_TIMEOUT_MS = 15_000
const DEFAULT_RSSI_DBM = -62
const STATE_REASONS = { off: 'bluetoothOff', unauthorized: 'unauthorized', unsupported: 'unsupported' }

const createBleError = (reason) => Object.assign(new Error(`Bluetooth operation failed: ${reason}`), { reason })

/** Native events reach JavaScript asynchronously, never from inside the call that caused them. */
const defer = (callback) => Promise.resolve().then(callback)

/** One phone's `ble` adapter, over the trackers of `mesh`, with its test controls. */
export function createFakeBle({ mesh }) {
  const { clock } = mesh
  const scans = new Set()
  const attempts = new Map()
  const connections = new Map()
  const outOfRangeTrackers = new Set()
  const staleBondTrackers = new Set()
  const rssiByTracker = new Map()
  const counters = { connectCount: 0, scanCount: 0, readCount: 0, writeCount: 0, byteCount: 0 }
  let stateChanges = createEmitter()
  let state = 'on'
  let isNextPinRefused = false

  const isReachable = (tracker) => state === 'on' && tracker.isAdvertising() && !outOfRangeTrackers.has(tracker)

  function reportDevices() {
    for (const tracker of mesh.trackers.filter(isReachable)) {
      const device = { id: tracker.bleId, name: tracker.bleName, rssi: rssiByTracker.get(tracker) ?? DEFAULT_RSSI_DBM }
      for (const { onDevice } of scans) onDevice(device)
    }
  }

  function openConnection(tracker, { onData, onDisconnect }) {
    const id = tracker.bleId
    const isOpen = () => connections.get(id) === link
    let isNotificationPending = false

    const link = tracker.openLink({
      onData() {
        if (isNotificationPending) return
        isNotificationPending = true
        defer(() => {
          isNotificationPending = false
          if (isOpen()) onData()
        })
      },
      onDisconnect() {
        connections.delete(id)
        defer(onDisconnect)
      }
    })
    connections.set(id, link)

    return {
      async write(bytes) {
        if (!isOpen()) throw createBleError('disconnected')
        counters.writeCount += 1
        counters.byteCount += bytes.length
        link.write(bytes)
      },
      async read() {
        if (!isOpen()) throw createBleError('disconnected')
        const bytes = link.read()
        counters.readCount += 1
        counters.byteCount += bytes.length
        return bytes
      }
    }
  }

  function takeAttempt(id) {
    const attempt = attempts.get(id)
    attempts.delete(id)
    if (attempt?.timerId !== undefined) clock.clearTimeout(attempt.timerId)
    return attempt
  }

  const failAttempt = (id, reason) => takeAttempt(id)?.reject(createBleError(reason))

  function completeAttempts() {
    for (const tracker of mesh.trackers.filter(isReachable)) {
      if (!attempts.has(tracker.bleId)) continue
      if (staleBondTrackers.has(tracker)) {
        failAttempt(tracker.bleId, 'staleBond')
      } else if (isNextPinRefused) {
        isNextPinRefused = false
        failAttempt(tracker.bleId, 'pairingFailed')
      } else {
        const { resolve, callbacks } = takeAttempt(tracker.bleId)
        resolve(openConnection(tracker, callbacks))
      }
    }
  }

  function scheduleRefresh() {
    defer(() => {
      completeAttempts()
      reportDevices()
    })
  }

  function closeConnection(id) {
    connections.get(id)?.close()
    connections.delete(id)
  }

  function dropUnreachableLinks() {
    for (const tracker of mesh.trackers) {
      if (connections.has(tracker.bleId) && (state !== 'on' || outOfRangeTrackers.has(tracker))) tracker.dropLink()
    }
  }

  function failScans() {
    const failedScans = [...scans]
    const error = createBleError(STATE_REASONS[state])
    scans.clear()
    defer(() => failedScans.forEach(({ onError }) => onError(error)))
  }

  mesh.onAdvertisingChange(scheduleRefresh)

  return {
    onStateChange(listener) {
      let isSubscribed = true
      const unsubscribe = stateChanges.subscribe(listener)
      defer(() => isSubscribed && listener(state))
      return () => {
        isSubscribed = false
        unsubscribe()
      }
    },
    scan(onDevice, onError) {
      const scan = { onDevice, onError }
      counters.scanCount += 1
      scans.add(scan)
      if (state === 'on') scheduleRefresh()
      else failScans()
      return () => scans.delete(scan)
    },
    connect(id, { isPending, ...callbacks }) {
      counters.connectCount += 1
      if (state !== 'on') return Promise.reject(createBleError(STATE_REASONS[state]))
      if (attempts.has(id) || connections.has(id)) return Promise.reject(createBleError('failed'))
      return new Promise((resolve, reject) => {
        const timerId = isPending
          ? undefined
          : clock.setTimeout(() => failAttempt(id, 'disconnected'), CONNECT_TIMEOUT_MS)
        attempts.set(id, { resolve, reject, callbacks, timerId })
        scheduleRefresh()
      })
    },
    async disconnect(id) {
      failAttempt(id, 'disconnected')
      closeConnection(id)
    },

    counters,
    isScanning: () => scans.size > 0,
    setState(newState) {
      state = newState
      stateChanges.emit(state)
      if (state === 'on') return
      for (const id of [...attempts.keys()]) failAttempt(id, STATE_REASONS[state])
      failScans()
      dropUnreachableLinks()
    },
    setInRange(tracker, isInRange) {
      outOfRangeTrackers[isInRange ? 'delete' : 'add'](tracker)
      dropUnreachableLinks()
      scheduleRefresh()
    },
    setRssi(tracker, rssi) {
      rssiByTracker.set(tracker, rssi)
      scheduleRefresh()
    },
    refuseNextPin() {
      isNextPinRefused = true
    },
    setStaleBond(tracker, isStale) {
      staleBondTrackers[isStale ? 'add' : 'delete'](tracker)
    },
    /** A process kill: links, attempts, scans and listeners end without a callback. */
    reset() {
      stateChanges = createEmitter()
      scans.clear()
      for (const id of [...attempts.keys()]) takeAttempt(id)
      for (const id of [...connections.keys()]) closeConnection(id)
    }
  }
}
