import { selectIsForeground } from '../../store/app'
import { syncRequested } from '../../store/connectivity'
import { selectIsSharingPosition } from '../../store/positionSharing'
import { selectHasQueuedSosCancel, selectSosSession } from '../../store/sos'
import { selectNeedsPhonePosition } from '../../store/tracker'
import { watchSelector } from '../watchSelector'
import { selectShouldListen } from './selectShouldListen'

// A start from the background can be refused. The next visit to the app starts the service again.
const reportFailure = (error) => console.warn('Foreground service call failed', error)

/** Runs Android's two foreground services while the state calls for them. Returns the functions that stop watching. */
export function startAndroidServices(context) {
  const { backgroundService } = context.platform
  const { t } = context.i18n

  // Android gives a service location access only if it is started while the app is visible.
  let hasBeenVisible = false

  function getSosOptions() {
    const restartBody = t('alerts:service.sosWithoutLocation')
    return {
      channelName: t('alerts:channels.service'),
      title: t('alerts:service.sosTitle'),
      body: hasBeenVisible ? t('alerts:service.sosBody') : restartBody,
      restartBody,
      usesLocation: hasBeenVisible
    }
  }

  function getListeningOptions({ isSharingPosition, needsPhonePosition }) {
    const restartBody = t('alerts:service.listeningBody')
    return {
      channelName: t('alerts:channels.service'),
      title: t('alerts:service.listeningTitle'),
      body: isSharingPosition && hasBeenVisible ? t('alerts:service.sharingBody') : restartBody,
      restartBody,
      usesLocation: hasBeenVisible && (isSharingPosition || needsPhonePosition)
    }
  }

  // Each return to the app starts a running service again, which applies newly granted permissions.
  function update(inputs) {
    hasBeenVisible ||= inputs.isForeground
    const needsListening = inputs.shouldListen || inputs.isSharingPosition
    const sosCall = inputs.isSosActive ? backgroundService.startSos(getSosOptions()) : backgroundService.stopSos()
    const listeningCall = needsListening
      ? backgroundService.startListening(getListeningOptions(inputs))
      : backgroundService.stopListening()
    sosCall.catch(reportFailure)
    listeningCall.catch(reportFailure)
  }

  const selectInputs = (state) => ({
    isForeground: selectIsForeground(state),
    isSosActive: selectSosSession(state) !== null,
    // Without a service a hidden app has no timers, and could not retry the cancel.
    shouldListen: selectShouldListen(state, 'android') || selectHasQueuedSosCancel(state),
    isSharingPosition: selectIsSharingPosition(state),
    needsPhonePosition: selectNeedsPhonePosition(state)
  })
  const updateTexts = () => update(selectInputs(context.store.getState()))
  context.i18n.on('languageChanged', updateTexts)

  return [
    watchSelector(context, selectInputs, update),
    backgroundService.onWakeUp(() => context.store.dispatch(syncRequested())),
    () => context.i18n.off('languageChanged', updateTexts)
  ]
}
