import { createEmitter } from '../tools/emitter'
import { createMutex } from '../tools/mutex'
import { writeChannels, writeTime } from './admin'
import { getAirtimeMs } from './airtime'
import { createDevice, describeDevice } from './device'
import { createMeshError } from './errors'
import { createNodeDirectory } from './nodeDirectory'
import { createSender } from './sender'
import { createSession } from './session'
import { runSetup } from './setup'

/**
 * The Meshtastic client for one tracker at a time, over the byte transport `platform.ble`.
 * Every rejection has an `error.reason`. It writes to the tracker's configuration only when asked to.
 */
export function createMeshLink(platform) {
  const { ble, clock } = platform
  const stateEmitter = createEmitter()
  const packetEmitter = createEmitter()
  const diagnosticEmitter = createEmitter()
  const nodeDirectory = createNodeDirectory(clock)
  const runAdminTask = createMutex()

  let session = null
  let isConfiguring = false
  // Incremented by connect and disconnect, so that an operation can tell that it was superseded.
  let generation = 0
  let state = buildState()

  function buildState() {
    const status = isConfiguring ? 'configuring' : (session?.getStatus() ?? 'disconnected')
    return { status, ...describeDevice(session?.device ?? createDevice()) }
  }

  function publishState() {
    state = buildState()
    stateEmitter.emit(state)
  }

  function getConnectedSession() {
    if (state.status !== 'connected') throw createMeshError('disconnected', `The link's status is ${state.status}`)
    return session
  }

  async function openSession(bleId, { isPending, expectedGeneration }) {
    if (generation !== expectedGeneration) throw createMeshError('cancelled', `Connecting to ${bleId} was cancelled`)
    const newSession = createSession(platform, {
      bleId,
      nodeDirectory,
      onChange: publishState,
      onPacket: packetEmitter.emit,
      onDiagnostic: diagnosticEmitter.emit
    })
    session = newSession
    const opening = newSession.open({ isPending })
    publishState()
    await opening
    return newSession
  }

  async function disconnect() {
    generation++
    isConfiguring = false
    const closing = session?.close()
    if (state.status !== 'disconnected') publishState()
    await closing
  }

  /** Resolves after the handshake. With `isPending`, waits for the tracker to come into range without a timeout. */
  async function connect(bleId, { isPending = false } = {}) {
    const expectedGeneration = generation + 1
    await disconnect()
    await openSession(bleId, { isPending, expectedGeneration })
  }

  /** `settings` is `{ region, preset, style, name, channels }`. The status is 'configuring' until it settles. */
  function writeConfig(settings, onProgress = () => {}) {
    return runAdminTask(async () => {
      const { bleId } = getConnectedSession()
      const expectedGeneration = generation
      const reconnect = () => openSession(bleId, { isPending: false, expectedGeneration })
      isConfiguring = true
      publishState()
      try {
        await runSetup(session, settings, { clock, reconnect, onProgress })
      } finally {
        isConfiguring = false
        publishState()
      }
    })
  }

  return {
    scan: (onDevice, onError) => ble.scan(onDevice, onError),
    connect,
    disconnect,
    getState: () => state,
    onStateChange: stateEmitter.subscribe,
    onPacket: packetEmitter.subscribe,
    onDiagnostic: diagnosticEmitter.subscribe,
    onNode: nodeDirectory.onNode,
    getNode: nodeDirectory.getNode,
    getAirtimeMs: (payloadByteLength) => getAirtimeMs(session?.device.config.lora, payloadByteLength),
    ...createSender(clock, getConnectedSession),
    writeConfig,
    writeChannels: (change) => runAdminTask(() => writeChannels(getConnectedSession(), change)),
    writeTime: () => runAdminTask(() => writeTime(getConnectedSession(), clock.now()))
  }
}
