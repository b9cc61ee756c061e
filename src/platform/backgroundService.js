import notifee from '@notifee/react-native'
import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native'

// Android only: android/app/src/main/java/app/cordata/background/BackgroundModule.kt.
const { CordataBackground } = NativeModules

/**
 * Android stops JavaScript timers in the background unless a headless task is running. The task has
 * no work of its own, since index.js starts the runtime, and the service that started it ends it.
 */
export function registerHeadlessTask() {
  AppRegistry.registerHeadlessTask('CordataKeepAlive', () => () => new Promise(() => {}))
}

/** Keeps an Android CPU awake just long enough to store and announce what has woken it. iOS does so itself. */
export const holdBriefWakeLock = () => CordataBackground?.holdBriefWakeLock()

export const backgroundService = {
  startSos: (options) => CordataBackground.startService('SOS', options),
  stopSos: async () => CordataBackground?.stopService('SOS'),
  startListening: (options) => CordataBackground.startService('LISTENING', options),
  stopListening: async () => CordataBackground?.stopService('LISTENING'),
  /** The listening service wakes the CPU every 5 to 10 minutes, for long enough to test the socket. */
  onWakeUp(listener) {
    const subscription = DeviceEventEmitter.addListener('CordataWakeUp', listener)
    return () => subscription.remove()
  },

  async getBatteryRestrictions() {
    const [isOptimized, powerManager] = await Promise.all([
      notifee.isBatteryOptimizationEnabled(),
      notifee.getPowerManagerInfo()
    ])
    return { isOptimized, hasVendorManager: Boolean(powerManager.activity) }
  },
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  openVendorSettings: () => notifee.openPowerManagerSettings()
}
