import { createEmitter } from '../../src/tools/emitter'

/** Android's two foreground services. `running.sos` and `running.listening` hold their options, or null. */
export function createFakeBackgroundService() {
  const running = { sos: null, listening: null }
  const openedSettings = []
  let batteryRestrictions = { isOptimized: false, hasVendorManager: false }
  let isStartRefused = false
  let wakeUps = createEmitter()

  async function startService(name, options) {
    if (isStartRefused) throw new Error(`The system refused to start the ${name} service`)
    running[name] = options
  }

  async function stopService(name) {
    running[name] = null
  }

  return {
    startSos: (options) => startService('sos', options),
    stopSos: () => stopService('sos'),
    startListening: (options) => startService('listening', options),
    stopListening: () => stopService('listening'),
    onWakeUp: (listener) => wakeUps.subscribe(listener),
    getBatteryRestrictions: async () => batteryRestrictions,
    async openBatterySettings() {
      openedSettings.push('battery')
    },
    async openVendorSettings() {
      openedSettings.push('vendor')
    },

    running,
    openedSettings,
    wakeUp: () => wakeUps.emit(),
    setBatteryRestrictions(changes) {
      batteryRestrictions = { ...batteryRestrictions, ...changes }
    },
    setStartRefused(value) {
      isStartRefused = value
    },
    reset() {
      wakeUps = createEmitter()
      running.sos = null
      running.listening = null
    }
  }
}
