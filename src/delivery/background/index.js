import { selectIsForeground } from '../../store/app'
import { selectIsOnboarded } from '../../store/profile'
import { refreshReadiness } from '../../store/readiness'
import { watchSelector } from '../watchSelector'
import { startAndroidServices } from './androidServices'
import { startIosListening } from './iosListening'

/** Keeps the app running while it is hidden, and tracks the phone's settings that decide whether it can. */
export function startBackgroundService(context) {
  const { platform, store } = context
  const startSystemIntegration = platform.config.os === 'android' ? startAndroidServices : startIosListening

  // The user changes these settings outside the app, or in the prompts of the onboarding.
  function refreshSettings(isInUse) {
    if (!isInUse) return
    store.dispatch(refreshReadiness()).catch((error) => console.warn('Reading the device settings failed', error))
  }

  const stopFunctions = [
    ...startSystemIntegration(context),
    watchSelector(context, (state) => selectIsForeground(state) && selectIsOnboarded(state), refreshSettings)
  ]
  const stop = () => stopFunctions.forEach((stopFunction) => stopFunction())

  return {
    stop,
    async prepareDeletion() {
      stop()
      await Promise.all([platform.backgroundService.stopSos(), platform.backgroundService.stopListening()])
    }
  }
}
